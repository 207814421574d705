import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './icon';
import { Text } from './text';

type ToastType = 'success' | 'error';

const VISIBILITY_MS = { success: 2500, error: 5000 };

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
  if (type === 'success') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

function ToastCard({ type, message }: { type: ToastType; message?: string }): ReactElement {
  return (
    <Pressable
      accessible={false}
      onPress={() => Toast.hide()}
      className="max-w-[92%] flex-row items-center gap-2.5 rounded-[14px] border border-input-border bg-surface px-4 py-3 shadow-md"
    >
      <Icon name={type === 'success' ? 'check-circle' : 'error'} color={type} />
      <Text className="shrink font-semibold">{message}</Text>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
