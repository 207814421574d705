export { expect } from '@playwright/test';

export { addEntry, addHours, changeStatus } from '../../dev/api/trips';
export * from './builders';
export { test } from './fixtures';
export { readSharedFile } from './pages';
