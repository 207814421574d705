import { io } from 'socket.io-client';

import type { Entry, Schemas, Trip } from '@/api/types';

export type LocationEvent = Schemas['TripLocation'];

/** The payload of each event that the app listens to. */
export interface SocketEvents {
  'session:ready': unknown;
  'trip:status': Trip;
  'trip:entry': Entry;
  'trip:void': Entry;
  'trip:location': LocationEvent;
  'trip:removed': Schemas['TripRemoval'];
  connect_error: Error;
  disconnect: string;
}

/** The part of socket.io-client's socket that the app uses. */
export interface RealtimeSocket {
  /** False once the socket has stopped reconnecting by itself. */
  readonly active: boolean;
  on: <Name extends keyof SocketEvents>(name: Name, listener: (payload: SocketEvents[Name]) => void) => unknown;
  connect: () => unknown;
  disconnect: () => unknown;
}

export type SocketFactory = (baseUrl: string, getToken: () => string | null) => RealtimeSocket;

export const createSocket: SocketFactory = (baseUrl, getToken) =>
  io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 10_000,
    // A function is called at every handshake, so a reconnection uses the renewed token.
    auth: (send) => send({ token: getToken() }),
  }) as RealtimeSocket;
