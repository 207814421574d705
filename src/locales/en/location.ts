export const location = {
  notificationTitle: (tripNumber: string) => `Sharing your location for ${tripNumber}`,
  notificationBody: 'Your office can see it until the trip ends.',
  disclosure: {
    title: 'Share your location on this trip?',
    message:
      'Tourmile sends your location to your office while a trip is in progress, also when the app is closed or not in use, so that they can follow the trip on a map. It stops when the trip ends. You can turn it off in Profile.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  },
  banner: {
    title: 'Location is off',
    message: 'You can still add entries.',
    servicesMessage: 'Turn on Location in your phone’s settings. You can still add entries.',
    openSettings: 'Open settings',
    turnOn: 'Turn on',
  },
  sharing: {
    title: 'Share location',
    subtitle: 'Only while your trip is in progress',
    blocked: 'Blocked in your phone’s settings',
  },
};
