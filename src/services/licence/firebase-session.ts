import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { AppServices } from '../app-services';

/** Signs in with `customToken` for the duration of `task`. The tokens stay in memory. */
export async function runSignedIn<Result>(
  { addresses, crypto }: AppServices,
  customToken: string,
  task: (idToken: string) => Promise<Result>,
): Promise<Result> {
  const app = initializeApp(
    { apiKey: addresses.firebaseApiKey },
    { name: crypto.createUuid(), automaticDataCollectionEnabled: false },
  );
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  if (addresses.authUrl) connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true });
  try {
    const { user } = await signInWithCustomToken(auth, customToken);
    return await task(await user.getIdToken());
  } finally {
    await signOut(auth);
    await deleteApp(app);
  }
}
