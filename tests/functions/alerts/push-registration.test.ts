import { MAX_OWNER_WRITE_COUNT } from '../../../functions/src/alerts/push/registrations';
import { listRegisteredTokens, putRegistration } from '../../support/alerts/server';
import { createInstallationToken, startServer } from '../../support/server';

const owner = createInstallationToken();
let server;

function deleteRegistration(installationToken) {
  return server.http.delete('/pushRegistration').set('X-Installation-Token', installationToken);
}

beforeEach(async () => {
  server = await startServer();
});

it.each(['put', 'delete'])('refuses a %s without an installation token', async (method) => {
  await server.http[method]('/pushRegistration').send({}).expect(401);
});

it.each([
  ['token', { token: '' }],
  ['token', { token: 'a'.repeat(1025) }],
  ['platform', { platform: 'web' }],
  ['categories', { categories: [] }],
  ['categories.0', { categories: ['sport'] }],
  ['departmentCode', { departmentCode: 'Isère' }],
])('names the invalid field %s (case %#)', async (field, overrides) => {
  const { body } = await putRegistration(server, overrides).expect(400);

  expect(body.error.field).toBe(field);
});

it('refuses an inactive department', async () => {
  await putRegistration(server, { departmentCode: '73' }).expect(404);
});

it('replaces the owner’s earlier token', async () => {
  await putRegistration(server, { token: 'first-token' }, owner).expect(200);

  await putRegistration(server, { token: 'second-token' }, owner).expect(200);

  expect(await listRegisteredTokens(server)).toEqual(['second-token']);
});

it('extends the expiry on renewal', async () => {
  await putRegistration(server, {}, owner).expect(200);
  server.context.getNow = () => new Date('2030-01-01T00:00:00Z');

  const { body } = await putRegistration(server, {}, owner).expect(200);

  expect(body.expiresAt).toBe('2030-09-28T00:00:00.000Z');
});

it('deletes the owner’s registration', async () => {
  await putRegistration(server, {}, owner).expect(200);

  await deleteRegistration(owner).expect(200);

  expect(await listRegisteredTokens(server)).toEqual([]);
});

it('lets no other installation change or delete a registration, even with its token', async () => {
  const registrations = server.context.firestore.collection('pushRegistrations');
  await putRegistration(server, {}, owner).expect(200);
  const [original] = (await registrations.get()).docs;
  const otherOwner = createInstallationToken();

  await putRegistration(
    server,
    { categories: ['road'], ownerId: original.get('ownerId') },
    otherOwner,
  ).expect(200);
  await deleteRegistration(otherOwner).expect(200);

  const { docs } = await registrations.get();
  expect(docs.map((snapshot) => snapshot.data())).toEqual([original.data()]);
});

it.each([
  [undefined, false],
  ['http://127.0.0.1:1/send', true],
])('with the gateway %s, reports isDeliveryAvailable %s', async (url, isDeliveryAvailable) => {
  server.context.environment.PUSH_GATEWAY_URL = url;

  expect((await putRegistration(server)).body).toMatchObject({ isDeliveryAvailable });
});

it('limits the writes of one installation', async () => {
  for (let index = 0; index < MAX_OWNER_WRITE_COUNT; index += 1) {
    await putRegistration(server, {}, owner).expect(200);
  }

  await putRegistration(server, {}, owner).expect(429);
});
