import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildMember, buildStartedTrip } from '@test/builders';
import { createFakeApi, getToken } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { buildEntryItem, storeOutboxItems } from '@test/outbox-builders';
import { flushEffects, renderApp, restartApp } from '@test/render-app';

function createDriver() {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildStartedTrip({ driver_id: api.member.id });
  return { api, trip, device: createFakeDevice(), server: installTripStore(api, [trip]) };
}

async function openCameraFromExpense(driver: ReturnType<typeof createDriver>) {
  await renderApp(`/trips/${driver.trip.id}`, driver);
  fireEvent.press(await screen.findByRole('button', { name: 'Add expense' }));
  fireEvent.changeText(await screen.findByLabelText('Amount (₹)'), '2000');
  fireEvent.press(screen.getByRole('button', { name: 'Receipt' }));
}

async function saveExpenseWithPhoto() {
  await screen.findByRole('button', { name: 'Remove photo' });
  fireEvent.press(screen.getByRole('button', { name: 'Save expense' }));
}

const EXPENSE_WITH_PHOTO = { type: 'expense', amount: expect.stringMatching(/^2000/), photo_key: expect.any(String) };

it('uploads a receipt with its expense', async () => {
  const driver = createDriver();
  await openCameraFromExpense(driver);

  await saveExpenseWithPhoto();

  await waitFor(() => expect(driver.server.entries).toMatchObject([EXPENSE_WITH_PHOTO]));
});

it('does not save the expense while its photo is still being stored', async () => {
  const driver = createDriver();
  driver.device.photoFiles.save.mockReturnValue(new Promise(() => undefined));
  await openCameraFromExpense(driver);
  await flushEffects();

  fireEvent.press(screen.getByRole('button', { name: 'Save expense' }));
  await flushEffects();

  expect(driver.server.entries).toEqual([]);
});

it('offers the gallery when the camera is denied', async () => {
  const driver = createDriver();
  driver.device.camera.requestPermission.mockResolvedValue(false);

  await openCameraFromExpense(driver);

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  expect(screen.getByText(/The camera is blocked/)).toBeOnTheScreen();
  expect(driver.device.camera.pickFromGallery).toHaveBeenCalled();
});

it('reopens the form with its values and photo after the system kills the app behind the camera', async () => {
  const driver = createDriver();
  driver.device.camera.takePhoto.mockReturnValue(new Promise(() => undefined));
  await openCameraFromExpense(driver);
  await waitFor(() => expect(driver.device.camera.takePhoto).toHaveBeenCalled());
  driver.device.camera.getPendingImage.mockResolvedValue({ uri: 'file:///cache/receipt.jpg' });

  await restartApp('/my-trips', driver);
  await saveExpenseWithPhoto();

  await waitFor(() => expect(driver.server.entries).toMatchObject([EXPENSE_WITH_PHOTO]));
});

it('keeps the typed values when the photo cannot be stored', async () => {
  const driver = createDriver();
  driver.device.photoFiles.save.mockRejectedValue(new Error('No space left on device'));

  await openCameraFromExpense(driver);

  expect(await screen.findByText(/Could not attach the photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (₹)')).toHaveDisplayValue('2000');
});

it('deletes an abandoned photo at launch, but not one that another member has queued', async () => {
  const driver = createDriver();
  driver.device.state.photoFiles = new Set(['abandoned.jpg', 'queued.jpg']);
  await storeOutboxItems(buildMember(), [{ ...buildEntryItem(driver.trip), photo_file: 'queued.jpg' }]);

  await renderApp('/my-trips', driver);

  await waitFor(() => expect([...driver.device.state.photoFiles]).toEqual(['queued.jpg']));
});

it('opens an uploaded photo full screen, with the member’s token', async () => {
  const driver = createDriver();
  driver.server.entries.push(buildEntry({ trip_id: driver.trip.id, type: 'photo', photo_key: 'key.jpg' }));
  await renderApp(`/trips/${driver.trip.id}`, driver);

  fireEvent.press(await screen.findByRole('button', { name: 'View photo' }));

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByProps({ contentFit: 'contain' })[0]?.props.source).toEqual({
    uri: 'https://api.example.com/media/key.jpg',
    headers: { Authorization: `Bearer ${getToken(driver.api.member)}` },
  });
});
