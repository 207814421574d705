import type { Catalog } from '../catalogs';

export const rates: Catalog['rates'] = {
  title: 'रेट लिस्ट',
  subtitle: 'एक टैप में किराए में जोड़ें',
  empty: { title: 'अभी कोई रेट सेव नहीं', message: 'जो आइटम अक्सर लगते हैं, उन्हें रेट के साथ यहां रखें।' },
  newRate: 'नया रेट',
  editRate: 'रेट बदलें',
  descriptionExample: 'SUV ड्राइवर के साथ, एक दिन',
  anyVehicle: 'कोई भी गाड़ी',
  allRates: 'सभी रेट',
  save: 'रेट सेव करें',
  saveLine: 'रेट लिस्ट में रखें',
  saved: 'रेट सेव हो गया',
  delete: 'रेट डिलीट करें',
  deleted: 'रेट डिलीट हो गया',
  deleteDialog: {
    title: 'यह रेट डिलीट करें?',
    message: 'जिन कोटेशन और ट्रिप में यह लगा है, उनका किराया नहीं बदलेगा।',
    confirmLabel: 'डिलीट करें',
  },
};
