import {
  lookupRequestSchema,
  signInRequestSchema,
  tokenRequestSchema,
} from '@parvis/contract/licence/schema';
import { Router, type Request } from 'express';
import type { ServerContext } from '../context';
import { requireClient } from '../http/client-identity';
import { HttpError, parseInput } from '../http/errors';
import { parseJsonBody } from '../http/json-body';
import { consumeRateLimits, createHourlyLimit } from '../shared/rate-limit';
import { claimPointsBalance, issueCustomToken } from './points-access';
import { findLicenceStatus } from './registry';
import { sendReturnPage } from './return-page';
import { handleCallback, handleLogoutCallback, startSignIn } from './sign-in';

/** A network's limit is higher because a mobile carrier shares one address between phones. */
export const HOURLY_LIMITS = {
  licenceLookup: { installation: 10, network: 120 },
  licenceSignIn: { installation: 10, network: 120 },
};

async function enforceHourlyLimits(
  context: ServerContext,
  request: Request,
  action: keyof typeof HOURLY_LIMITS,
): Promise<void> {
  const { ownerId, network } = requireClient(request);
  const maxCounts = HOURLY_LIMITS[action];
  const limits = [
    createHourlyLimit(`${action}-installation`, ownerId, maxCounts.installation),
    createHourlyLimit(`${action}-network`, network, maxCounts.network),
  ];
  await context.firestore.runTransaction((transaction) =>
    consumeRateLimits(context, transaction, limits),
  );
}

function getSearchParameters(request: Request): URLSearchParams {
  return new URLSearchParams(/\?.*/.exec(request.url)?.[0]);
}

export function createLicenceRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/licence/lookup', parseJsonBody(), async (request, response) => {
    const { nephNumber } = parseInput(lookupRequestSchema, request.body);
    await enforceHourlyLimits(context, request, 'licenceLookup');
    const status = await findLicenceStatus(context, nephNumber);
    if (!status) throw new HttpError(404, 'no_record', 'No record matches nephNumber');
    response.json(status);
  });

  router.post('/licence/signIn', parseJsonBody(), async (request, response) => {
    const signInRequest = parseInput(signInRequestSchema, request.body);
    await enforceHourlyLimits(context, request, 'licenceSignIn');
    response.json({ authorizationUrl: await startSignIn(context, signInRequest) });
  });

  router.get('/licence/callback', async (request, response) => {
    const result = await handleCallback(context, getSearchParameters(request));
    if ('logoutUrl' in result) response.redirect(303, result.logoutUrl);
    else sendReturnPage(request, response, result.returnLink);
  });

  router.get('/licence/logoutCallback', async (request, response) => {
    const returnLink = await handleLogoutCallback(context, getSearchParameters(request));
    sendReturnPage(request, response, returnLink);
  });

  router.post('/licence/token', parseJsonBody(), async (request, response) => {
    const tokenRequest = parseInput(tokenRequestSchema, request.body);
    response.json({ customToken: await issueCustomToken(context, tokenRequest) });
  });

  router.post('/licence/points', async (request, response) => {
    response.json(await claimPointsBalance(context, request.get('Authorization')));
  });

  return router;
}
