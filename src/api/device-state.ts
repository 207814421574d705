import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Feeds connectivity and foreground state to TanStack Query's managers, which the app's services also follow.
 * Returns the function that unsubscribes.
 */
export function observeDeviceState(): () => void {
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  // iOS reports `inactive` behind system prompts, while the app is still on screen.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') focusManager.setFocused(state === 'active');
  });
  focusManager.setFocused(AppState.currentState !== 'background');

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

/** Calls `listener` when the network returns or the app comes to the foreground. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
  };
}
