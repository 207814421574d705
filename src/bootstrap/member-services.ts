import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { subscribeToResume } from '@/api/device-state';
import { createPersistedCache } from '@/api/persisted-cache';
import { createQueryClient } from '@/api/query-client';
import { isNeededOffline } from '@/api/trip-cache';
import { createTripRefresher } from '@/api/trip-refresher';
import type { Member } from '@/api/types';
import type { Device } from '@/device/types';
import { getText } from '@/locales/use-text';
import { cacheAcknowledgement } from '@/outbox/cache-acknowledgement';
import { openOutbox, type Outbox } from '@/outbox/outbox';
import { maintainConnection } from '@/realtime/connection';
import { createLivePositions, type LivePositions } from '@/realtime/live-positions';
import { subscribeToTripEvents } from '@/realtime/trip-events';
import type { Session } from '@/session/session';
import { openTracker, type Tracker } from '@/tracking/tracker';

import type { ServerConnection } from './server-connection';

export interface AppServices {
  device: Device;
  server: ServerConnection;
  session: Session;
}

/** Everything that holds one member's data. Another member, or another role, gets a new set. */
export interface MemberServices {
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  tracker: Tracker;
  livePositions: LivePositions;
  /** Begins sending and listening. Returns the function that stops. */
  start: () => () => void;
}

/** A cache that was filled under one role may hold data that another must not see. */
export function getScopeKey(member: Member): string {
  return `${member.id}:${member.role}`;
}

/** Loads the member's cache, outbox and preferences from the phone. It needs no connection. */
export async function loadMemberServices(app: AppServices, member: Member): Promise<MemberServices> {
  const { device, server, session } = app;
  const api = session.createMemberApi(member.id);
  const queryClient = createQueryClient();
  const refresher = createTripRefresher(queryClient);
  const livePositions = createLivePositions();

  const cache = createPersistedCache({
    queryClient,
    owner: getScopeKey(member),
    isEssential: (queryKey) => isNeededOffline(queryClient, member.id, queryKey),
  });
  await cache.restore();

  const outbox = await openOutbox({
    memberId: member.id,
    api,
    storage: AsyncStorage,
    photoFiles: device.photoFiles,
    onAcknowledged: async (item, acknowledgement) => {
      await cacheAcknowledgement(queryClient, member, item, acknowledgement);
      await cache.save();
      refresher.refresh(item.trip.id);
    },
    onRejected: (item) => refresher.refresh(item.trip.id),
  });

  const tracker = await openTracker({
    memberId: member.id,
    api,
    outbox,
    location: device.location,
    getNotification: (trip) => ({
      title: getText().location.notificationTitle(trip.number),
      body: getText().location.notificationBody,
    }),
  });

  function resume(): void {
    outbox.flush();
    void tracker.reconcile();
  }

  function start(): () => void {
    const socket = server.createSocket(server.baseUrl, () => session.getToken(member.id));
    subscribeToTripEvents(socket, { queryClient, refresher, livePositions });
    // A connected socket shows that the server is back, which no network event does.
    socket.on('session:ready', outbox.flush);

    const stopFunctions = [
      cache.start(),
      maintainConnection(socket, session.resume),
      subscribeToResume(resume),
      outbox.stop,
      tracker.stop,
      refresher.stop,
      // Stopping before React unmounts keeps a late write from restoring the cache that sign-out removes.
      session.store.subscribe(() => session.getToken(member.id) === null && stop()),
    ];
    const stop = (): void => stopFunctions.forEach((stopFunction) => stopFunction());
    resume();
    return stop;
  }

  return { api, queryClient, outbox, tracker, livePositions, start };
}
