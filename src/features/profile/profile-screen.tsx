import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { LocationSharingRow } from '@/features/location/location-sharing-row';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useOutboxSummary } from '@/outbox/use-outbox';
import { useProfile } from '@/session/use-profile';
import { useMember, useOrganization } from '@/session/use-session';

import { LanguageRow } from './language-row';
import { ProfileSheet } from './profile-sheet';
import { SignOutRow } from './sign-out-row';
import { SwitchOrganizationRow } from './switch-organization-row';
import { ThemeRow } from './theme-row';

function Identity(): ReactElement {
  const { profile, common } = useText();
  const member = useMember();
  const organization = useOrganization();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-header-raised p-3.5">
      <Avatar name={getMemberName(member)} variant="header" />
      <View className="flex-1">
        <Text variant="rowTitle" color="on-header" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {profile.membership(common.roles[member.role], organization.name)}
        </Text>
        <Text variant="caption" color="on-header-muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {member.email}
        </Text>
      </View>
    </View>
  );
}

export function ProfileScreen({ navigation }: ScreenPropsOf<'Profile'>): ReactElement {
  const { profile } = useText();
  const member = useMember();
  const { memberships } = useProfile();
  const { totalCount } = useOutboxSummary();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);

  return (
    <Screen title={profile.title} headerContent={<Identity />}>
      <ScrollPage>
        <RowGroup>
          <Row icon="person" title={member.name || profile.addName} subtitle={profile.name} onPress={openEditor} />
          <Row
            icon="smartphone"
            title={member.phone || profile.addPhone}
            subtitle={profile.phone}
            onPress={openEditor}
          />
        </RowGroup>
        <SectionHeader title={profile.thisPhone} />
        <RowGroup>
          {hasAccess(member, 'driving') && <LocationSharingRow />}
          <LanguageRow />
          <ThemeRow />
          <Row
            icon={totalCount > 0 ? 'cloud-upload' : 'cloud-done'}
            tone={totalCount > 0 ? 'warning' : 'success'}
            title={profile.sync}
            subtitle={totalCount > 0 ? profile.unsentItems(totalCount) : profile.allSynced}
            onPress={() => navigation.navigate('Sync')}
          />
        </RowGroup>
        <SectionHeader title={profile.account} />
        <RowGroup>
          {memberships.length > 1 && <SwitchOrganizationRow />}
          <SignOutRow />
          <Row
            icon="delete-forever"
            tone="error"
            title={profile.deleteAccount.title}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollPage>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
