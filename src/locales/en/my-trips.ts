export const myTrips = {
  tabs: { today: 'Today', upcoming: 'Upcoming', past: 'Past' },
  empty: 'No trips assigned',
  emptyMessages: {
    today: 'Trips that your office assigns to you for today appear here.',
    upcoming: 'Trips for tomorrow and later appear here.',
    past: 'Trips from earlier days appear here.',
  },
  seeUpcoming: 'See upcoming trips',
  startsIn: 'Starts in',
  lateBy: 'Late by',
  onTheRoad: 'On the road',
  toCollect: 'To collect',
  goBack: 'Back to My Trips',
  openTrip: 'Open trip',
};
