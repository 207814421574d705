import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useDeviceLanguageSync } from '@/locales/device-language';
import { ThemeProvider } from '@/theme/theme-provider';

import '../../global.css';
import { ErrorBoundary } from './error-boundary';
import { ToastHost } from './ui/toast';

/** The providers that the design system needs. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  useDeviceLanguageSync();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="light" />
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
