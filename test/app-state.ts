import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

export function mockAppState() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Sends the app to the background, or returns it to the foreground. */
export async function setAppState(state: 'active' | 'background') {
  await act(async () => listeners.forEach((listener) => listener(state)));
}
