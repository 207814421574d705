import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { observeDeviceState, subscribeToResume } from '@/api/device-state';
import { removePersistedCache } from '@/api/persisted-cache';
import { eraseMemberData } from '@/bootstrap/erase-member-data';
import { GuestScope } from '@/bootstrap/guest-scope';
import { MemberScope } from '@/bootstrap/member-scope';
import { getScopeKey, type AppServices } from '@/bootstrap/member-services';
import type { ServerConnection } from '@/bootstrap/server-connection';
import { AppShell } from '@/components/app-shell';
import { DeviceContext } from '@/device/context';
import type { Device } from '@/device/types';
import { LocationDisclosure } from '@/features/location/location-disclosure';
import { DraftRecovery } from '@/features/photos/draft-recovery';
import { RootNavigator } from '@/navigation/root-navigator';
import { createSession } from '@/session/session';
import { SessionContext } from '@/session/use-session';
import { stopTracking } from '@/tracking/tracked-trip';

interface AppProps {
  device: Device;
  server: ServerConnection;
}

export function App({ device, server }: AppProps): ReactElement {
  const [app] = useState(() => createAppServices(device, server));

  useEffect(() => {
    const stopObserving = observeDeviceState();
    const unsubscribe = subscribeToResume(app.session.resume);
    void app.session.resume();
    return () => {
      stopObserving();
      unsubscribe();
    };
  }, [app]);

  return (
    <AppShell>
      <DeviceContext value={device}>
        <SessionRoot app={app} />
      </DeviceContext>
    </AppShell>
  );
}

function createAppServices(device: Device, server: ServerConnection): AppServices {
  const session = createSession({
    server,
    secureStorage: device.secureStorage,
    onMemberLeft: async () => {
      await Promise.all([removePersistedCache(), stopTracking(device.location)]);
    },
    onAccountDeleted: (memberIds) => eraseMemberData(device, memberIds),
  });
  return { device, server, session };
}

function SessionRoot({ app }: { app: AppServices }): ReactElement {
  const { store, actions } = app.session;
  const state = useStore(store);
  const session = useMemo(() => ({ state, actions }), [state, actions]);

  return (
    <SessionContext value={session}>
      {state.status === 'active' ? (
        <MemberScope key={getScopeKey(state.member)} app={app} member={state.member}>
          <RootNavigator>
            <LocationDisclosure />
            <DraftRecovery />
          </RootNavigator>
        </MemberScope>
      ) : (
        <GuestScope session={app.session}>
          <RootNavigator />
        </GuestScope>
      )}
    </SessionContext>
  );
}
