import { expect, it } from 'vitest';
import { APP_FOLDER, runExpo } from '../../dev/expo';

/** Returns what `expo prebuild` would write, without modifying the android/ and ios/ directories. */
async function introspectNativeConfig(publicUrl) {
  const stdout = await runExpo(APP_FOLDER, ['config', '--type', 'introspect', '--json'], {
    PUBLIC_URL: publicUrl,
  });
  return JSON.parse(stdout)._internal.modResults;
}

const { android, ios } = await introspectNativeConfig('https://reelbout.example');
const { manifest } = android.manifest;
const [application] = manifest.application;

it('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
});

it('iOS has a usage text for each permission, and no other', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('unlock'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('profile picture'),
  });
});

it('saved votes have room, and are part of backups', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '128',
  });
  expect(application.$['android:allowBackup']).toBe('true');
  expect(application.$).not.toHaveProperty('android:fullBackupContent');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it("the server's poll, invite, profile and Showdown links open the app", () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:reelbout.example'],
  });
  const verified = application.activity[0]['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
  expect(verified.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual([
    'reelbout.example/poll/',
    'reelbout.example/join/',
    'reelbout.example/u/',
    'reelbout.example/showdown',
  ]);
});

it('rejects an http PUBLIC_URL', async () => {
  await expect(introspectNativeConfig('http://reelbout.example')).rejects.toThrow(
    'PUBLIC_URL must start with https://, got "http://reelbout.example"',
  );
});
