export const photos = {
  photo: 'Photo',
  view: 'View photo',
  remove: 'Remove photo',
  attached: 'Photo attached',
  chooseFromGallery: 'Choose from gallery',
  cameraDenied: 'The camera is blocked in your phone’s settings. Choose a photo from your gallery instead.',
  saveFailed: 'Could not attach the photo. Check that the phone has free storage and try again.',
  loadFailed: 'Could not load the photo. Check your connection.',
};
