import { execFileSync } from 'node:child_process';

/** The config after every plugin has run, as a native build receives it. */
const { ios, _internal } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 2 ** 26,
  }),
);

test('the Android manifest declares exact alarms', () => {
  const permissions = _internal.modResults.android.manifest.manifest['uses-permission'];

  expect(permissions).toContainEqual({
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
  });
});

test('iOS is entitled to time-sensitive notifications', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('iOS asks for no push entitlement', () => {
  expect(ios.entitlements['aps-environment']).toBeUndefined();
});

test('iOS permits the background task', () => {
  expect(ios.infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['processing']),
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});
