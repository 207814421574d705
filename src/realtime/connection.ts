import { focusManager, onlineManager } from '@tanstack/react-query';

import { calculateRetryDelayMs } from '@/lib/backoff';

import type { RealtimeSocket } from './socket';

/**
 * Keeps `socket` connected while the app is online and on screen. Returns the function that disconnects it for good.
 *
 * socket.io-client reconnects by itself after a transport failure, but not after the server refuses or closes the
 * socket. Then `checkSession` runs, which ends the session if its token is no longer valid.
 */
export function maintainConnection(socket: RealtimeSocket, checkSession: () => Promise<void>): () => void {
  let refusalCount = 0;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function shouldConnect(): boolean {
    return !isStopped && focusManager.isFocused() && onlineManager.isOnline();
  }

  function updateConnection(): void {
    clearTimeout(retryTimer);
    if (!shouldConnect()) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  async function handleClose(): Promise<void> {
    if (socket.active || !shouldConnect()) return;
    refusalCount += 1;
    await checkSession();
    if (shouldConnect()) retryTimer = setTimeout(updateConnection, calculateRetryDelayMs(refusalCount));
  }

  socket.on('session:ready', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', handleClose);
  socket.on('disconnect', handleClose);
  const unsubscribeFocus = focusManager.subscribe(updateConnection);
  const unsubscribeOnline = onlineManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    isStopped = true;
    unsubscribeFocus();
    unsubscribeOnline();
    updateConnection();
  };
}
