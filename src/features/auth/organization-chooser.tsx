import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useText } from '@/locales/use-text';
import { useProfile } from '@/session/use-profile';
import { useSessionActions } from '@/session/use-session';
import { useColors } from '@/theme/use-colors';

/** Lists the user's organizations and opens the one that they choose. */
export function OrganizationChooser(): ReactElement {
  const { auth, common } = useText();
  const colors = useColors();
  const showError = useErrorToast();
  const { memberships, organization } = useProfile();
  const actions = useSessionActions();
  const switching = useApiMutation((_, orgId: string) => actions.switchOrganization(orgId));

  const openOrganization = (orgId: string): void => {
    if (!switching.isPending) switching.mutate(orgId, { onError: showError });
  };

  return (
    <RowGroup>
      {memberships.map(({ org_id, org_name, role }) => {
        const rowProps = { title: org_name, subtitle: common.roles[role], leading: <Avatar name={org_name} /> };
        if (org_id === organization?.id) {
          return <Row key={org_id} {...rowProps} trailing={<Badge tone="success" label={auth.welcome.current} />} />;
        }
        const isOpening = switching.isPending && switching.variables === org_id;
        return (
          <Row
            key={org_id}
            {...rowProps}
            trailing={isOpening ? <ActivityIndicator aria-label={common.loading} color={colors.muted} /> : undefined}
            onPress={() => openOrganization(org_id)}
          />
        );
      })}
    </RowGroup>
  );
}
