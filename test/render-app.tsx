import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app';
import { saveSession } from '@/session/session-storage';

import { mockAppState } from './app-state';
import { createFakeApi, type FakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';

// Captured before a test can install fake timers.
const setRealTimeout = setTimeout;

interface RenderOptions {
  api?: FakeApi;
  device?: FakeDevice;
  signedIn?: boolean;
}

interface RenderedApp {
  api: FakeApi;
  device: FakeDevice;
}

export function createServerConnection(api: FakeApi) {
  return { baseUrl: 'https://api.example.com', adapter: api.adapter, createSocket: api.emitter.createSocket };
}

/** Mounts the whole app at the deep link `path`, signed in as `api.member`. */
export async function renderApp(path: string, options: RenderOptions = {}): Promise<RenderedApp> {
  const { api = createFakeApi(), device = createFakeDevice(), signedIn = true } = options;
  if (signedIn) await saveSession(device.secureStorage, api.getSession());
  mockAppState();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tourmile://${path.replace(/^\//, '')}`);

  render(<App device={device} server={createServerConnection(api)} />);
  await flushEffects();
  return { api, device };
}

/** Ends the app's process and launches it again, with only what it stored on the phone. */
export function restartApp(path: string, app: RenderedApp): Promise<RenderedApp> {
  screen.unmount();
  return renderApp(path, { ...app, signedIn: false });
}

/** Lets the work that needs no timer finish. Launch has three rounds of it: session, member services and queries. */
export async function flushEffects() {
  for (let round = 0; round < 4; round += 1) await act(() => new Promise((resolve) => setRealTimeout(resolve)));
}
