import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useProfile } from '@/session/use-profile';
import { useSessionActions } from '@/session/use-session';

import { AuthFrame } from './auth-frame';
import { OrganizationChooser } from './organization-chooser';

export function WelcomeScreen({ navigation }: ScreenPropsOf<'Welcome'>): ReactElement {
  const { auth, profile } = useText();
  const labels = auth.welcome;
  const { user, memberships } = useProfile();
  const actions = useSessionActions();
  const hasMemberships = memberships.length > 0;

  return (
    <AuthFrame
      title={hasMemberships ? labels.chooserTitle : labels.title}
      message={hasMemberships ? labels.chooserMessage : labels.message}
    >
      {hasMemberships && <OrganizationChooser />}
      <RowGroup>
        <Row
          icon="add-business"
          title={labels.create}
          subtitle={labels.createDescription}
          onPress={() => navigation.navigate('CreateOrganization')}
        />
        {!hasMemberships && (
          <Row
            icon="mail"
            tone="warning"
            title={labels.wait}
            subtitle={labels.waitDescription}
            onPress={() => navigation.navigate('WaitingForInvite')}
          />
        )}
      </RowGroup>
      <View className="mt-auto items-center pt-2">
        <Text variant="caption" className="text-center">
          {labels.signedInAs(user.email)}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <Button variant="link" label={profile.signOut.action} onPress={actions.signOut} />
          <Button
            variant="link"
            label={profile.deleteAccount.title}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
    </AuthFrame>
  );
}
