import type { Catalog } from '../catalogs';

export const dues: Catalog['dues'] = {
  title: 'बकाया',
  totalDue: 'ग्राहकों पर बकाया',
  due: 'बकाया',
  dueForAge: (age) => `बकाया: ${age}`,
  age: 'कितना पुराना',
  ages: { days_0_30: '0–30 दिन', days_31_60: '31–60 दिन', days_61_90: '61–90 दिन', days_over_90: '90 दिन से ऊपर' },
  showAllAges: 'पूरा बकाया दिखाएं',
  customerSummary: (tripCount, date) => `${tripCount} ट्रिप · ${date}\u00A0से`,
  dueSinceToday: 'आज से बकाया',
  dueForDays: (dayCount) => `${dayCount} दिन से बकाया`,
  paidOf: (paid, agreed) => `${agreed} में से ${paid} मिले`,
  feePaidOf: (paid, fee) => `${fee} कैंसिलेशन चार्ज में से ${paid} मिले`,
  recordPayment: 'पेमेंट दर्ज करें',
  recordPaymentFor: (tripNumber) => `${tripNumber} का पेमेंट दर्ज करें`,
  empty: { title: 'कोई बकाया नहीं', message: 'पूरी हुई ट्रिप पेमेंट आने या क्लोज़ होने तक यहां दिखती है।' },
  emptyAge: { title: 'इतना पुराना कोई बकाया नहीं', message: 'दूसरे दिन चुनें या पूरा बकाया देखें।' },
};
