import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../ports';

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** A value for every secret that the functions declare: a missing one calls Secret Manager. */
export const DEV_SECRETS = {
  HASH_SECRET: 'development-hash-secret-0123456789',
  SMTP_USER: 'parvis',
  SMTP_PASSWORD: 'development-smtp-password',
  PUSH_GATEWAY_TOKEN: 'development-push-gateway-token',
  OIDC_CLIENT_SECRET: 'development-oidc-client-secret-0123456789',
  LICENCE_REGISTRY_TOKEN: 'development-licence-registry-token',
};
