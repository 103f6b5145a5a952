import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import express from 'express';
import type Provider from 'oidc-provider';
import { DEV_SECRETS } from '../../backend/environment';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../../ports';
import { createProvider } from '../licence/create-provider';
import { createLoginRouter } from '../licence/login-router';
import { PREVIEW_RETURN_PATH } from '../licence/preview-return-path';
import {
  authorizationQuerySchema,
  logoutQuerySchema,
  requireQuery,
} from '../licence/provider-rules';
import { simulateMode } from '../licence/simulate-mode';
import { getFullName, TEST_LOGINS } from '../licence/test-records';
import { startHttpServer, type Hosts, type StandIn } from '../stand-in';

const BASE_PATH = '/api/v2';
const CLIENT_ID = 'parvis-development';
const PREVIEW_RETURN_URLS = [LOOPBACK_HOST, 'localhost'].map(
  (host) => `http://${host}${PREVIEW_RETURN_PATH}`,
);

function getProviderUrl(host: string): string {
  return `http://${host}:${PORTS.identity}${BASE_PATH}`;
}

/** The functions reach the issuer on loopback, while a phone's browser needs `publicHost`. */
function advertiseBrowserEndpoints(provider: Provider, publicHost: string): void {
  provider.use(async (context, next) => {
    await next();
    if (context.oidc?.route !== 'discovery') return;
    context.body.authorization_endpoint = `${getProviderUrl(publicHost)}/authorize`;
    context.body.end_session_endpoint = `${getProviderUrl(publicHost)}/session/end`;
  });
}

function renderPanel(): string {
  const rows = TEST_LOGINS.map(
    (testLogin) => `<tr><td>${getFullName(testLogin)}<td>${testLogin.points ?? 'no licence'}`,
  );
  return `<table><tr><th>Test login<th>Points${rows.join('')}</table>
    <p>Pick one on the sign-in page. The modes apply to the code exchange.</p>`;
}

export async function startStandIn({ bindHost, publicHost }: Hosts): Promise<StandIn> {
  const routeUrl = `${getFunctionsUrl(publicHost)}/api/licence`;
  const settings = {
    OIDC_ISSUER: getProviderUrl(LOOPBACK_HOST),
    OIDC_CLIENT_ID: CLIENT_ID,
    OIDC_REDIRECT_URI: `${routeUrl}/callback`,
    OIDC_POST_LOGOUT_REDIRECT_URI: `${routeUrl}/logoutCallback`,
    LICENCE_RETURN_URLS: [APP_RETURN_URL, ...PREVIEW_RETURN_URLS].join(),
  };
  const provider = createProvider(settings.OIDC_ISSUER, {
    client_id: CLIENT_ID,
    client_secret: DEV_SECRETS.OIDC_CLIENT_SECRET,
    redirect_uris: [settings.OIDC_REDIRECT_URI],
    post_logout_redirect_uris: [settings.OIDC_POST_LOGOUT_REDIRECT_URI],
  });
  advertiseBrowserEndpoints(provider, publicHost);

  const app = express()
    .get(`${BASE_PATH}/authorize`, requireQuery(authorizationQuerySchema))
    .get(`${BASE_PATH}/session/end`, requireQuery(logoutQuerySchema))
    .post(
      `${BASE_PATH}/token`,
      simulateMode(() => standIn.mode),
    )
    .use(createLoginRouter(provider))
    .use(BASE_PATH, provider.callback());
  const { stop } = await startHttpServer(app, PORTS.identity, bindHost);

  const standIn: StandIn = {
    title: 'Identity provider',
    mode: 'succeed',
    settings,
    renderPanel,
    stop,
  };
  return standIn;
}
