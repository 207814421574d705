import { focusManager, onlineManager } from '@tanstack/react-query';

import { FakeSocket } from '@test/event-emitter';

import { maintainConnection } from './connection';

let stopConnection: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});
afterEach(() => stopConnection());

function connectSocket(checkSession = jest.fn(async () => undefined)) {
  const socket = new FakeSocket();
  stopConnection = maintainConnection(socket, checkSession);
  return socket;
}

it('checks the session, then reconnects, after the server closes the socket', async () => {
  const checkSession = jest.fn(async () => undefined);
  const socket = connectSocket(checkSession);

  socket.close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(checkSession).toHaveBeenCalledTimes(1);
  expect(socket.active).toBe(true);
});

it('stays disconnected when the check ends the session', async () => {
  const socket = connectSocket(jest.fn(async () => void stopConnection()));

  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.active).toBe(false);
});

it('disconnects in the background', () => {
  const socket = connectSocket();

  focusManager.setFocused(false);

  expect(socket.active).toBe(false);
});

it('reconnects as soon as the network returns', () => {
  const socket = connectSocket();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(socket.active).toBe(true);
});
