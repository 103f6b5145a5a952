import { getAuth } from 'firebase-admin/auth';
import { deleteAbandonedUsers, UID_PREFIX } from '../../../functions/src/licence/points-access';
import {
  deleteExpiredSteps,
  SIGN_IN_COLLECTION,
  STEP_LIFETIMES_MS,
} from '../../../functions/src/licence/sign-in-steps';
import { readClaims, replaceClaims } from '../../support/licence/jwt';
import {
  createVerifier,
  exchangeCustomToken,
  obtainCustomToken,
  obtainIdToken,
  obtainReturnCode,
  requestAuthorizationUrl,
  startLicenceServer,
} from '../../support/licence/licence-server';
import { startServer } from '../../support/server';

function postToken(server, body) {
  return server.http.post('/licence/token').send(body);
}

function postPoints(server, idToken) {
  return server.http.post('/licence/points').set('Authorization', `Bearer ${idToken}`);
}

async function listStoredSteps({ context }) {
  const { docs } = await context.firestore.collection(SIGN_IN_COLLECTION).get();
  return docs.map((document) => document.get('data'));
}

describe('return code', () => {
  it('is rejected when the return link is replayed', async () => {
    const server = await startLicenceServer();
    const tokenRequest = await obtainReturnCode(server);
    await postToken(server, tokenRequest).expect(200);
    await postToken(server, tokenRequest).expect(400);
  });

  it('works for only one of two concurrent requests', async () => {
    const server = await startLicenceServer();
    const tokenRequest = await obtainReturnCode(server);
    const responses = await Promise.all([1, 2].map(() => postToken(server, tokenRequest)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('is rejected with a wrong verifier', async () => {
    const server = await startLicenceServer();
    const { returnCode } = await obtainReturnCode(server);
    const { body } = await postToken(server, { returnCode, verifier: createVerifier() });
    expect(body.error.code).toBe('invalid_grant');
  });

  it('is consumed by a wrong verifier', async () => {
    const server = await startLicenceServer();
    const tokenRequest = await obtainReturnCode(server);
    await postToken(server, { ...tokenRequest, verifier: createVerifier() });
    await postToken(server, tokenRequest).expect(400);
  });

  it('expires', async () => {
    const server = await startLicenceServer();
    const tokenRequest = await obtainReturnCode(server);
    server.advanceClock(STEP_LIFETIMES_MS.return);
    expect((await postToken(server, tokenRequest)).body.error.code).toBe('sign_in_expired');
  });
});

describe('points call', () => {
  it.each([
    ['camille', 12],
    ['karim', 6],
    ['louis', 0],
  ])('returns the balance of %s', async (login, points) => {
    const server = await startLicenceServer();
    const { body } = await postPoints(server, await obtainIdToken(server, login)).expect(200);
    expect(body).toEqual({ points, checkedAt: expect.any(String) });
  });

  it('reports a person without a licence as no_record', async () => {
    const server = await startLicenceServer();
    const { body } = await postPoints(server, await obtainIdToken(server, 'ines')).expect(404);
    expect(body.error.code).toBe('no_record');
  });

  it('rejects a missing Bearer token', async () => {
    const server = await startLicenceServer();
    await server.http.post('/licence/points').expect(401);
  });

  it('rejects a malformed Bearer token', async () => {
    await postPoints(await startLicenceServer(), 'not-a-jwt').expect(401);
  });

  it('rejects an expired Bearer token', async () => {
    const server = await startLicenceServer();
    const idToken = await obtainIdToken(server);
    const exp = readClaims(idToken).iat - 1;
    await postPoints(server, replaceClaims(idToken, { exp })).expect(401);
  });

  it('rejects a Bearer token with a wrong audience', async () => {
    const server = await startLicenceServer();
    const idToken = await obtainIdToken(server);
    await postPoints(server, replaceClaims(idToken, { aud: 'demo-other' })).expect(401);
  });

  it('rejects a Bearer token that was already used', async () => {
    const server = await startLicenceServer();
    const idToken = await obtainIdToken(server);
    await postPoints(server, idToken).expect(200);
    await postPoints(server, idToken).expect(401);
  });

  it('rejects a second sign-in with the same custom token', async () => {
    const server = await startLicenceServer();
    const customToken = await obtainCustomToken(server);
    await postPoints(server, await exchangeCustomToken(customToken)).expect(200);
    await postPoints(server, await exchangeCustomToken(customToken)).expect(401);
  });

  it('rejects a sign-in that has expired', async () => {
    const server = await startLicenceServer();
    const idToken = await obtainIdToken(server);
    server.advanceClock(STEP_LIFETIMES_MS.points);
    expect((await postPoints(server, idToken)).body.error.code).toBe('sign_in_expired');
  });
});

describe('retention', () => {
  it('gives the same person a new uid at each sign-in', async () => {
    const server = await startLicenceServer();
    const firstUid = readClaims(await obtainCustomToken(server)).uid;
    expect(readClaims(await obtainCustomToken(server)).uid).not.toBe(firstUid);
  });

  it('puts no identity claim in the ID token', async () => {
    const claims = readClaims(await obtainIdToken(await startLicenceServer()));
    expect(JSON.stringify(claims)).not.toMatch(/camille|martin|1988-04-12|female/i);
  });

  it('stores only the balance and the challenge after the callback', async () => {
    const server = await startLicenceServer();
    await obtainReturnCode(server);
    expect(await listStoredSteps(server)).toEqual([
      { challenge: expect.any(String), balance: { points: 12, checkedAt: expect.any(String) } },
    ]);
  });

  it('stores nothing after the points call', async () => {
    const server = await startLicenceServer();
    await postPoints(server, await obtainIdToken(server));
    expect(await listStoredSteps(server)).toEqual([]);
  });

  it('deletes the Auth user in the points call', async () => {
    const server = await startLicenceServer();
    const idToken = await obtainIdToken(server);
    await postPoints(server, idToken);
    const lookup = getAuth(server.context.firebaseApp).getUser(readClaims(idToken).sub);
    await expect(lookup).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

describe('purge', () => {
  /** Returns the uids that remain of one user, `ageMs` after its creation. */
  async function purgeUser(uid, ageMs) {
    const { context } = await startServer();
    const auth = getAuth(context.firebaseApp);
    const { metadata } = await auth.createUser({ uid });
    context.getNow = () => new Date(Date.parse(metadata.creationTime) + ageMs);
    await deleteAbandonedUsers(context);
    return (await auth.listUsers()).users.map((user) => user.uid);
  }

  it('deletes an Auth user that never made the points call', async () => {
    expect(await purgeUser(`${UID_PREFIX}1`, STEP_LIFETIMES_MS.points + 1)).toEqual([]);
  });

  it('retains an Auth user whose sign-in is in progress', async () => {
    expect(await purgeUser(`${UID_PREFIX}1`, 1000)).toEqual([`${UID_PREFIX}1`]);
  });

  it('retains an Auth user that the sign-in did not create', async () => {
    expect(await purgeUser('operator', STEP_LIFETIMES_MS.points + 1)).toEqual(['operator']);
  });

  it('deletes only the expired steps', async () => {
    const server = await startLicenceServer();
    await obtainReturnCode(server);
    await requestAuthorizationUrl(server);
    server.advanceClock(STEP_LIFETIMES_MS.return);
    await deleteExpiredSteps(server.context);
    expect(await listStoredSteps(server)).toEqual([
      expect.objectContaining({ nonce: expect.any(String) }),
    ]);
  });
});
