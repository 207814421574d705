import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';
import { useTracker, useTrackerState } from '@/tracking/use-tracker';

export function LocationSharingRow(): ReactElement {
  const { location, errors } = useText();
  const tracker = useTracker();
  const { isSharingEnabled, access } = useTrackerState();
  const isBlocked = isSharingEnabled && (access === 'denied' || access === 'services_disabled');

  return (
    <SwitchRow
      icon="my-location"
      title={location.sharing.title}
      subtitle={isBlocked ? location.sharing.blocked : location.sharing.subtitle}
      value={isSharingEnabled}
      onChange={(isEnabled) => tracker.setSharingEnabled(isEnabled).catch(() => showToast('error', errors.storage))}
    />
  );
}
