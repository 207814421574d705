import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CreateOrganizationScreen } from '@/features/auth/create-organization-screen';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { WaitingForInviteScreen } from '@/features/auth/waiting-for-invite-screen';
import { WelcomeScreen } from '@/features/auth/welcome-screen';
import { DeleteAccountScreen } from '@/features/profile/delete-account-screen';

import type { RootParamList } from './routes';

const Stack = createNativeStackNavigator<RootParamList>();

export function OnboardingNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
          <Stack.Screen name="WaitingForInvite" component={WaitingForInviteScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
