import type { ExpoConfig } from 'expo/config';
import { lightTheme } from '../src/constants/theme';
import type { BuildSettings } from './build-settings';
import { PERMISSION_REASONS } from './permission-reasons';

const APPLICATION_ID = 'fr.parvis.app';
const BRAND_COLOR = lightTheme.colors.hero;

/** Added by the Expo template or by a library, for features that Parvis does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** `rootDirectory` is the repository root, relative to the Expo project that uses this config. */
export function createAppConfig(rootDirectory: string, settings: BuildSettings): ExpoConfig {
  const assets = `${rootDirectory}/assets`;
  const reasons = PERMISSION_REASONS.fr;
  return {
    name: 'Parvis',
    slug: 'parvis',
    scheme: 'parvis',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    locales: { fr: { ios: PERMISSION_REASONS.fr }, en: { ios: PERMISSION_REASONS.en } },
    extra: { eas: { projectId: settings.easProjectId } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        ...reasons,
        CFBundleDevelopmentRegion: 'fr',
        LSApplicationQueriesSchemes: ['tel'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: settings.isDevelopment,
        },
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: settings.googleServicesFile,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: settings.isDevelopment }],
      [
        'expo-splash-screen',
        { image: `${assets}/splash.png`, imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['fr', 'en'] }],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: BRAND_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: reasons.NSCameraUsageDescription,
          photosPermission: reasons.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: settings.androidMapsApiKey,
          iosGoogleMapsApiKey: settings.iosMapsApiKey,
        },
      ],
    ],
  };
}
