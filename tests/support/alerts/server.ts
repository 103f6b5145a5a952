import { createInstallationToken } from '../server';

const DEFAULT_OPTIONS = {
  department: '38',
  category: 'weather',
  severity: 'orange',
  title: 'Crue de l’Isère',
  body: 'La rivière monte.',
  area: 'Grenoble',
};

/** Runs `alerts publish`. A `true` option is a flag, and an undefined one is omitted. */
export function runPublish(server, options = {}) {
  const args = Object.entries({ ...DEFAULT_OPTIONS, ...options })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => (value === true ? `--${name}` : `--${name}=${value}`));
  return server.runOperator('alerts', 'publish', ...args);
}

/** Returns the alert's id. */
export async function publishAlert(server, options = {}) {
  return /^Published alert (\w+)/.exec(await runPublish(server, options))[1];
}

export async function fetchAlerts(server, departmentCode = '38') {
  return (await server.http.get('/alerts').query({ departmentCode }).expect(200)).body;
}

export function putRegistration(server, overrides = {}, owner = createInstallationToken()) {
  return server.http
    .put('/pushRegistration')
    .set('X-Installation-Token', owner)
    .send({
      token: 'device-token',
      platform: 'android',
      departmentCode: '38',
      categories: ['weather'],
      ...overrides,
    });
}

export async function listRegisteredTokens(server) {
  const { docs } = await server.context.firestore.collection('pushRegistrations').get();
  return docs.map((snapshot) => snapshot.get('token')).sort();
}
