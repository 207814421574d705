import type { Catalog } from '../catalogs';

export const liveMap: Catalog['liveMap'] = {
  tripCount: (count) => `${count} ट्रिप चालू`,
  mapLabel: 'चालू ट्रिप का मैप',
  tripMapLabel: (tripNumber) => `${tripNumber} का मैप`,
  showAll: 'सभी ट्रिप दिखाएं',
  showTrail: 'पूरा रास्ता दिखाएं',
  empty: { title: 'कोई ट्रिप चालू नहीं', message: 'ड्राइवर के ट्रिप शुरू करते ही गाड़ी यहां दिखेगी।' },
  openSchedule: 'शेड्यूल खोलें',
  notShared: 'लोकेशन शेयर नहीं है',
  stale: 'पुरानी',
  updatedNow: 'अभी की लोकेशन',
  updatedAgo: (duration) => `${duration} पहले की लोकेशन`,
  lastPosition: 'आखिरी लोकेशन',
  notStarted: { title: 'अभी कोई रास्ता नहीं', message: 'ट्रिप शुरू होने पर रास्ता यहां दिखेगा।' },
  noPositionMessage: 'ड्राइवर के फ़ोन से इस ट्रिप की लोकेशन नहीं आई है।',
};
