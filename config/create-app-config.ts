import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#203C96';
const APPLICATION_ID = 'fr.parvis.app';

/** `rootDirectory` is the repository root, relative to the Expo project that uses this config. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const assets = `${rootDirectory}/assets`;
  return {
    name: 'Parvis',
    slug: 'parvis',
    scheme: 'parvis',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    ios: { bundleIdentifier: APPLICATION_ID },
    android: { package: APPLICATION_ID, adaptiveIcon: { backgroundColor: BRAND_COLOR } },
  };
}
