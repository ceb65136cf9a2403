import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from './package.json';

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

function introspectConfig(): NativeConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Gradle merges these into the app's manifest, so the resolved config does not list them. */
function listLibraryPermissions(packageName: string): string[] {
  const packageDirectory = path.join(__dirname, '../node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [];
}

const { android, ios } = introspectConfig();
const appPermissions = (android.manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);

describe('on Android', () => {
  it('requests exactly the permissions in docs/releasing.md', () => {
    const names = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
    for (const permission of appPermissions) {
      if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
      else names.add(permission['android:name']);
    }

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to Android 9 and earlier', () => {
    expect(appPermissions).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });
});

describe('on iOS', () => {
  const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  it('has exactly the purpose strings in docs/releasing.md', () => {
    expect([...purposeKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(purposeKeys)('replaces the default text of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Pennant /);
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});
