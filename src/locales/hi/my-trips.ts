import type { Catalog } from '../catalogs';

export const myTrips: Catalog['myTrips'] = {
  tabs: { today: 'आज', upcoming: 'आने वाली', past: 'पिछली' },
  empty: 'कोई ट्रिप असाइन नहीं है',
  emptyMessages: {
    today: 'ऑफ़िस आज के लिए जो ट्रिप असाइन करेगा, वे यहां दिखेंगी।',
    upcoming: 'कल और उसके बाद की ट्रिप यहां दिखेंगी।',
    past: 'पिछले दिनों की ट्रिप यहां दिखेंगी।',
  },
  seeUpcoming: 'आने वाली ट्रिप देखें',
  startsIn: 'शुरू होने में',
  lateBy: 'देरी',
  onTheRoad: 'रास्ते में',
  toCollect: 'लेना है',
  goBack: 'मेरी ट्रिप पर लौटें',
  openTrip: 'ट्रिप खोलें',
};
