import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { createExpoDevice } from './create-device';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

function createDevice(hasKey: boolean) {
  Constants.expoConfig!.extra = { hasMapsKey: { android: hasKey, ios: hasKey } };
  return createExpoDevice();
}

it('offers no map without a key', () => {
  expect(createDevice(false).MapView).toBeNull();
});

it('shows a Google map with default pins that do not track view changes', () => {
  const DeviceMapView = createDevice(true).MapView!;
  const point = { lat: 26.9, lng: 75.8 };

  render(
    <DeviceMapView
      accessibilityLabel="Map"
      colorScheme="light"
      visiblePoints={[point]}
      renderPins={(Pin) => <Pin {...point} label="T-0001" color="green" />}
    />,
  );

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 26.9, longitude: 75.8 },
    tracksViewChanges: false,
  });
});

it.each([
  ['date', '2027-01-11', '2027-03-14'],
  ['time', '07:30', '18:05'],
] as const)('confirms the wall-clock %s that was picked', (mode, value, expected) => {
  const { DateTimePicker } = createDevice(false);
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} value={value} title="Start" onConfirm={onConfirm} onCancel={jest.fn()} />);

  act(() => screen.UNSAFE_getByType(NativePicker).props.onValueChange({}, new Date(2027, 2, 14, 18, 5)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('keeps the picker’s props when its screen renders again, because Android resets the selection on a change', () => {
  const { DateTimePicker } = createDevice(false);
  const renderPicker = () => (
    <DateTimePicker mode="date" value="2027-01-11" title="Start" onConfirm={jest.fn()} onCancel={jest.fn()} />
  );
  render(renderPicker());
  const initialProps = screen.UNSAFE_getByType(NativePicker).props;

  screen.rerender(renderPicker());

  expect(screen.UNSAFE_getByType(NativePicker).props).toEqual(initialProps);
});
