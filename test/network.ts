import { act } from '@testing-library/react-native';

type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export const netInfoMock = {
  addEventListener: (listener: Listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

export function isOnline() {
  return isConnected;
}

/** Switches airplane mode: NetInfo reports the change, and the fake API becomes reachable or not. */
export function setOnline(value: boolean) {
  isConnected = value;
  if (listeners.size > 0) act(() => listeners.forEach((listener) => listener({ isConnected })));
}

export function resetNetwork() {
  isConnected = true;
}
