import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useDevice } from '@/device/context';
import { useText } from '@/locales/use-text';
import { useActiveTrip } from '@/outbox/use-driver-trips';
import { isSharingLocation } from '@/tracking/tracker';
import { useTracker, useTrackerState } from '@/tracking/use-tracker';

import { requestLocationWithDisclosure } from './request-location';

/** Shows while the member's trip is in progress without location, with the step that turns it on. */
export function LocationBanner(): ReactElement | null {
  const { banner } = useText().location;
  const { openSettings } = useDevice();
  const tracker = useTracker();
  const state = useTrackerState();
  const activeTrip = useActiveTrip();
  if (!activeTrip || state.access === null || isSharingLocation(state)) return null;

  function getAction(): { label: string; onPress: () => void } {
    if (!state.isSharingEnabled) return { label: banner.turnOn, onPress: () => tracker.setSharingEnabled(true) };
    if (state.access === 'undetermined') {
      return { label: banner.turnOn, onPress: () => requestLocationWithDisclosure(tracker) };
    }
    return { label: banner.openSettings, onPress: openSettings };
  }

  return (
    <Banner
      tone="warning"
      icon="location-off"
      title={banner.title}
      message={state.access === 'services_disabled' ? banner.servicesMessage : banner.message}
      action={getAction()}
    />
  );
}
