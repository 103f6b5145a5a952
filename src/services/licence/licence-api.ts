import {
  licenceStatusSchema,
  pointsBalanceSchema,
  signInResponseSchema,
  tokenResponseSchema,
  type PointsBalance,
} from '@parvis/contract/licence/schema';
import { parseReturnLink } from '../../domain/licence/return-link';
import type { LicenceLookup } from '../../storage/licence/licence-records';
import { encodeHex } from '../../utils/bytes';
import type { Session } from '../session';
import { BrowserSessionError } from './licence-problem';

const VERIFIER_BYTE_COUNT = 32;

export async function fetchLicenceLookup(
  { api }: Session,
  nephNumber: string,
): Promise<LicenceLookup> {
  const status = await api.requestJson(
    { method: 'POST', path: 'licence/lookup', body: { nephNumber }, identifiesInstallation: true },
    licenceStatusSchema,
  );
  return { ...status, nephNumber };
}

/** Runs the browser session, and exchanges its return code for a Firebase custom token. */
async function obtainCustomToken({ api, services }: Session): Promise<string> {
  const { crypto, identityBrowser } = services;
  // Another app can intercept the return link, but its code is useless without this verifier.
  const verifier = encodeHex(crypto.createRandomBytes(VERIFIER_BYTE_COUNT));
  const challenge = await crypto.computeSha256(new TextEncoder().encode(verifier));
  const { authorizationUrl } = await api.requestJson(
    {
      method: 'POST',
      path: 'licence/signIn',
      body: { challenge, returnUrl: identityBrowser.returnUrl },
      identifiesInstallation: true,
    },
    signInResponseSchema,
  );

  const result = parseReturnLink(await identityBrowser.openSession(authorizationUrl));
  if ('error' in result) throw new BrowserSessionError(result.error);

  const { customToken } = await api.requestJson(
    { method: 'POST', path: 'licence/token', body: { returnCode: result.returnCode, verifier } },
    tokenResponseSchema,
  );
  return customToken;
}

export async function fetchPointsBalance(session: Session): Promise<PointsBalance> {
  const customToken = await obtainCustomToken(session);
  const { runSignedIn } = await import('./firebase-session');
  return runSignedIn(session.services, customToken, (idToken) =>
    session.api.requestJson(
      { method: 'POST', path: 'licence/points', headers: { Authorization: `Bearer ${idToken}` } },
      pointsBalanceSchema,
    ),
  );
}
