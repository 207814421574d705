import type { LocationAccess } from '@/device/types';

/** The simulated phone's state. It lives in localStorage under `preview:<name>`, where a browser test can set it. */
interface Settings {
  'api-url': string;
  'location-access': LocationAccess;
  'camera-access': 'granted' | 'denied';
  controls: 'visible' | 'hidden';
  'driven-meters': string;
}

const DEFAULTS: Settings = {
  'api-url': String(process.env.EXPO_PUBLIC_API_URL),
  'location-access': 'granted',
  'camera-access': 'granted',
  controls: 'visible',
  'driven-meters': '0',
};

export function getSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return (localStorage.getItem(`preview:${name}`) as Settings[Name] | null) ?? DEFAULTS[name];
}

export function setSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
  localStorage.setItem(`preview:${name}`, value);
}
