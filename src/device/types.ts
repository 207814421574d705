import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The phone's capabilities. An entry point builds one and passes it to `App`. */
export interface Device {
  secureStorage: SecureStorage;
  location: LocationAdapter;
  camera: CameraAdapter;
  photoFiles: PhotoFileAdapter;
  sharing: SharingAdapter;
  openSettings: () => Promise<void>;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  SheetTextInput: ComponentType<SheetTextInputProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  speedKmh: number | null;
  timestampMs: number;
}

/** `undetermined` means that the system prompt can still be shown. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'services_disabled';

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  requestPermission: () => Promise<void>;
  /** Returns a fix no older than `maxAgeMs`. The promise may never settle without a GPS signal. */
  getRecentFix: (maxAgeMs: number) => Promise<LocationFix>;
  /** Starts delivering fixes to the entry point's location task, also in the background. */
  startUpdates: (notification: TrackingNotification) => Promise<void>;
  stopUpdates: () => Promise<void>;
}

/** The text of Android's foreground service notification. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export interface PickedImage {
  uri: string;
}

/** Each picker resolves to null when the user cancels. */
export interface CameraAdapter {
  requestPermission: () => Promise<boolean>;
  takePhoto: () => Promise<PickedImage | null>;
  pickFromGallery: () => Promise<PickedImage | null>;
  /** Returns the picker's result if the system destroyed the app while the picker was open. */
  getPendingImage: () => Promise<PickedImage | null>;
}

/** Durable storage for photos that await upload, addressed by relative file name. */
export interface PhotoFileAdapter {
  /** Compresses `image` to JPEG, stores it and returns its file name. */
  save: (image: PickedImage) => Promise<string>;
  getUri: (fileName: string) => string;
  /** Returns the value to append to a multipart form, or null if the file is missing. */
  getFormPart: (fileName: string) => Promise<Blob | null>;
  list: () => Promise<string[]>;
  remove: (fileName: string) => Promise<void>;
}

export interface SharingAdapter {
  shareText: (text: string) => Promise<void>;
  /** Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes `.pdf`. */
  sharePdf: (document: { fileName: string; html: string }) => Promise<void>;
  shareFile: (file: { fileName: string; mimeType: string; content: Uint8Array }) => Promise<void>;
}

export interface MapPinProps extends Coordinates {
  label: string;
  color: string;
  onPress?: () => void;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** The map fits these points when it mounts and whenever the array's identity changes. */
  visiblePoints: Coordinates[];
  trail?: { points: Coordinates[]; color: string };
  colorScheme: 'light' | 'dark';
  /** Receives the pin component, so that each pin can subscribe to its own position. */
  renderPins: (Pin: ComponentType<MapPinProps>) => ReactNode;
}

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock value: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  title: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
