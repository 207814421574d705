import type { Catalog } from '../catalogs';

export const schedule: Catalog['schedule'] = {
  day: 'दिन',
  goToToday: 'आज पर जाएं',
  chooseDate: 'तारीख पर जाएं',
  chooseDateFrom: (month) => `तारीख पर जाएं: ${month}`,
  resources: { vehicles: 'गाड़ियां', drivers: 'ड्राइवर' },
  switchResource: { vehicles: 'गाड़ियां। ड्राइवर दिखाएं', drivers: 'ड्राइवर। गाड़ियां दिखाएं' },
  hourPattern: 'h a',
  tripCount: (count) => (count === 0 ? 'खाली' : `${count} ट्रिप`),
  multiDayBar: (number, place, day, dayCount) => `${number} · ${place}, दिन ${day}/${dayCount}`,
  barDescription: (label, status, start, end) => `${label}, ${status}, ${start} से ${end} तक`,
  unassigned: (number) => `${number} · असाइन बाकी`,
  assign: 'असाइन करें',
  assignTrip: (number) => `${number} असाइन करें`,
  empty: {
    vehicles: { title: 'अभी कोई गाड़ी नहीं', message: 'हर गाड़ी की दिन भर की ट्रिप यहां दिखेंगी।' },
    drivers: { title: 'अभी कोई ड्राइवर नहीं', message: 'हर ड्राइवर की दिन भर की ट्रिप यहां दिखेंगी।' },
  },
  openFleet: 'फ़्लीट खोलें',
};
