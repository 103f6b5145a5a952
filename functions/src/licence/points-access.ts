import type { PointsBalance, TokenRequest } from '@parvis/contract/licence/schema';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { computeSha256 } from '../shared/hash';
import { consumeStep, saveStep, STEP_LIFETIMES_MS } from './sign-in-steps';

/** Marks the Auth users that `deleteAbandonedUsers` may delete. */
export const UID_PREFIX = 'licence-';

/** The `verifyIdToken` errors that the token causes. Any other is a server fault. */
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

function createTokenError(): HttpError {
  return new HttpError(401, 'invalid_token', 'Authorization must hold a valid Bearer ID token');
}

/** A wrong `verifier` also consumes `returnCode`. */
export async function issueCustomToken(
  context: ServerContext,
  { returnCode, verifier }: TokenRequest,
): Promise<string> {
  const step = await consumeStep(context, 'return', returnCode);
  if (!step || step.challenge !== computeSha256(verifier)) {
    throw new HttpError(400, 'invalid_grant', 'returnCode is unknown, or verifier does not match');
  }
  if (step.isExpired) throw new HttpError(400, 'sign_in_expired', 'returnCode has expired');

  const uid = `${UID_PREFIX}${randomUUID()}`;
  await saveStep(context, 'points', uid, { balance: step.balance });
  return getAuth(context.firebaseApp).createCustomToken(uid);
}

async function verifyBearerToken(context: ServerContext, authorization = ''): Promise<string> {
  const idToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!idToken) throw createTokenError();
  try {
    const { uid } = await getAuth(context.firebaseApp).verifyIdToken(idToken, true);
    return uid;
  } catch (error) {
    throw INVALID_TOKEN_CODES.includes((error as { code: string }).code)
      ? createTokenError()
      : error;
  }
}

/** Returns the balance once, and deletes the Auth user. `authorization` is the request's header. */
export async function claimPointsBalance(
  context: ServerContext,
  authorization: string | undefined,
): Promise<PointsBalance> {
  const uid = await verifyBearerToken(context, authorization);
  const step = await consumeStep(context, 'points', uid);
  if (!step) throw createTokenError();
  await getAuth(context.firebaseApp).deleteUser(uid);

  if (step.isExpired) throw new HttpError(401, 'sign_in_expired', 'The sign-in has expired');
  if (!step.balance) throw new HttpError(404, 'no_record', 'No licence matches this identity');
  return step.balance;
}

/** Deletes the Auth users of apps that signed in and never made the points call. */
export async function deleteAbandonedUsers(context: ServerContext): Promise<void> {
  const auth = getAuth(context.firebaseApp);
  const cutoffTime = context.getNow().getTime() - STEP_LIFETIMES_MS.points;
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    const uids = page.users
      .filter(({ uid }) => uid.startsWith(UID_PREFIX))
      .filter(({ metadata }) => Date.parse(metadata.creationTime) < cutoffTime)
      .map(({ uid }) => uid);
    if (uids.length > 0) await auth.deleteUsers(uids);
    pageToken = page.pageToken;
  } while (pageToken);
}
