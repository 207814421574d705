export const photos = {
  photo: 'Photo',
  view: 'View photo',
  remove: 'Remove photo',
  attached: 'Photo attached',
  chooseFromGallery: 'Choose from gallery',
  cameraDenied: {
    title: 'Camera is not allowed',
    message: 'You can choose a photo from your gallery instead, or allow the camera in your phone’s settings.',
    confirmLabel: 'Choose from gallery',
  },
  saveFailed: 'Could not attach the photo. Check that the phone has free storage and try again.',
  loadFailed: 'Could not load the photo. Check your connection.',
};
