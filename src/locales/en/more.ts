export const more = {
  title: 'More',
  groups: { operations: 'Operations', money: 'Money', organization: 'Organization', driving: 'Driving' },
  items: {
    MyTrips: { title: 'My Trips', subtitle: 'Trips that you drive' },
    MyCash: { title: 'My cash', subtitle: 'What you hold from your trips' },
    Customers: { title: 'Customers', subtitle: 'Contacts, quotations and bookings' },
    Fleet: { title: 'Fleet', subtitle: 'Vehicles, drivers and their documents' },
    SavedRates: { title: 'Saved rates', subtitle: 'Your usual prices, a tap away' },
    Earnings: { title: 'Earnings', subtitle: 'Revenue, expenses and net' },
    Dues: { title: 'Dues', subtitle: 'Who owes you, and since when' },
    DriverCash: { title: 'Driver cash', subtitle: 'What each driver holds' },
    Invoices: { title: 'Invoices', subtitle: 'Invoices and credit notes' },
    Activity: { title: 'Activity', subtitle: 'Who changed what' },
    Members: { title: 'Members', subtitle: 'Invitations and roles' },
    OrgSettings: { title: 'Org Settings', subtitle: 'Name, currency and business profile' },
  },
  profile: (role: string) => `${role} · Profile and sign-out`,
};
