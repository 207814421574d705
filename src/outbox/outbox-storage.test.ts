import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadOutbox } from './outbox-storage';

// Drivers' phones hold items in this form, so every later version must load it. Add versions; never edit one.
const VERSION_1_FIELDS = {
  client_id: 'client-1',
  trip: { id: 'trip-1', number: 'T-0001', driver_id: 'member-1', vehicle_id: 'vehicle-1' },
  created_at: '2027-01-11T04:00:00.000Z',
  photo_file: null,
  sequence: 1,
  stage: 'action',
  state: 'pending',
  attempts: 0,
  last_error: null,
};

it.each([
  { kind: 'entry', payload: { type: 'expense', category: 'fuel', amount: '2000' }, photo_file: 'receipt.jpg' },
  { kind: 'status', payload: { status: 'in_progress', odometer: 40010, vehicle_id: 'vehicle-1' } },
  { kind: 'void', payload: { entry_client_id: 'client-0', reason: 'Wrong amount' } },
])('loads a version 1 $kind item whole', async (action) => {
  const item = { ...VERSION_1_FIELDS, ...action };
  await AsyncStorage.setItem('outbox:member-1:client-1', JSON.stringify(item));

  expect(await loadOutbox(AsyncStorage, 'member-1')).toEqual({ items: [item], unreadableKeys: [] });
});
