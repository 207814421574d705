import type { Catalog } from '../catalogs';

export const pricing: Catalog['pricing'] = {
  items: 'आइटम',
  addItem: 'आइटम जोड़ें',
  noItems: 'जिन चीज़ों के पैसे लेने हैं, वे जोड़ें, जैसे गाड़ी, टोल और ड्राइवर का भत्ता।',
  item: (position) => `आइटम ${position}`,
  removeItem: (position) => `आइटम ${position} हटाएं`,
  lineLimit: (maxCount) => `एक किराए में ${maxCount} आइटम तक जुड़ सकते हैं।`,
  description: 'विवरण',
  qty: 'मात्रा',
  rate: 'रेट',
  qtyAtRate: (qty, rate) => `${qty} × ${rate}`,
  discount: 'छूट',
  tax: 'टैक्स',
  taxAt: (percentage) => `टैक्स ${percentage}%`,
  subtotal: 'आइटम का जोड़',
  total: 'कुल',
  noTotal: '—',
  noTotalHint: 'कुल अभी नहीं बना। रकम जांचें, और देखें कि छूट आइटम के जोड़ से ज़्यादा न हो।',
  validation: {
    descriptionRequired: 'विवरण ज़रूरी है',
    qtyRequired: 'मात्रा ज़रूरी है',
    rateRequired: 'रेट ज़रूरी है',
    itemRequired: 'कम से कम एक आइटम जोड़ें',
    outOfRange: { discount: 'छूट आइटम के जोड़ से ज़्यादा नहीं हो सकती', items: 'कुल रकम बहुत बड़ी है। मात्रा और रेट जांचें।' },
  },
};
