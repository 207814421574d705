import { execFileSync } from 'node:child_process';
import path from 'node:path';

import createConfig from '../app.config';

const RELEASE_API_URL = 'https://api.example.com';

describe('the resolved release configuration', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: RELEASE_API_URL },
    });
    const { modResults } = JSON.parse(output.toString())._internal;
    manifest = modResults.android.manifest.manifest;
    infoPlist = modResults.ios.infoPlist;
  });

  it('declares only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares only the iOS permissions in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // Added by expo-dev-client, whose build phase removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('keeps location updates running in the background on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('the API address', () => {
  afterEach(() => {
    delete process.env.APP_VARIANT;
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  it.each(['', 'http://api.example.com'])('is refused as %j in a release build', (apiUrl) => {
    Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });

    expect(createConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  it('may be plain HTTP in a development build', () => {
    Object.assign(process.env, { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:8080' });

    expect(createConfig().extra.apiUrl).toBe('http://localhost:8080');
  });
});
