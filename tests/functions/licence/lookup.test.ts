import { HOUR_MS } from '@parvis/contract/time';
import * as logger from 'firebase-functions/logger';
import { TEST_NEPH_RECORDS } from '../../../dev/stand-ins/licence/test-records';
import { HOURLY_LIMITS } from '../../../functions/src/licence/routes';
import { startLicenceServer, startStubServer } from '../../support/licence/licence-server';
import { createInstallationToken } from '../../support/server';

jest.mock('firebase-functions/logger');

const NEPH = '260138200417';
const LIMITS = HOURLY_LIMITS.licenceLookup;

beforeEach(() => jest.clearAllMocks());

function postLookup(server, nephNumber = NEPH, installationToken = createInstallationToken()) {
  return server.http
    .post('/licence/lookup')
    .set('X-Installation-Token', installationToken)
    .send({ nephNumber });
}

async function startServerWithReply(status, reply) {
  const registryUrl = await startStubServer((_request, response) =>
    response.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply)),
  );
  return startLicenceServer({ LICENCE_REGISTRY_URL: registryUrl });
}

async function exhaustInstallationLimit(server) {
  const token = createInstallationToken();
  for (let count = 0; count < LIMITS.installation; count += 1) {
    await postLookup(server, '000000000000', token).expect(404);
  }
  return token;
}

it.each(Object.entries(TEST_NEPH_RECORDS))('returns the status of %s', async (neph, record) => {
  const { body } = await postLookup(await startLicenceServer(), neph).expect(200);
  expect(body).toEqual({ ...record, checkedAt: expect.any(String) });
});

it('ignores the separators in a NEPH', async () => {
  await postLookup(await startLicenceServer(), ' 2601-3820.04 17').expect(200);
});

it.each(['26013820041', '2601382004177', '26013820041/', '', 260138200417, null])(
  'rejects the NEPH %p',
  async (neph) => {
    const { body } = await postLookup(await startLicenceServer(), neph).expect(400);
    expect(body.error.field).toBe('nephNumber');
  },
);

it('requires an installation token', async () => {
  await postLookup(await startLicenceServer(), NEPH, '').expect(401);
});

it('has no route that takes the NEPH in the URL', async () => {
  const server = await startLicenceServer();
  await server.http.get(`/licence/lookup?nephNumber=${NEPH}`).expect(404);
});

it('reports an unknown NEPH as no_record', async () => {
  const { body } = await postLookup(await startLicenceServer(), '000000000000').expect(404);
  expect(body.error.code).toBe('no_record');
});

it('omits a name that the registry returns', async () => {
  const server = await startServerWithReply(200, { ...TEST_NEPH_RECORDS[NEPH], name: 'Martin' });
  expect((await postLookup(server).expect(200)).text).not.toContain('Martin');
});

it.each([
  ['an unknown status value', 200, { examResult: 'won', productionStatus: null }],
  ['a missing field', 200, { examResult: 'passed' }],
  ['HTML', 200, '<html>'],
  ['an oversized body', 200, { ...TEST_NEPH_RECORDS[NEPH], padding: 'x'.repeat(20_000) }],
  ['a 404 without not_found', 404, {}],
  ['a 500 with a valid body', 500, TEST_NEPH_RECORDS[NEPH]],
])('answers 502 if the registry returns %s', async (_name, status, reply) => {
  await postLookup(await startServerWithReply(status, reply)).expect(502);
});

it('answers 504 if the registry times out', async () => {
  const server = await startLicenceServer({ LICENCE_REGISTRY_TIMEOUT_MS: '100' });
  server.registry.mode = 'slow';
  await postLookup(server).expect(504);
});

it('logs a registry failure without the NEPH', async () => {
  await postLookup(await startServerWithReply(200, `No ${NEPH}`)).expect(502);
  expect(logger.error.mock.calls).toEqual([
    ['Licence registry request failed', { path: 'status', status: 200, name: 'SyntaxError' }],
  ]);
});

it('names LICENCE_REGISTRY_URL if it is not set', async () => {
  await postLookup(await startLicenceServer({ LICENCE_REGISTRY_URL: undefined })).expect(500);
  expect(logger.error.mock.calls[0][1].message).toContain('LICENCE_REGISTRY_URL is not set');
});

it('limits the look-ups of an installation, misses included', async () => {
  const server = await startLicenceServer();
  const token = await exhaustInstallationLimit(server);
  await postLookup(server, NEPH, token).expect(429).expect('Retry-After', /^\d+$/);
});

it('accepts look-ups again after an hour', async () => {
  const server = await startLicenceServer();
  const token = await exhaustInstallationLimit(server);
  server.advanceClock(HOUR_MS);
  await postLookup(server, NEPH, token).expect(200);
});

it('limits a network that changes its installation token', async () => {
  const server = await startLicenceServer();
  for (let count = 0; count < LIMITS.network; count += 1) await postLookup(server).expect(200);
  await postLookup(server).expect(429);
});
