import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './header';
import { OfflineBanner } from './offline-banner';

export interface ScreenProps extends HeaderProps {
  /** The bar at the bottom that holds the next action. */
  footer?: ReactNode;
  /** False when something below the screen already clears the home indicator. */
  hasBottomInset?: boolean;
}

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bar at the bottom of a screen, clear of the home indicator. */
export function FooterBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return (
    <View className="gap-2.5 border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom: bottomInset + 12 }}>
      {children}
    </View>
  );
}

/** The frame of every screen: header band, offline banner, content and footer. */
export function Screen({
  footer,
  hasBottomInset = !footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const hasPreviousScreen = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} onBack={hasPreviousScreen ? navigation.goBack : undefined} />
      <OfflineBanner />
      <View className="flex-1" style={{ paddingBottom: hasBottomInset && !isTabScreen ? insets.bottom : 0 }}>
        {children}
      </View>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}
