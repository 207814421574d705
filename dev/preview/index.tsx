import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app';
import type { Device } from '@/device/types';
import { createSocket } from '@/realtime/socket';
import { createLocationTask } from '@/tracking/location-task';

import { camera, photoFiles, secureStorage, sharing } from './browser-adapters';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { BrowserSheetTextInput } from './browser-sheet-text-input';
import { DrawnMapView } from './drawn-map-view';
import { openPreviewControls, PreviewControls } from './preview-controls';
import { getSetting } from './settings';
import { createSimulatedLocation } from './simulated-location';

const location = createSimulatedLocation();
const server = { baseUrl: getSetting('api-url'), createSocket };
const device: Device = {
  secureStorage,
  location,
  camera,
  photoFiles,
  sharing,
  openSettings: openPreviewControls,
  MapView: DrawnMapView,
  SheetTextInput: BrowserSheetTextInput,
  DateTimePicker: BrowserDateTimePicker,
};

function Preview(): ReactElement {
  return (
    <>
      <App device={device} server={server} />
      <PreviewControls location={location} />
    </>
  );
}

location.setTask(createLocationTask({ server, device }));
registerRootComponent(Preview);
