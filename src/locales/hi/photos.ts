import type { Catalog } from '../catalogs';

export const photos: Catalog['photos'] = {
  photo: 'फ़ोटो',
  view: 'फ़ोटो देखें',
  remove: 'फ़ोटो हटाएं',
  attached: 'फ़ोटो जुड़ गई',
  chooseFromGallery: 'गैलरी से चुनें',
  cameraDenied: 'फ़ोन की सेटिंग में कैमरा बंद है। गैलरी से फ़ोटो चुनें।',
  saveFailed: 'फ़ोटो नहीं जुड़ पाई। फ़ोन का स्टोरेज जांचकर फिर कोशिश करें।',
  loadFailed: 'फ़ोटो लोड नहीं हो पाई। इंटरनेट जांचें।',
};
