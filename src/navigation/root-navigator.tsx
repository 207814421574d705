import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DialogHost } from '@/components/ui/dialog';
import { useMember, useSession } from '@/session/use-session';
import { useColors, useColorScheme } from '@/theme/use-colors';

import { createMemberLinking, NO_ORGANIZATION_LINKING, SIGNED_OUT_LINKING } from './linking';
import { MemberNavigator } from './member-navigator';
import { OnboardingNavigator } from './onboarding-navigator';
import type { RootParamList } from './routes';

/** Continues the colour of the native splash screen while the stored session loads. */
function LaunchScreen(): ReactElement {
  return <View className="flex-1 bg-header" />;
}

interface ContainerProps extends PropsWithChildren {
  linking: LinkingOptions<RootParamList>;
  /** Mounted once the navigator accepts actions. */
  overlay?: ReactNode;
}

function Container({ linking, overlay, children }: ContainerProps): ReactElement {
  const { background } = useColors();
  const isDark = useColorScheme() === 'dark';
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      fallback={<LaunchScreen />}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        {children}
        {isReady && overlay}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function MemberContainer({ children }: PropsWithChildren): ReactElement {
  const { id, role } = useMember();
  const linking = useMemo(() => createMemberLinking(role), [role]);
  return (
    <Container key={`${id}:${role}`} linking={linking} overlay={children}>
      <MemberNavigator />
    </Container>
  );
}

function SessionContainer({ children }: PropsWithChildren): ReactElement {
  const { status } = useSession();
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'active') return <MemberContainer>{children}</MemberContainer>;

  const isSignedIn = status === 'no_organization';
  return (
    <Container key={status} linking={isSignedIn ? NO_ORGANIZATION_LINKING : SIGNED_OUT_LINKING}>
      <OnboardingNavigator isSignedIn={isSignedIn} />
    </Container>
  );
}

/** Shows the screens that the session allows. `children` mount beside an active member's screens and can navigate. */
export function RootNavigator({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <SessionContainer>{children}</SessionContainer>
      <DialogHost />
    </>
  );
}
