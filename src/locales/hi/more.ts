import type { Catalog } from '../catalogs';

export const more: Catalog['more'] = {
  title: 'मेन्यू',
  groups: { operations: 'कामकाज', money: 'हिसाब', organization: 'कंपनी', driving: 'ड्राइविंग' },
  items: {
    MyTrips: { title: 'मेरी ट्रिप', subtitle: 'जिनमें आप ड्राइवर हैं' },
    MyCash: { title: 'मेरा कैश', subtitle: 'ट्रिप का जो कैश आपके पास है' },
    Customers: { title: 'ग्राहक', subtitle: 'फ़ोन नंबर, कोटेशन और बुकिंग' },
    Fleet: { title: 'फ़्लीट', subtitle: 'गाड़ियां, ड्राइवर और उनके कागज़ात' },
    SavedRates: { title: 'रेट लिस्ट', subtitle: 'आपके रोज़ के रेट, एक टैप में' },
    Earnings: { title: 'कमाई', subtitle: 'आमदनी, खर्च और बचत' },
    Dues: { title: 'बकाया', subtitle: 'किससे कितना लेना है, और कब से' },
    DriverCash: { title: 'ड्राइवर कैश', subtitle: 'किस ड्राइवर के पास कितना है' },
    Invoices: { title: 'इनवॉइस', subtitle: 'इनवॉइस और क्रेडिट नोट' },
    Activity: { title: 'एक्टिविटी', subtitle: 'किसने क्या बदला' },
    Members: { title: 'मेंबर', subtitle: 'इनवाइट और रोल' },
    OrgSettings: { title: 'कंपनी की सेटिंग', subtitle: 'नाम, करेंसी और बिज़नेस प्रोफ़ाइल' },
  },
  profile: (role) => `${role} · प्रोफ़ाइल और साइन आउट`,
};
