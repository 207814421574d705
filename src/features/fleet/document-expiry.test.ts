import { classifyExpiry, listDueDocuments } from './document-expiry';

const TODAY = '2027-01-11';

describe('classifyExpiry', () => {
  it.each([
    ['2027-01-10', 'expired'],
    ['2027-01-11', 'expiring'],
    ['2027-02-10', 'expiring'],
    ['2027-02-11', 'valid'],
  ])('classifies %s as %s', (expiryDate, expected) => {
    expect(classifyExpiry(expiryDate, TODAY).status).toBe(expected);
  });
});

describe('listDueDocuments', () => {
  it('lists expired and expiring documents, earliest first', () => {
    const dates = {
      insurance_expiry: '2027-01-20',
      permit_expiry: '2028-01-01',
      fitness_expiry: null,
      pollution_expiry: '2026-12-31',
    };

    expect(listDueDocuments(dates, TODAY).map(({ field }) => field)).toEqual(['pollution_expiry', 'insurance_expiry']);
  });
});
