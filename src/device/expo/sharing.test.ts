import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///cache/Print/1.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts: string[]) => ({ uri: parts.join('/'), move: jest.fn() })),
}));

it('shares a PDF under its document number, without path separators', async () => {
  await sharing.sharePdf({ fileName: 'INV/26-27/00001.pdf', html: '<p>Invoice</p>' });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/INV-26-27-00001.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
