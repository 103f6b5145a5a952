import type { Express } from 'express';
import { onRequest } from 'firebase-functions/https';
import { createApp } from './app';
import { createServerContext } from './context';
import { MAIL_SECRETS } from './shared/mailer';
import { REGION } from './shared/settings';

export * from './alerts/triggers';
export * from './licence/triggers';
export * from './news/triggers';
export * from './reports/triggers';

let app: Express | undefined;

export const api = onRequest(
  {
    region: REGION,
    memory: '1GiB',
    concurrency: 20,
    // The API uses no cookie, so a cross-origin request carries no ambient credentials.
    cors: true,
    secrets: [...MAIL_SECRETS, 'HASH_SECRET', 'OIDC_CLIENT_SECRET', 'LICENCE_REGISTRY_TOKEN'],
  },
  (request, response) => {
    app ??= createApp(createServerContext());
    app(request, response);
  },
);
