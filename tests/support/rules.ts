import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../dev/ports';

const UID = 'resident';

const OPERATIONS = {
  get: (collection) => collection.doc(UID).get(),
  list: (collection) => collection.get(),
  create: (collection) => collection.doc('new').set({ ownerId: UID }),
  update: (collection) => collection.doc(UID).update({ status: 'closed' }),
  delete: (collection) => collection.doc(UID).delete(),
};

const CLIENTS = {
  'an anonymous client': (environment) => environment.unauthenticatedContext(),
  'a signed-in client': (environment) => environment.authenticatedContext(UID, { admin: true }),
};

/** Declares the tests that no client can read or write the collections at `paths`. */
export function describeServerOnlyCollections(paths: string[]) {
  let environment;
  const databases = {};

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.withSecurityRulesDisabled((context) => {
      const database = context.firestore();
      return Promise.all(paths.map((path) => database.doc(`${path}/${UID}`).set({ ownerId: UID })));
    });
    for (const [name, createClient] of Object.entries(CLIENTS)) {
      databases[name] = createClient(environment).firestore();
    }
  });

  afterAll(() => environment.cleanup());

  describe.each(paths)('%s', (path) => {
    describe.each(Object.keys(CLIENTS))('%s', (clientName) => {
      it.each(Object.keys(OPERATIONS))('cannot %s', async (operation) => {
        const request = OPERATIONS[operation](databases[clientName].collection(path));
        await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
      });
    });
  });
}
