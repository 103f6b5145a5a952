import express from 'express';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { startPushGateway } from '../../../dev/stand-ins/push/push-gateway';
import { startHttpServer } from '../../../dev/stand-ins/stand-in';
import {
  acquireLease,
  LEASE_DURATION_MS,
  updateDelivery,
} from '../../../functions/src/alerts/push/deliveries';
import { runDelivery } from '../../../functions/src/alerts/push/fan-out';
import { MAX_ATTEMPT_COUNT } from '../../../functions/src/alerts/push/gateway';
import { REGISTRATION_LIFETIME_MS } from '../../../functions/src/alerts/push/registrations';
import { listRegisteredTokens, publishAlert, putRegistration } from '../../support/alerts/server';
import { startServer } from '../../support/server';

const OPTIONS = { pageSize: 4, batchSize: 2, retryDelayMs: 1 };

let server;
let gateway;
let scriptedGateway;

beforeEach(async () => {
  gateway = await startPushGateway(0);
  server = await startServer(gateway.settings);
});

afterEach(() => Promise.all([gateway.stop(), scriptedGateway?.stop()]));

/** Replaces the stand-in. `respond` returns a status or a JSON body. Returns the requests. */
async function startGatewayStub(respond) {
  const requests = [];
  const app = express().use(express.json(), async (request, response) => {
    const tokens = request.body.devices.map(({ token }) => token);
    requests.push({ tokens, key: request.get('Idempotency-Key') });
    const result = await respond(requests.length, tokens);
    return typeof result === 'number' ? response.sendStatus(result) : response.json(result);
  });
  scriptedGateway = await startHttpServer(app, 0, LOOPBACK_HOST);
  server.context.environment.PUSH_GATEWAY_URL = `http://${LOOPBACK_HOST}:${scriptedGateway.port}`;
  return requests;
}

async function registerDevices(count) {
  const tokens = Array.from({ length: count }, (_, index) => `device-token-${index}`);
  for (const token of tokens) await putRegistration(server, { token }).expect(200);
  return tokens;
}

function deliverAlert(alertId, severity = 'orange', options = OPTIONS) {
  return runDelivery(server.context, `${alertId}-${severity}`, options);
}

function listSentTokens() {
  return gateway.batches.flatMap(({ devices }) => devices.map(({ token }) => token)).sort();
}

function advanceServerTime(durationMs) {
  server.context.getNow = () => new Date(Date.now() + durationMs);
}

describe('recipients', () => {
  it('posts the device and the notification under the gateway contract', async () => {
    await putRegistration(server, { platform: 'ios' }).expect(200);
    const id = await publishAlert(server, {
      severity: 'red',
      hazard: 'flood',
      'ends-at': '2099-01-01T00:00Z',
    });

    await deliverAlert(id, 'red');

    expect(gateway.batches).toEqual([
      {
        devices: [{ token: 'device-token', platform: 'ios' }],
        notification: {
          title: 'Alerte rouge · Crue de l’Isère',
          body: 'Grenoble. La rivière monte.',
          collapseId: `alert-${id}`,
          channelId: 'alerts-red',
          priority: 'high',
          expiresAt: '2099-01-01T00:00:00.000Z',
          data: {
            alertId: id,
            departmentCode: '38',
            category: 'weather',
            severity: 'red',
            url: `parvis://alerts/${id}?topic=flood`,
          },
        },
      },
    ]);
  });

  it.each([7, 8])('sends to each of %i registrations once, across pages', async (count) => {
    const tokens = await registerDevices(count);

    await deliverAlert(await publishAlert(server));

    expect(listSentTokens()).toEqual(tokens);
  });

  it('skips other categories and other departments', async () => {
    await server.runOperator('departments', 'activate', '73');
    await putRegistration(server, { token: 'road-token', categories: ['road'] }).expect(200);
    await putRegistration(server, { token: 'savoie-token', departmentCode: '73' }).expect(200);

    await deliverAlert(await publishAlert(server));

    expect(listSentTokens()).toEqual([]);
  });

  it('skips a registration that has expired', async () => {
    await registerDevices(1);
    advanceServerTime(REGISTRATION_LIFETIME_MS);

    await deliverAlert(await publishAlert(server));

    expect(listSentTokens()).toEqual([]);
  });

  it.each([1, 4])(
    'sends once to a token of two installations, with pageSize %i',
    async (pageSize) => {
      await putRegistration(server).expect(200);
      await putRegistration(server).expect(200);

      await deliverAlert(await publishAlert(server), 'orange', { ...OPTIONS, pageSize });

      expect(listSentTokens()).toEqual(['device-token']);
    },
  );

  it('removes the tokens that the gateway reports as invalid', async () => {
    const [invalidToken, ...validTokens] = await registerDevices(3);
    gateway.invalidTokens.add(invalidToken);

    await deliverAlert(await publishAlert(server));

    expect(await listRegisteredTokens(server)).toEqual(validTokens);
  });

  it('sends an escalation with the collapse id of the first push', async () => {
    await registerDevices(1);
    const id = await publishAlert(server);
    await deliverAlert(id);

    await server.runOperator('alerts', 'update', id, '--severity=red');
    await deliverAlert(id, 'red');

    expect(gateway.batches.map(({ notification }) => notification)).toMatchObject([
      { channelId: 'alerts-orange', collapseId: `alert-${id}` },
      { channelId: 'alerts-red', collapseId: `alert-${id}` },
    ]);
  });

  it.each([
    ['ended', ['end']],
    ['escalated', ['update', '--severity=red']],
  ])('cancels a late delivery once the alert has %s', async (_name, [command, ...options]) => {
    await registerDevices(1);
    const id = await publishAlert(server);
    await server.runOperator('alerts', command, id, ...options);

    await deliverAlert(id);

    expect(listSentTokens()).toEqual([]);
  });
});

describe('a trigger that fires again', () => {
  it('sends nothing after the delivery is complete', async () => {
    await registerDevices(1);
    const requests = await startGatewayStub(() => ({ invalidTokens: [] }));
    const id = await publishAlert(server);
    await deliverAlert(id);

    await deliverAlert(id);

    expect(requests).toHaveLength(1);
  });

  it('sends nothing twice when it runs concurrently', async () => {
    const tokens = await registerDevices(5);
    const requests = await startGatewayStub(() => ({ invalidTokens: [] }));
    const id = await publishAlert(server);

    await Promise.allSettled([deliverAlert(id), deliverAlert(id)]);

    expect(requests.flatMap((request) => request.tokens).sort()).toEqual(tokens);
  });

  it('fails while another invocation holds the lease, so that it is retried', async () => {
    const id = await publishAlert(server);
    await acquireLease(server.context, `${id}-orange`, 'other-invocation');

    await expect(deliverAlert(id)).rejects.toThrow('leased by another invocation');
  });

  it('takes over once the lease of a crashed invocation has ended', async () => {
    const tokens = await registerDevices(1);
    const id = await publishAlert(server);
    await acquireLease(server.context, `${id}-orange`, 'crashed-invocation');
    advanceServerTime(LEASE_DURATION_MS);

    await deliverAlert(id);

    expect(listSentTokens()).toEqual(tokens);
  });

  it('stops an invocation whose lease was taken over', async () => {
    const deliveryId = `${await publishAlert(server)}-orange`;
    await acquireLease(server.context, deliveryId, 'slow-invocation');
    advanceServerTime(LEASE_DURATION_MS);
    await acquireLease(server.context, deliveryId, 'next-invocation');

    await expect(updateDelivery(server.context, deliveryId, 'slow-invocation', {})).rejects.toThrow(
      'passed to another invocation',
    );
  });

  it('resumes after the last page that was sent', async () => {
    const options = { ...OPTIONS, pageSize: 2 };
    const tokens = await registerDevices(5);
    const id = await publishAlert(server);
    const requests = await startGatewayStub((count) => (count === 1 ? { invalidTokens: [] } : 503));
    await expect(deliverAlert(id, 'orange', options)).rejects.toThrow('status 503');
    Object.assign(server.context.environment, gateway.settings);

    await deliverAlert(id, 'orange', options);

    expect(listSentTokens()).toEqual(tokens.filter((token) => !requests[0].tokens.includes(token)));
  });
});

describe('a failing gateway', () => {
  it.each([503, 429, { unexpected: true }])(
    'retries with the same idempotency key after %j',
    async (failure) => {
      await registerDevices(1);
      const requests = await startGatewayStub((count) =>
        count === 1 ? failure : { invalidTokens: [] },
      );

      await deliverAlert(await publishAlert(server));

      expect(requests).toEqual([requests[0], requests[0]]);
    },
  );

  it('retries only the tokens that the gateway asks for', async () => {
    await registerDevices(2);
    const requests = await startGatewayStub((count, tokens) => ({
      invalidTokens: [],
      retryTokens: count === 1 ? [tokens[0]] : [],
    }));

    await deliverAlert(await publishAlert(server));

    expect(requests.slice(1)).toMatchObject([{ tokens: [requests[0].tokens[0]] }]);
  });

  it('uses a new idempotency key for each retry that the gateway asks for', async () => {
    await registerDevices(1);
    const requests = await startGatewayStub((_count, tokens) => ({
      invalidTokens: [],
      retryTokens: tokens,
    }));

    await deliverAlert(await publishAlert(server));

    expect(new Set(requests.map(({ key }) => key)).size).toBe(MAX_ATTEMPT_COUNT);
  });

  it('completes despite a token that always fails, and counts it', async () => {
    const [failingToken] = await registerDevices(5);
    await startGatewayStub(() => ({ invalidTokens: [], retryTokens: [failingToken] }));

    await deliverAlert(await publishAlert(server));

    expect(await server.runOperator('alerts', 'list', '--department=38')).toContain(
      'orange push complete: 4 sent, 0 invalid, 1 failed',
    );
  });

  it('names a missing setting', async () => {
    await registerDevices(1);
    delete server.context.environment.PUSH_GATEWAY_URL;

    await expect(deliverAlert(await publishAlert(server))).rejects.toThrow(
      'PUSH_GATEWAY_URL is not set',
    );
  });
});
