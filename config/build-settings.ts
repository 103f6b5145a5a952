export interface BuildSettings {
  /** A development build loads its JavaScript and addresses from `npm run dev`. */
  isDevelopment: boolean;
  androidMapsApiKey?: string;
  iosMapsApiKey?: string;
  googleServicesFile?: string;
  easProjectId?: string;
}

/** Google Maps crashes without its key, so every native build needs them. */
const NATIVE_BUILD_SETTINGS = ['ANDROID_MAPS_API_KEY', 'IOS_MAPS_API_KEY'];
const RELEASE_SETTINGS = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_FIREBASE_API_KEY'];

/** Throws if a setting that this build needs is missing or malformed. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const isDevelopment = environment.APP_VARIANT === 'development';
  const requiredNames = [...NATIVE_BUILD_SETTINGS, ...(isDevelopment ? [] : RELEASE_SETTINGS)];
  const missingNames = requiredNames.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing build settings: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  if (!isDevelopment && !environment.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https://');
  }
  return {
    isDevelopment,
    androidMapsApiKey: environment.ANDROID_MAPS_API_KEY,
    iosMapsApiKey: environment.IOS_MAPS_API_KEY,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    easProjectId: environment.EAS_PROJECT_ID,
  };
}
