import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomBytes, randomUUID } from 'node:crypto';
import { getEmulatorAddresses } from '../../../dev/addresses';
import { fetchDevSettings } from '../../../dev/backend/start-backend';
import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/ports';
import { startRegistryServer } from '../../../dev/stand-ins/licence/registry-server';
import { startHttpServer } from '../../../dev/stand-ins/stand-in';
import { computeSha256 } from '../../../functions/src/shared/hash';
import { createInstallationToken, startServer } from '../server';
import { createHttpBrowser } from './http-browser';

const { apiUrl, authUrl, firebaseApiKey } = getEmulatorAddresses();
const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/** The API on its own Firestore project and registry, with the backend's identity provider. */
export async function startLicenceServer(settings = {}) {
  const registry = await startRegistryServer(0);
  const server = await startServer({
    ...(await fetchDevSettings()),
    ...registry.settings,
    ...settings,
  });
  // The Auth emulator maps every API key to the default project, so Auth cannot be isolated.
  const firebaseApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  server.context.firebaseApp = firebaseApp;
  cleanups.push(registry.stop, () => deleteApp(firebaseApp));

  return {
    ...server,
    registry,
    // The provider has the emulated function registered as the redirect URI.
    browser: createHttpBrowser((url) => url.replace(apiUrl, server.url)),
    advanceClock(durationMs) {
      server.context.getNow = () => new Date(Date.now() + durationMs);
    },
  };
}

/** Starts an HTTP server for one test, and returns its address. */
export async function startStubServer(listener) {
  const { port, stop } = await startHttpServer(listener, 0, LOOPBACK_HOST);
  cleanups.push(stop);
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function createVerifier() {
  return randomBytes(32).toString('hex');
}

export function postSignIn(server, body = {}, installationToken = createInstallationToken()) {
  return server.http
    .post('/licence/signIn')
    .set('X-Installation-Token', installationToken)
    .send({ challenge: computeSha256(createVerifier()), returnUrl: APP_RETURN_URL, ...body });
}

export async function requestAuthorizationUrl(server, body = {}) {
  return (await postSignIn(server, body).expect(200)).body.authorizationUrl;
}

/** Runs the browser part, and returns the body of the token request that follows it. */
export async function obtainReturnCode(server, login = 'camille') {
  const verifier = createVerifier();
  const url = await requestAuthorizationUrl(server, { challenge: computeSha256(verifier) });
  const returnLink = await server.browser.signIn(url, login);
  return { returnCode: new URL(returnLink).searchParams.get('code'), verifier };
}

export async function obtainCustomToken(server, login?) {
  const tokenRequest = await obtainReturnCode(server, login);
  return (await server.http.post('/licence/token').send(tokenRequest).expect(200)).body.customToken;
}

export async function exchangeCustomToken(token) {
  const path = 'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken';
  const response = await fetch(`${authUrl}/${path}?key=${firebaseApiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

export async function obtainIdToken(server, login?) {
  return exchangeCustomToken(await obtainCustomToken(server, login));
}
