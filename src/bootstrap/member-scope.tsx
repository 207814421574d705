import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ApiContext } from '@/api/context';
import type { Member } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { findActiveTrip, useDriverTrips } from '@/outbox/use-driver-trips';
import { OutboxContext } from '@/outbox/use-outbox';
import { LivePositionsContext } from '@/realtime/live-positions';
import { TrackerContext, useTracker } from '@/tracking/use-tracker';

import { loadMemberServices, type AppServices, type MemberServices } from './member-services';

interface MemberScopeProps {
  app: AppServices;
  member: Member;
  children: ReactNode;
}

/** Provides one member's services. Give it `getScopeKey(member)` as its key. */
export function MemberScope({ app, member, children }: MemberScopeProps): ReactElement {
  const services = useMemberServices(app, member);
  if (!services) return <View className="flex-1 bg-header" />;

  return (
    <ApiContext value={services.api}>
      <QueryClientProvider client={services.queryClient}>
        <OutboxContext value={services.outbox}>
          <TrackerContext value={services.tracker}>
            <LivePositionsContext value={services.livePositions}>
              <DriverDataObserver member={member} />
              {children}
            </LivePositionsContext>
          </TrackerContext>
        </OutboxContext>
      </QueryClientProvider>
    </ApiContext>
  );
}

function useMemberServices(app: AppServices, member: Member): MemberServices | null {
  // A refreshed profile has a new member object, which must not restart the services.
  const [initialMember] = useState(member);
  const [services, setServices] = useState<MemberServices | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    let isMounted = true;
    let stopServices: (() => void) | undefined;
    loadMemberServices(app, initialMember).then((loaded) => {
      if (!isMounted) return;
      stopServices = loaded.start();
      setServices(loaded);
    }, setLoadError);
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [app, initialMember]);

  if (loadError) throw loadError;
  return services;
}

/** Keeps a driver's trips and cash cached on every screen, and tells the tracker which trip is in progress. */
function DriverDataObserver({ member }: { member: Member }): null {
  const tracker = useTracker();
  const trips = useDriverTrips().data;
  usePagedList('/cash/members/{id}/ledger', { path: { id: member.id } }, { enabled: member.can_drive });

  useEffect(() => {
    if (trips) tracker.setActiveTrip(findActiveTrip(trips) ?? null);
  }, [tracker, trips]);

  return null;
}
