import { formatNeph } from '@parvis/contract/licence/neph';
import express, { type Response } from 'express';
import { DEV_SECRETS } from '../../backend/environment';
import { LOOPBACK_HOST } from '../../ports';
import { startHttpServer, type StandIn } from '../stand-in';
import { simulateMode } from './simulate-mode';
import { TEST_LOGINS, TEST_NEPH_RECORDS } from './test-records';

function sendRecord(response: Response, record: object | undefined): void {
  if (record) response.json(record);
  else response.status(404).json({ error: 'not_found' });
}

function findPointsRecord(claims: Record<string, unknown>): { points: number } | undefined {
  const points = TEST_LOGINS.find(({ identity }) =>
    Object.entries(identity).every(([name, value]) => claims[name] === value),
  )?.points;
  return typeof points === 'number' ? { points } : undefined;
}

function renderPanel(): string {
  const rows = Object.entries(TEST_NEPH_RECORDS).map(
    ([neph, { examResult, productionStatus }]) =>
      `<tr><td>${formatNeph(neph)}<td>${examResult ?? 'none'}<td>${productionStatus ?? 'none'}`,
  );
  return `<table><tr><th>NEPH<th>Exam result<th>Production${rows.join('')}</table>
    <p>Any other NEPH is not found.</p>`;
}

/** `port` 0 picks a free one. */
export async function startRegistryServer(port: number): Promise<StandIn> {
  const app = express()
    .use(simulateMode(() => standIn.mode))
    .use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${DEV_SECRETS.LICENCE_REGISTRY_TOKEN}`) next();
      else response.status(401).json({ error: 'unauthorized' });
    })
    .use(express.json())
    .post('/status', ({ body }, response) =>
      sendRecord(response, TEST_NEPH_RECORDS[body.nephNumber]),
    )
    .post('/points', ({ body }, response) => sendRecord(response, findPointsRecord(body)));
  const server = await startHttpServer(app, port, LOOPBACK_HOST);

  const standIn: StandIn = {
    title: 'Licence registry',
    mode: 'succeed',
    settings: { LICENCE_REGISTRY_URL: `http://${LOOPBACK_HOST}:${server.port}` },
    renderPanel,
    stop: server.stop,
  };
  return standIn;
}
