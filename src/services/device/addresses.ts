import type { Addresses } from '../app-services';

/** Expo inlines these variables at build time; `app.config.ts` checks them for a release. */
export function readAddresses(): Addresses {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const firebaseApiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (!firebaseApiKey) throw new Error('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
  return { apiUrl: apiUrl.replace(/\/$/, ''), firebaseApiKey };
}
