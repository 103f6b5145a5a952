/** Lets the production config load for checks. Nothing is ever sent to these addresses. */
export const PLACEHOLDER_RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.parvis.invalid',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  ANDROID_MAPS_API_KEY: 'placeholder',
  IOS_MAPS_API_KEY: 'placeholder',
};
