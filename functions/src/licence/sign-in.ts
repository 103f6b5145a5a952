import { APP_RETURN_URL, type SignInError } from '@parvis/contract/licence/constants';
import type { SignInRequest } from '@parvis/contract/licence/schema';
import * as logger from 'firebase-functions/logger';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import {
  buildAuthorizationUrl,
  buildLogoutUrl,
  discoverIdentityProvider,
  exchangeCode,
  fetchIdentity,
} from './identity-provider';
import { findPointsBalance } from './registry';
import { isReturnUrlAllowed } from './return-url';
import { consumeStep, saveStep, type SignInOutcome } from './sign-in-steps';

const SECRET_BYTE_COUNT = 32;

/** Where the browser goes next: to the provider's logout, or back to the app. */
type CallbackResult = { logoutUrl: string } | { returnLink: string };

function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

function buildErrorLink(returnUrl: string, error: SignInError): string {
  return `${returnUrl}?error=${error}`;
}

function convertToSignInError(error: unknown): SignInError {
  // An `HttpError` was logged where it was thrown.
  if (error instanceof HttpError) return error.status === 504 ? 'timeout' : 'failed';
  logger.error('Sign-in failed', error);
  return 'failed';
}

/** Returns the provider's address for the app to open. */
export async function startSignIn(context: ServerContext, request: SignInRequest): Promise<string> {
  if (!isReturnUrlAllowed(context.environment, request.returnUrl)) {
    const message = 'returnUrl is not in LICENCE_RETURN_URLS';
    throw new HttpError(400, 'invalid_request', message, { field: 'returnUrl' });
  }
  const provider = await discoverIdentityProvider(context.environment);
  const state = createSecret();
  const nonce = createSecret();
  await saveStep(context, 'authorization', state, { ...request, nonce });
  return buildAuthorizationUrl(provider, { state, nonce });
}

/** The registry is queried within this request, so that the identity is never stored. */
export async function handleCallback(
  context: ServerContext,
  parameters: URLSearchParams,
): Promise<CallbackResult> {
  const state = parameters.get('state') ?? '';
  const step = await consumeStep(context, 'authorization', state);
  if (!step) return { returnLink: buildErrorLink(APP_RETURN_URL, 'failed') };
  const { challenge, returnUrl, nonce, isExpired } = step;
  if (parameters.get('error') === 'access_denied') {
    return { returnLink: buildErrorLink(returnUrl, 'cancelled') };
  }

  try {
    const provider = await discoverIdentityProvider(context.environment);
    // The code of an expired sign-in is still exchanged: the logout needs its ID token.
    const tokens = await exchangeCode(provider, parameters, {
      expectedState: state,
      expectedNonce: nonce,
    });
    const outcome: SignInOutcome = isExpired
      ? { error: 'timeout' }
      : await fetchIdentity(provider, tokens)
          .then(async (identity) => ({ balance: await findPointsBalance(context, identity) }))
          .catch((error: unknown) => ({ error: convertToSignInError(error) }));
    const logoutState = createSecret();
    await saveStep(context, 'logout', logoutState, { challenge, returnUrl, outcome });
    return { logoutUrl: buildLogoutUrl(provider, tokens.idToken, logoutState) };
  } catch (error) {
    return { returnLink: buildErrorLink(returnUrl, convertToSignInError(error)) };
  }
}

/** Returns the link that reopens the app, with a single-use code or an error. */
export async function handleLogoutCallback(
  context: ServerContext,
  parameters: URLSearchParams,
): Promise<string> {
  const step = await consumeStep(context, 'logout', parameters.get('state') ?? '');
  if (!step) return buildErrorLink(APP_RETURN_URL, 'failed');
  const { challenge, returnUrl, outcome, isExpired } = step;
  if (isExpired) return buildErrorLink(returnUrl, 'timeout');
  if ('error' in outcome) return buildErrorLink(returnUrl, outcome.error);

  const returnCode = createSecret();
  await saveStep(context, 'return', returnCode, { challenge, balance: outcome.balance });
  return `${returnUrl}?code=${returnCode}`;
}
