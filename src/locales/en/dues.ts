export const dues = {
  title: 'Dues',
  totalDue: 'Due from customers',
  due: 'Due',
  dueForAge: (age: string) => `Due for ${age.toLowerCase()}`,
  age: 'Age',
  ages: { days_0_30: '0–30 days', days_31_60: '31–60 days', days_61_90: '61–90 days', days_over_90: 'Over 90 days' },
  showAllAges: 'Show all ages',
  customerSummary: (tripCount: number, date: string): string =>
    tripCount === 1 ? `1 trip · since ${date}` : `${tripCount} trips · since ${date}`,
  dueSinceToday: 'Due since today',
  dueForDays: (dayCount: number): string => (dayCount === 1 ? 'Due for 1 day' : `Due for ${dayCount} days`),
  paidOf: (paid: string, agreed: string) => `${paid} paid of ${agreed}`,
  feePaidOf: (paid: string, fee: string) => `${paid} paid of the ${fee} cancellation fee`,
  recordPayment: 'Record payment',
  recordPaymentFor: (tripNumber: string) => `Record payment for ${tripNumber}`,
  empty: { title: 'Nothing is due', message: 'A finished trip appears here until it is paid or closed.' },
  emptyAge: { title: 'No dues of this age', message: 'Choose another age, or show all.' },
};
