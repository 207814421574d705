import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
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

beforeEach(async () => {
  // The app's queries, outbox and timers update it between a test's steps, so tests wait with findBy and waitFor.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
  resetNetwork();
});
