import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { Device } from '../types';
import { camera } from './camera';
import { DateTimePicker } from './date-time-picker';
import { GoogleMapView } from './google-map-view';
import { location } from './location';
import { photoFiles } from './photo-files';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { SheetTextInput } from './sheet-text-input';

export function createExpoDevice(): Device {
  // Mounting the map without a key crashes Android.
  const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
  return {
    secureStorage,
    location,
    camera,
    photoFiles,
    sharing,
    openSettings: () => Linking.openSettings(),
    MapView: hasMapsKey ? GoogleMapView : null,
    SheetTextInput,
    DateTimePicker,
  };
}
