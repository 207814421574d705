import { Pressable, Text, TextInput, View } from 'react-native';

import type {
  DateTimePickerProps,
  Device,
  LocationAccess,
  MapPinProps,
  MapViewProps,
  PickedImage,
  SharingAdapter,
  TrackingNotification,
} from '@/device/types';

import { buildFix } from './builders';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone with every permission granted. Each function is a Jest mock, and `state` can be read and changed. */
export function createFakeDevice() {
  const state = {
    secureItems: new Map<string, string>(),
    photoFiles: new Set<string>(),
    locationAccess: 'granted' as LocationAccess,
    isTracking: false,
  };
  let photoCount = 0;
  const pickImage = async (): Promise<PickedImage | null> => ({ uri: 'file:///cache/picked.heic' });
  const MapPin = jest.fn(FakeMapPin);

  const device = {
    secureStorage: {
      getItem: jest.fn(async (key: string) => state.secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void state.secureItems.set(key, value)),
      removeItem: jest.fn(async (key: string) => void state.secureItems.delete(key)),
    },
    location: {
      getAccess: jest.fn(async () => state.locationAccess),
      requestPermission: jest.fn(async () => void (state.locationAccess = 'granted')),
      getRecentFix: jest.fn(async () => buildFix()),
      startUpdates: jest.fn(async (_: TrackingNotification) => void (state.isTracking = true)),
      stopUpdates: jest.fn(async () => void (state.isTracking = false)),
    },
    camera: {
      requestPermission: jest.fn(async () => true),
      takePhoto: jest.fn(pickImage),
      pickFromGallery: jest.fn(pickImage),
      getPendingImage: jest.fn(async (): Promise<PickedImage | null> => null),
    },
    photoFiles: {
      save: jest.fn(async (_: PickedImage) => {
        const fileName = `photo-${(photoCount += 1)}.jpg`;
        state.photoFiles.add(fileName);
        return fileName;
      }),
      getUri: (fileName: string) => `file:///documents/${fileName}`,
      getFormPart: jest.fn(async (fileName: string) => (state.photoFiles.has(fileName) ? new Blob([fileName]) : null)),
      list: jest.fn(async () => [...state.photoFiles]),
      remove: jest.fn(async (fileName: string) => void state.photoFiles.delete(fileName)),
    },
    sharing: {
      shareText: jest.fn(async (_: string) => undefined),
      sharePdf: jest.fn(async (_: Parameters<SharingAdapter['sharePdf']>[0]) => undefined),
      shareFile: jest.fn(async (_: Parameters<SharingAdapter['shareFile']>[0]) => undefined),
    },
    openSettings: jest.fn(async () => undefined),
    MapView: jest.fn(({ accessibilityLabel, renderPins }: MapViewProps) => (
      <View aria-label={accessibilityLabel}>{renderPins(MapPin)}</View>
    )),
    SheetTextInput: TextInput,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Device;

  return { ...device, state, MapPin };
}

function FakeMapPin({ label, onPress }: MapPinProps) {
  return <Pressable role="button" aria-label={`Pin ${label}`} onPress={onPress} />;
}

/** Choose a value with `fireEvent.changeText(screen.getByLabelText('Picker'), '2027-01-20')`. */
function FakeDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <View>
      <TextInput aria-label="Picker" value={value} onChangeText={onConfirm} />
      <Text onPress={onCancel}>Close picker</Text>
    </View>
  );
}
