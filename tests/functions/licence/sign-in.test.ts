import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import * as logger from 'firebase-functions/logger';
import { inspect } from 'node:util';
import { HOURLY_LIMITS } from '../../../functions/src/licence/routes';
import { STEP_LIFETIMES_MS } from '../../../functions/src/licence/sign-in-steps';
import { replaceClaims } from '../../support/licence/jwt';
import {
  postSignIn,
  requestAuthorizationUrl,
  startLicenceServer,
  startStubServer,
} from '../../support/licence/licence-server';
import { createInstallationToken } from '../../support/server';

jest.mock('firebase-functions/logger');

const FAILURE_LINK = `${APP_RETURN_URL}?error=failed`;
const TIMEOUT_LINK = `${APP_RETURN_URL}?error=timeout`;
const CALLBACK_PATTERN = /licence\/callback\?/;
const LOGOUT_CALLBACK_PATTERN = /licence\/logoutCallback\?/;
const OTHER_VALUE = 'f'.repeat(64);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

/** A null `value` removes the parameter. */
function replaceParameter(url, name, value) {
  const parsedUrl = new URL(url);
  if (value === null) parsedUrl.searchParams.delete(name);
  else parsedUrl.searchParams.set(name, value);
  return parsedUrl.href;
}

async function signIn(server, login = 'camille', stopPattern?) {
  return server.browser.signIn(await requestAuthorizationUrl(server), login, stopPattern);
}

/** Changes the provider's response on `path` before the server reads it. */
function alterProviderResponse(path, alterBody, contentType = 'application/jwt') {
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(url).endsWith(path)) return response;
    const headers = { 'Content-Type': contentType };
    return new Response(alterBody(await response.text()), { headers });
  });
}

/** Whether the provider shows its login page even though the request does not force it. */
async function isLoginRequired(server) {
  const url = replaceParameter(await requestAuthorizationUrl(server), 'prompt', null);
  const nextUrl = await server.browser.signIn(url, null, /interaction|licence\/callback\?/);
  return nextUrl.includes('interaction');
}

describe('start', () => {
  it('sends only parameters that FranceConnect lists', async () => {
    const { searchParams } = new URL(await requestAuthorizationUrl(await startLicenceServer()));
    expect(Object.fromEntries(searchParams)).toEqual({
      response_type: 'code',
      client_id: 'parvis-development',
      redirect_uri: expect.stringMatching(/\/licence\/callback$/),
      scope: 'openid given_name family_name birthdate gender birthplace birthcountry',
      acr_values: 'eidas1',
      prompt: 'login consent',
      state: expect.stringMatching(/^[0-9a-f]{64}$/),
      nonce: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it.each([
    'other://sign-in-return',
    `${APP_RETURN_URL}.other`,
    `${APP_RETURN_URL}?next=other`,
    'http://127.0.0.1:8081/other.html',
    'not a URL',
  ])('rejects the return URL %s', async (returnUrl) => {
    const { body } = await postSignIn(await startLicenceServer(), { returnUrl }).expect(400);
    expect(body.error.field).toBe('returnUrl');
  });

  it('accepts a listed loopback return URL on any port', async () => {
    const server = await startLicenceServer({ LICENCE_RETURN_URLS: 'http://127.0.0.1/return' });
    await postSignIn(server, { returnUrl: 'http://127.0.0.1:8123/return' }).expect(200);
  });

  it('accepts no loopback return URL by default', async () => {
    const server = await startLicenceServer({ LICENCE_RETURN_URLS: undefined });
    await postSignIn(server, { returnUrl: 'http://127.0.0.1/sign-in-return.html' }).expect(400);
  });

  it('answers 502 if discovery fails', async () => {
    const issuer = await startStubServer((_request, response) => response.writeHead(503).end());
    await postSignIn(await startLicenceServer({ OIDC_ISSUER: issuer })).expect(502);
  });

  it('answers 504 if discovery times out', async () => {
    const issuer = await startStubServer(() => undefined);
    const server = await startLicenceServer({ OIDC_ISSUER: issuer, OIDC_TIMEOUT_SECONDS: '1' });
    await postSignIn(server).expect(504);
  });

  it('limits the sign-ins of an installation', async () => {
    const server = await startLicenceServer();
    const token = createInstallationToken();
    for (let count = 0; count < HOURLY_LIMITS.licenceSignIn.installation; count += 1) {
      await postSignIn(server, {}, token).expect(200);
    }
    await postSignIn(server, {}, token).expect(429);
  });
});

describe('callback', () => {
  it('returns to the app with a code and no token', async () => {
    const returnLink = await signIn(await startLicenceServer());
    expect(returnLink).toMatch(/^parvis:\/\/sign-in-return\?code=[0-9a-f]{64}$/);
  });

  it('reports a refusal as cancelled', async () => {
    const returnLink = await signIn(await startLicenceServer(), null);
    expect(returnLink).toBe(`${APP_RETURN_URL}?error=cancelled`);
  });

  it('rejects a wrong state', async () => {
    const server = await startLicenceServer();
    const url = replaceParameter(await requestAuthorizationUrl(server), 'state', OTHER_VALUE);
    expect(await server.browser.signIn(url, 'camille')).toBe(FAILURE_LINK);
  });

  it('rejects a wrong nonce', async () => {
    const server = await startLicenceServer();
    const url = replaceParameter(await requestAuthorizationUrl(server), 'nonce', OTHER_VALUE);
    expect(await server.browser.signIn(url, 'camille')).toBe(FAILURE_LINK);
  });

  it.each([
    ['callback', CALLBACK_PATTERN],
    ['logout callback', LOGOUT_CALLBACK_PATTERN],
  ])('rejects a replayed %s', async (_name, pattern) => {
    const server = await startLicenceServer();
    const url = await signIn(server, 'camille', pattern);
    await server.browser.signIn(url, 'camille');
    expect(await server.browser.signIn(url, 'camille')).toBe(FAILURE_LINK);
  });

  it.each([
    ['authorization', CALLBACK_PATTERN],
    ['logout', LOGOUT_CALLBACK_PATTERN],
  ])('reports an expired %s step as a timeout', async (stepName, pattern) => {
    const server = await startLicenceServer();
    const url = await signIn(server, 'camille', pattern);
    server.advanceClock(STEP_LIFETIMES_MS[stepName]);
    expect(await server.browser.signIn(url, 'camille')).toBe(TIMEOUT_LINK);
  });

  it('rejects userinfo whose signature does not match', async () => {
    alterProviderResponse('/userinfo', (jwt) => replaceClaims(jwt, { family_name: 'Benali' }));
    expect(await signIn(await startLicenceServer())).toBe(FAILURE_LINK);
  });

  it('rejects userinfo that is not signed', async () => {
    const decodePayload = (jwt) => Buffer.from(jwt.split('.')[1], 'base64url');
    alterProviderResponse('/userinfo', decodePayload, 'application/json');
    expect(await signIn(await startLicenceServer())).toBe(FAILURE_LINK);
  });

  it('logs a rejected userinfo without its claims', async () => {
    alterProviderResponse('/userinfo', (jwt) => replaceClaims(jwt, { sub: 'other' }));
    await signIn(await startLicenceServer());
    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(inspect(logger.error.mock.calls, { depth: null })).not.toMatch(/Martin|eyJ/);
  });

  it.each([
    ['fail', FAILURE_LINK],
    ['slow', TIMEOUT_LINK],
  ])('reports a registry in the %s mode', async (mode, expectedLink) => {
    const server = await startLicenceServer({ LICENCE_REGISTRY_TIMEOUT_MS: '1000' });
    server.registry.mode = mode;
    expect(await signIn(server)).toBe(expectedLink);
  });

  it('shows the return link as a button', async () => {
    const server = await startLicenceServer();
    const { text } = await server.http.get('/licence/callback').set('Accept-Language', 'fr-FR');
    expect(text).toContain(`<a href="${FAILURE_LINK}">Revenir dans Parvis</a>`);
  });
});

describe('provider session', () => {
  it('is open until the logout', async () => {
    const server = await startLicenceServer();
    await signIn(server, 'camille', CALLBACK_PATTERN);
    expect(await isLoginRequired(server)).toBe(false);
  });

  it('is ended after a sign-in', async () => {
    const server = await startLicenceServer();
    await signIn(server);
    expect(await isLoginRequired(server)).toBe(true);
  });

  it('is ended even if the registry fails', async () => {
    const server = await startLicenceServer();
    server.registry.mode = 'fail';
    await signIn(server);
    expect(await isLoginRequired(server)).toBe(true);
  });

  it('is not reused after an abandoned sign-in', async () => {
    const server = await startLicenceServer();
    await signIn(server, 'camille', CALLBACK_PATTERN);
    expect(await signIn(server, null)).toBe(`${APP_RETURN_URL}?error=cancelled`);
  });
});

describe('provider stand-in', () => {
  it.each([
    ['code_challenge', OTHER_VALUE],
    ['state', 'short'],
    ['nonce', 'short'],
    ['acr_values', null],
    ['redirect_uri', APP_RETURN_URL],
  ])('rejects %s=%s, as FranceConnect does', async (name, value) => {
    const url = await requestAuthorizationUrl(await startLicenceServer());
    const response = await fetch(replaceParameter(url, name, value), { redirect: 'manual' });
    expect(response.status).toBe(400);
  });
});
