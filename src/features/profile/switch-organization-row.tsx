import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { OrganizationChooser } from '@/features/auth/organization-chooser';
import { useText } from '@/locales/use-text';
import { useActiveTrip } from '@/outbox/use-driver-trips';
import { useOutboxSummary } from '@/outbox/use-outbox';
import { useOrganization } from '@/session/use-session';

export function SwitchOrganizationRow(): ReactElement {
  const labels = useText().profile.switchOrganization;
  const organization = useOrganization();
  const { totalCount } = useOutboxSummary();
  const activeTrip = useActiveTrip();
  const [isOpen, setIsOpen] = useState(false);
  // The outbox and location tracking serve only the open organization.
  const blockingReason = totalCount > 0 ? labels.hasUnsentItems : activeTrip && labels.hasActiveTrip(activeTrip.number);

  return (
    <>
      <Row icon="swap-horiz" title={labels.title} subtitle={organization.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={labels.title} onClose={() => setIsOpen(false)}>
          {blockingReason ? (
            <Banner tone="warning" icon="lock-clock" title={labels.blocked} message={blockingReason} />
          ) : (
            <OrganizationChooser />
          )}
        </Sheet>
      )}
    </>
  );
}
