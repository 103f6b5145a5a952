import { execFileSync } from 'node:child_process';
import { readBuildSettings } from '../../../config/build-settings';
import { PERMISSION_REASONS } from '../../../config/permission-reasons';
import { PLACEHOLDER_RELEASE_ENVIRONMENT as environment } from '../../../dev/release/release-environment';
import { EXPO_ENVIRONMENT } from '../../../dev/scripts/script';

describe('a production build', () => {
  it.each(Object.keys(environment))('fails without %s', (name) => {
    expect(() => readBuildSettings({ ...environment, [name]: undefined })).toThrow(name);
  });

  it('fails with a cleartext API address', () => {
    const cleartextEnvironment = { ...environment, EXPO_PUBLIC_API_URL: 'http://api.invalid' };
    expect(() => readBuildSettings(cleartextEnvironment)).toThrow('https://');
  });
});

describe('the generated native configuration', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync(
      'node_modules/.bin/expo',
      ['config', '--type', 'introspect', '--json'],
      {
        env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
      },
    );
    const { android, ios } = JSON.parse(output)._internal.modResults;
    ({ manifest } = android.manifest);
    ({ infoPlist } = ios);
  });

  it('requests only the Android permissions in use', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic on Android', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('allows no cleartext traffic on iOS', () => {
    expect(Object.values(infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  });

  it('gives a French reason for each iOS permission', () => {
    expect(infoPlist).toMatchObject(PERMISSION_REASONS.fr);
  });
});
