import type { ReactElement } from 'react';

import { confirmAction } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { useText } from '@/locales/use-text';
import { useActiveTrip } from '@/outbox/use-driver-trips';
import { useOutboxSummary } from '@/outbox/use-outbox';
import { useSessionActions } from '@/session/use-session';

export function SignOutRow(): ReactElement {
  const labels = useText().profile.signOut;
  const actions = useSessionActions();
  const { totalCount } = useOutboxSummary();
  const activeTrip = useActiveTrip();

  const confirmSignOut = async (): Promise<void> => {
    const hasUnsentItems = totalCount > 0;
    const paragraphs = [
      hasUnsentItems && labels.unsentMessage,
      activeTrip && labels.activeTripMessage(activeTrip.number),
      labels.message,
    ];
    const isConfirmed = await confirmAction({
      title: hasUnsentItems ? labels.unsentTitle(totalCount) : labels.title,
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: hasUnsentItems ? labels.anyway : labels.action,
      isDestructive: true,
    });
    if (isConfirmed) await actions.signOut();
  };

  return <Row icon="logout" title={labels.action} onPress={confirmSignOut} />;
}
