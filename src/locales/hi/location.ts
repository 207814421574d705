import type { Catalog } from '../catalogs';

export const location: Catalog['location'] = {
  notificationTitle: (tripNumber) => `${tripNumber} के लिए आपकी लोकेशन शेयर हो रही है`,
  notificationBody: 'ट्रिप खत्म होने तक ऑफ़िस इसे देख सकता है।',
  disclosure: {
    title: 'इस ट्रिप में लोकेशन शेयर करें?',
    message:
      'ट्रिप चालू रहने तक Tourmile आपकी लोकेशन ऑफ़िस को भेजता है, ऐप बंद हो या इस्तेमाल में न हो तब भी, ताकि वे मैप पर ट्रिप देख सकें। ट्रिप खत्म होते ही यह रुक जाता है। इसे प्रोफ़ाइल में बंद कर सकते हैं।',
    confirmLabel: 'आगे बढ़ें',
    cancelLabel: 'अभी नहीं',
  },
  banner: {
    title: 'लोकेशन बंद है',
    message: 'आप फिर भी एंट्री कर सकते हैं।',
    servicesMessage: 'फ़ोन की सेटिंग में लोकेशन चालू करें। आप फिर भी एंट्री कर सकते हैं।',
    openSettings: 'सेटिंग खोलें',
    turnOn: 'चालू करें',
  },
  sharing: { title: 'लोकेशन शेयर करें', subtitle: 'सिर्फ़ ट्रिप चालू रहने तक', blocked: 'फ़ोन की सेटिंग में बंद है' },
};
