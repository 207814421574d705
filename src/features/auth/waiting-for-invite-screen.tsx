import { useEffect, type ReactElement } from 'react';

import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/device/context';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useProfile } from '@/session/use-profile';
import { useSessionActions } from '@/session/use-session';

const POLL_INTERVAL_MS = 15_000;

export function WaitingForInviteScreen({ navigation }: ScreenPropsOf<'WaitingForInvite'>): ReactElement {
  const labels = useText().auth.waiting;
  const showError = useErrorToast();
  const { sharing } = useDevice();
  const { user, memberships } = useProfile();
  const { refresh } = useSessionActions();
  const manualCheck = useApiMutation(refresh);
  const { mutate: pollInvitations } = useApiMutation(refresh);

  useEffect(() => {
    const timer = setInterval(() => pollInvitations(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pollInvitations]);

  // One membership opens its organization directly. Several need the chooser.
  useEffect(() => {
    if (memberships.length > 0) navigation.popTo('Welcome');
  }, [memberships.length, navigation]);

  const shareAddress = (): void => void sharing.shareText(labels.shareMessage(user.email)).catch(showError);

  return (
    <Screen
      title={labels.title}
      footer={
        <>
          <Text variant="caption" aria-live="polite" className="text-center">
            {manualCheck.isSuccess ? labels.notInvited : labels.polling}
          </Text>
          <Button
            icon="refresh"
            label={labels.check}
            isLoading={manualCheck.isPending}
            onPress={() => manualCheck.mutate(undefined, { onError: showError })}
          />
        </>
      }
    >
      <ScrollPage>
        <EmptyState icon="hourglass-top" tone="warning" title={labels.heading} message={labels.message} />
        <RowGroup>
          <Row
            icon="mail"
            title={user.email}
            subtitle={labels.address}
            trailing={<IconButton icon="share" variant="tinted" label={labels.share} onPress={shareAddress} />}
          />
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}
