import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { BrandMark } from '@/components/brand-mark';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { LanguageButton } from './language-button';

const HERO_HEIGHT_RATIO = 0.36;
/** The height of the button and links under the focused field, which stay above the keyboard with it. */
const ACTIONS_HEIGHT = 150;
const ROAD_PATH = 'M0 282C60 278 62 226 42 172C20 108 96 66 160 64C236 62 280 104 336 104C362 104 380 92 390 72';

function Hero(): ReactElement {
  const { auth } = useText();
  const { accent } = useColors();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center justify-center bg-header px-6 pb-12"
      style={{ minHeight: height * HERO_HEIGHT_RATIO + 24, paddingTop: insets.top + 32 }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 390 330" preserveAspectRatio="none">
          <Path d={ROAD_PATH} fill="none" stroke={accent} strokeOpacity={0.4} strokeWidth={1.5} strokeDasharray="3 7" />
        </Svg>
      </View>
      <BrandMark />
      <Text variant="figure" color="on-header" className="mt-3">
        {auth.appName}
      </Text>
      <Text color="on-header-muted" className="text-center">
        {auth.tagline}
      </Text>
    </View>
  );
}

interface AuthFrameProps extends PropsWithChildren {
  title: string;
  message: ReactNode;
}

/** The frame of the screens before an organization is open: the brand above, one step in a panel below. */
export function AuthFrame({ title, message, children }: AuthFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        bottomOffset={ACTIONS_HEIGHT}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Hero />
        <View
          className="-mt-6 grow gap-4 rounded-t-3xl bg-surface px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-1">
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <LanguageButton />
            </View>
            <Text color="muted">{message}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the light status bar readable once the panel has scrolled under it. */}
      <View className="absolute inset-x-0 top-0 bg-header" style={{ height: insets.top }} />
    </View>
  );
}
