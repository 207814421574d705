import { Fragment, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember, useOrganization } from '@/session/use-session';

import { listMenuGroups } from './menu';

export function MoreScreen({ navigation }: ScreenPropsOf<'More'>): ReactElement {
  const { more, common } = useText();
  const member = useMember();
  const organization = useOrganization();
  return (
    <Screen title={more.title} eyebrow={organization.name}>
      <ScrollPage>
        <RowGroup>
          <Row
            title={getMemberName(member)}
            subtitle={more.profile(common.roles[member.role])}
            leading={<Avatar name={getMemberName(member)} variant="header" />}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        {listMenuGroups(member).map(({ name, tone, items }) => (
          <Fragment key={name}>
            <SectionHeader title={more.groups[name]} />
            <RowGroup>
              {items.map(({ screen, icon }) => (
                <Row
                  key={screen}
                  {...more.items[screen]}
                  icon={icon}
                  tone={tone}
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollPage>
    </Screen>
  );
}
