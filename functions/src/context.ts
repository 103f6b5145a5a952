import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Environment } from './shared/settings';

/** What routes, triggers and operator commands depend on. */
export interface ServerContext {
  firebaseApp: App;
  firestore: Firestore;
  environment: Environment;
  getNow(): Date;
}

export function createServerContext(
  firebaseApp: App = getApps()[0] ?? initializeApp(),
  environment: Environment = process.env,
): ServerContext {
  return {
    firebaseApp,
    firestore: getFirestore(firebaseApp),
    environment,
    getNow: () => new Date(),
  };
}
