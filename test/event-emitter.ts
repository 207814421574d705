import { act } from '@testing-library/react-native';

import type { RealtimeSocket, SocketEvents } from '@/realtime/socket';

type EventName = keyof SocketEvents;

/** An in-process socket with the server's event names. As on a network, it loses events while disconnected. */
export class FakeSocket implements RealtimeSocket {
  active = false;
  private readonly listeners: { name: EventName; listener: (payload: never) => void }[] = [];

  on(name: EventName, listener: (payload: never) => void) {
    this.listeners.push({ name, listener });
  }

  connect() {
    this.active = true;
    queueMicrotask(() => this.receive('session:ready', {}));
  }

  disconnect() {
    if (this.active) this.close('io client disconnect');
  }

  /** Closes the socket without automatic reconnection, as the server does when it revokes a session. */
  close(reason = 'io server disconnect') {
    this.active = false;
    this.dispatch('disconnect', reason);
  }

  receive<Name extends EventName>(name: Name, payload: SocketEvents[Name]) {
    if (this.active) this.dispatch(name, payload);
  }

  private dispatch(name: EventName, payload: unknown) {
    for (const entry of this.listeners) {
      if (entry.name === name) entry.listener(payload as never);
    }
  }
}

export function createEventEmitter() {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    createSocket: () => sockets[sockets.push(new FakeSocket()) - 1]!,
    emit: <Name extends EventName>(name: Name, payload: SocketEvents[Name]) =>
      act(async () => sockets.forEach((socket) => socket.receive(name, payload))),
  };
}
