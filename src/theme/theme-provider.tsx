import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme as useSystemColorScheme, View } from 'react-native';

import { usePreferences } from '@/lib/preferences';

import { ColorSchemeContext, useColors } from './use-colors';

/** Gives colour classes their values. A modal is a separate view tree and needs its own. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = usePreferences((preferences) => preferences.theme);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, the date picker and the share sheet follow the native setting.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={preference === 'system' ? systemScheme : preference}>
      <ThemeVariables>{children}</ThemeVariables>
    </ColorSchemeContext>
  );
}
