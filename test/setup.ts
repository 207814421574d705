import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { resetNetwork } from './network';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./network').netInfoMock);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The first render of a test file also loads the app's modules.
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, outside any act scope of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  await AsyncStorage.clear();
  resetNetwork();
});
