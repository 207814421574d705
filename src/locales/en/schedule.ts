export const schedule = {
  day: 'Day',
  goToToday: 'Go to today',
  chooseDate: 'Go to date',
  chooseDateFrom: (month: string) => `Go to date: ${month}`,
  resources: { vehicles: 'Vehicles', drivers: 'Drivers' },
  switchResource: { vehicles: 'Vehicles. Switch to drivers', drivers: 'Drivers. Switch to vehicles' },
  hourPattern: 'h a',
  tripCount: (count: number): string => (count === 0 ? 'Free' : count === 1 ? '1 trip' : `${count} trips`),
  multiDayBar: (number: string, place: string, day: number, dayCount: number) =>
    `${number} · ${place}, day ${day} of ${dayCount}`,
  barDescription: (label: string, status: string, start: string, end: string) =>
    `${label}, ${status}, ${start} to ${end}`,
  unassigned: (number: string) => `${number} · Unassigned`,
  assign: 'Assign',
  assignTrip: (number: string) => `Assign ${number}`,
  empty: {
    vehicles: { title: 'No vehicles yet', message: 'Each vehicle’s trips of the day appear here.' },
    drivers: { title: 'No drivers yet', message: 'Each driver’s trips of the day appear here.' },
  },
  openFleet: 'Open Fleet',
};
