export { expect } from '@playwright/test';

export { addEntry, addHours, changeStatus } from '../../dev/api/trips';
export * from './builders';
export { test } from './fixtures';
export { openSharedPdf, readSharedFile } from './pages';
export { scanQrCode } from './qr-code';
