import type { Catalog } from '../catalogs';

export const sync: Catalog['sync'] = {
  title: 'सिंक',
  pendingChip: (count) => `सिंक बाकी (${count})`,
  rejectedChip: (count) => `सिंक नहीं हुआ (${count})`,
  pendingMark: 'सिंक बाकी',
  rejectedMark: 'सिंक नहीं हुआ',
  syncNow: 'अभी सिंक करें',
  empty: { title: 'सब सिंक हो गया है', message: 'आपकी सारी एंट्री ऑफ़िस पहुंच गई हैं।' },
  intro: { title: 'इस फ़ोन में सेव है', message: 'इंटरनेट आते ही ये एक-एक करके चली जाएंगी। आप अपना काम करते रहें।' },
  voided: 'एंट्री रद्द की',
  waiting: {
    offline: 'इंटरनेट का इंतज़ार',
    queued: 'भेज रहे हैं',
    photo: 'एंट्री चली गई। फ़ोटो अभी अपलोड हो रही है।',
    start: 'ट्रिप की शुरुआत दर्ज होने का इंतज़ार',
    entry: 'इसकी एंट्री दर्ज होने का इंतज़ार',
    server: 'सर्वर जवाब नहीं दे रहा। थोड़ी देर में फिर कोशिश होगी।',
  },
  photoRejected: (reason) => `एंट्री सेव हो गई, पर फ़ोटो नहीं। ${reason}`,
  voidRejected: (reason) => `एंट्री रद्द नहीं हुई। ${reason}`,
  photoMissing: 'यह फ़ोटो अब इस फ़ोन में नहीं है।',
  discard: { action: 'हटाएं', title: 'इसे हटाएं?', message: 'यह इस फ़ोन से हट जाएगी और भेजी नहीं जाएगी।', done: 'हटा दिया' },
  unreadable: {
    title: (count) => `सेव की हुई ${count} एंट्री पढ़ने में नहीं आ रही`,
    message: 'ट्रिप की टाइमलाइन देखें और जो छूट गया हो, उसे दोबारा दर्ज करें।',
  },
  edit: {
    title: 'सुधारकर फिर भेजें',
    action: 'सेव करके फिर भेजें',
    required: 'यह ज़रूरी है',
    odometer: 'मीटर रीडिंग',
    amount: 'रकम',
    place: 'जगह',
    text: 'नोट',
  },
};
