import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { createExpoDevice } from '@/device/expo/create-device';
import { defineLocationTask } from '@/device/expo/location';
import { createSocket } from '@/realtime/socket';
import { createLocationTask } from '@/tracking/location-task';

const device = createExpoDevice();
const server = { baseUrl: String(Constants.expoConfig?.extra?.apiUrl), createSocket };

defineLocationTask(createLocationTask({ server, device }));
registerRootComponent(() => createElement(App, { device, server }));
