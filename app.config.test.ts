import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import prompts from './lib/i18n/permission-prompts.json';
import { dependencies } from './package.json';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { ios, android } = JSON.parse(execSync('npx expo config --type introspect --json', { env }))._internal.modResults;

test('iOS asks only for the camera, microphone and photos, in every language', () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription|UIBackgroundModes/.test(key));
  expect(Object.fromEntries(asked)).toEqual(prompts.en);
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(prompts)).toEqual(['en', 'es', 'fr', 'de', 'pt']);
  Object.values(prompts).forEach((texts) => expect(Object.keys(texts)).toEqual(Object.keys(prompts.en)));
});

test('Android asks only for what the app uses, its libraries included, and backs nothing up unasked', () => {
  const { application, 'uses-permission': listed } = android.manifest.manifest;
  const fromLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) =>
      [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)].map((match) => match[1]),
    );
  const asked = new Set([...fromLibraries, ...listed.map(({ $ }) => $['android:name'])]);
  listed.forEach(({ $ }) => $['tools:node'] === 'remove' && asked.delete($['android:name']));

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(application[0].service ?? []).toEqual([]);
});
