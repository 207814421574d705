import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useApiQuery } from '@/api/use-api-query';
import { useErrorToast } from '@/api/use-error-toast';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { ListSkeleton } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';
import { useOutboxSummary } from '@/outbox/use-outbox';
import { useProfile } from '@/session/use-profile';
import { useSessionActions } from '@/session/use-session';

type Departure = Schemas['Departure'];

const OUTCOME_STYLES = {
  leave: { icon: 'logout', tone: 'primary' },
  delete: { icon: 'domain-disabled', tone: 'error' },
  blocked: { icon: 'lock', tone: 'warning' },
} as const;

function UnsentItemsWarning(): ReactElement | null {
  const labels = useText().profile.deleteAccount;
  const navigation = useNavigation();
  if (useOutboxSummary().totalCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={labels.unsentTitle}
      message={labels.unsentMessage}
      action={{ label: labels.review, onPress: () => navigation.navigate('Sync') }}
    />
  );
}

function DeleteButton({ departures, isOutdated }: { departures: Departure[]; isOutdated: boolean }): ReactElement {
  const labels = useText().profile.deleteAccount;
  const showError = useErrorToast();
  const { user } = useProfile();
  const actions = useSessionActions();
  // Success replaces this screen, so the toast cannot wait for the mutation's callback.
  const deletion = useApiMutation(async () => {
    await actions.deleteAccount();
    showToast('success', labels.deleted);
  });

  const confirmDeletion = async (): Promise<void> => {
    const organizationWarnings = departures
      .filter(({ outcome }) => outcome === 'delete')
      .map(({ org_name }) => labels.confirmOrganization(org_name));
    const isConfirmed = await confirmAction({
      title: labels.confirmTitle,
      message: [labels.confirmMessage(user.email), ...organizationWarnings].join('\n\n'),
      confirmLabel: labels.confirm,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onError: showError });
  };

  return (
    <Button
      variant="destructive"
      label={labels.title}
      isLoading={deletion.isPending}
      isDisabled={isOutdated || departures.some(({ outcome }) => outcome === 'blocked')}
      onPress={confirmDeletion}
    />
  );
}

export function DeleteAccountScreen(): ReactElement {
  const labels = useText().profile.deleteAccount;
  const navigation = useNavigation();
  const { user, organization } = useProfile();
  const preview = useApiQuery('/me/deletion');
  // A cached preview could omit an organization that would now be deleted.
  const isOutdated = !preview.isSuccess || preview.isFetching;

  return (
    <Screen
      title={labels.title}
      subtitle={user.email}
      footer={preview.data && <DeleteButton departures={preview.data.organizations} isOutdated={isOutdated} />}
    >
      <QueryView query={preview} skeleton={<ListSkeleton rowCount={2} />}>
        {({ organizations }) => (
          <ScrollPage onRefresh={preview.refetch}>
            <Banner tone="error" icon="warning-amber" title={labels.warning} />
            {organization && <UnsentItemsWarning />}
            <RowGroup>
              <Row icon="person-off" title={labels.erased} subtitle={labels.erasedDescription} />
              {organizations.map(({ org_id, org_name, outcome }) => (
                <Row key={org_id} title={org_name} subtitle={labels.outcomes[outcome]} {...OUTCOME_STYLES[outcome]} />
              ))}
            </RowGroup>
            {organizations.some(({ org_id, outcome }) => outcome === 'blocked' && org_id === organization?.id) && (
              <Button
                variant="secondary"
                icon="badge"
                label={labels.openMembers}
                onPress={() => navigation.navigate('Members')}
              />
            )}
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
