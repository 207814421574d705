import type { Catalog } from '../catalogs';

export const errors: Catalog['errors'] = {
  codes: {
    forbidden: 'इजाज़त नहीं है',
    internal: 'सर्वर पर कुछ गड़बड़ हो गई। फिर कोशिश करें।',
    malformed_request: 'सर्वर इसे पढ़ नहीं पाया। ऐप अपडेट करके फिर कोशिश करें।',
    not_found: 'यह रिकॉर्ड अब मौजूद नहीं है।',
    rate_limited: 'बहुत बार कोशिश हो चुकी है। कुछ मिनट बाद फिर करें।',
    too_large: 'यह भेजने के लिए बहुत बड़ा है।',
    unauthenticated: 'आप साइन आउट हो गए हैं। फिर साइन इन करें।',
    unavailable: 'सर्वर अभी नहीं चल रहा। थोड़ी देर बाद कोशिश करें।',
    validation_failed: 'कुछ जानकारी सही नहीं है। जांचकर फिर कोशिश करें।',

    code_expired: 'यह कोड अब नहीं चलेगा। नया कोड मंगाएं।',
    code_limit_reached: ({ retry_after_seconds }) =>
      retry_after_seconds > 3600
        ? 'आज बहुत ज़्यादा कोड मंगाए जा चुके हैं। कल कोशिश करें।'
        : `बहुत ज़्यादा कोड मंगाए जा चुके हैं। ${Math.ceil(retry_after_seconds / 60)} मिनट बाद कोशिश करें।`,
    code_wrong: 'यह कोड गलत है। जांचें या नया कोड मंगाएं।',
    currency_locked: 'कोटेशन या ट्रिप बनने के बाद करेंसी नहीं बदल सकती।',
    duplicate_member_email: 'इस ईमेल वाला मेंबर पहले से है।',
    email_undeliverable: 'इस ईमेल पर मेल नहीं पहुंच रहा। स्पेलिंग जांचें।',
    gstin_state_mismatch: 'यह GSTIN इस राज्य का नहीं है।',
    invalid_organization_gstin: 'यह GSTIN सही नहीं है। एक बार फिर जांचें।',
    last_owner: ({ organization_name }) => `${organization_name} में एक मालिक होना ज़रूरी है। पहले किसी और को मालिक बनाएं।`,
    member_already_joined: 'यह मेंबर साइन इन कर चुके हैं, इसलिए इनका ईमेल नहीं बदल सकता।',
    member_deactivated: 'इस कंपनी में आपको इनएक्टिव कर दिया गया है। मालिक से बात करें।',
    member_not_joined: 'इस मेंबर को पहले साइन इन करना होगा।',
    no_organization: 'पहले कंपनी चुनें या बनाएं।',
    no_pending_invitation: 'यह इनवाइट अब बाकी नहीं है।',

    assignment_conflict: (conflict, format) =>
      `${conflict.name} पहले से ${conflict.trip_number} के लिए बुक है, ${format.dateTime(conflict.start_at)} से ${format.dateTime(conflict.end_at)} तक।`,
    client_id_in_use: 'यह सेव नहीं हो पाया। इसे हटाकर दोबारा भरें।',
    customer_archived: 'यह ग्राहक आर्काइव में है। आर्काइव से निकालें या दूसरा चुनें।',
    driver_unavailable: 'यह ड्राइवर अब नहीं मिल सकता। दूसरा चुनें।',
    duplicate_reg_no: 'इस नंबर की गाड़ी आपकी फ़्लीट में पहले से है।',
    entry_not_voidable: 'ऐसी एंट्री रद्द नहीं हो सकती।',
    invoice_exists: 'इस ट्रिप का इनवॉइस पहले से बना है।',
    invalid_quotation_status: ({ status }) =>
      ({
        draft: 'यह कोटेशन अभी ड्राफ़्ट है। पहले इसे भेजा हुआ मार्क करें।',
        sent: 'यह कोटेशन भेजा जा चुका है।',
        accepted: 'यह कोटेशन मंज़ूर हो चुका है।',
        rejected: 'यह कोटेशन नामंज़ूर हो गया था। दोबारा देने के लिए इसकी कॉपी बनाएं।',
        expired: 'यह कोटेशन एक्सपायर हो गया है। दोबारा देने के लिए इसकी कॉपी बनाएं।',
        converted: 'इस कोटेशन की बुकिंग बन चुकी है।',
      })[status],
    odometer_below_start: ({ limit_km }, format) =>
      `आखिरी रीडिंग शुरू की रीडिंग (${format.distance(limit_km)}) से कम नहीं हो सकती।`,
    odometer_below_vehicle: ({ limit_km }, format) =>
      `रीडिंग गाड़ी की पिछली रीडिंग (${format.distance(limit_km)}) से कम नहीं हो सकती।`,
    odometer_too_high: ({ limit_km }, format) =>
      `एक ट्रिप 3,000 किमी तक की होती है, इसलिए आखिरी रीडिंग ${format.distance(limit_km)} से ज़्यादा नहीं हो सकती।`,
    other_trip_in_progress: ({ resource, trip_number }) =>
      resource === 'driver'
        ? `ड्राइवर अभी ${trip_number} पर है। पहले वह ट्रिप खत्म करें।`
        : `गाड़ी अभी ${trip_number} पर है। पहले वह ट्रिप खत्म होनी चाहिए।`,
    payment_refunded: 'यह पेमेंट पूरा या कुछ हिस्से में रिफ़ंड हो चुका है। पहले रिफ़ंड रद्द करें।',
    quotation_unaccepted: 'ग्राहक ने यह कोटेशन अभी मंज़ूर नहीं किया है।',
    refund_exceeds_paid: ({ paid_amount }, format) => `रिफ़ंड मिले हुए ${format.money(paid_amount)} से ज़्यादा नहीं हो सकता।`,
    trip_cancelled: 'ऑफ़िस ने यह ट्रिप कैंसिल कर दी है।',
    trip_closed: 'ऑफ़िस ने यह ट्रिप क्लोज़ कर दी है, अब इसमें बदलाव नहीं हो सकता।',
    trip_ended: 'यह ट्रिप खत्म हो चुकी है।',
    trip_in_progress: 'यह ट्रिप शुरू हो चुकी है।',
    trip_invoiced: 'इस ट्रिप का इनवॉइस बन चुका है। पहले क्रेडिट नोट बनाएं।',
    trip_not_billable: 'इनवॉइस सिर्फ़ पूरी हुई ट्रिप का, या चार्ज वाली कैंसिल ट्रिप का बन सकता है।',
    trip_not_started: 'यह ट्रिप अभी शुरू नहीं हुई है।',
    trip_reassigned: 'यह ट्रिप अब आपको असाइन नहीं है।',
    trip_unassigned: 'इस ट्रिप को ड्राइवर और गाड़ी दोनों चाहिए।',
    vehicle_changed: 'ऑफ़िस ने इस ट्रिप की गाड़ी बदल दी है। उन्हें बताएँ कि आपने कौन सी गाड़ी चलाई, फिर दोबारा कोशिश करें।',
    vehicle_inactive: 'यह गाड़ी इनएक्टिव है। दूसरी चुनें।',
    write_off_unconfirmed: ({ balance_due }, format) =>
      `${format.money(balance_due)} अभी बकाया है। पेमेंट दर्ज करें या इसे माफ़ करें।`,
  },
  offline: 'इंटरनेट नहीं है। इस काम के लिए इंटरनेट चाहिए।',
  connection: {
    unreachable: 'सर्वर से कनेक्ट नहीं हो पा रहा। इंटरनेट जांचकर फिर कोशिश करें।',
    timeout: 'सर्वर बहुत देर लगा रहा है। फिर कोशिश करें।',
    unexpected_response: 'इस नेटवर्क से सर्वर नहीं मिल रहा। वाई-फ़ाई है तो शायद उसमें साइन इन करना होगा।',
  },
  invalidField: 'यह जानकारी सही नहीं है',
  unknown: 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  storage: 'फ़ोन में सेव नहीं हो पाया। स्टोरेज खाली करके फिर कोशिश करें।',
};
