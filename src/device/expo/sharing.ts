import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const MARGIN_POINTS = { top: 40, bottom: 45, left: 42, right: 42 };

/** A document number such as `INV/26-27/00001` contains characters that a file name cannot. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%]/g, '-'));
}

export const sharing: SharingAdapter = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  sharePdf: async ({ fileName, html }) => {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  shareFile: async ({ fileName, mimeType, content }) => {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
