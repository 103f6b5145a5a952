import { pushDataSchema, pushDeviceSchema } from '@parvis/contract/alerts/push';
import { instantSchema } from '@parvis/contract/primitives';
import express, { type Response } from 'express';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import type { PushMessage } from '../../../src/services/device/alerts/push-channel';
import { DEV_SECRETS } from '../../backend/environment';
import { LOOPBACK_HOST } from '../../ports';
import { startHttpServer, type StandIn } from '../stand-in';

/** Longer than the trigger's request timeout. */
const SLOW_DELAY_MS = 12_000;
const POLL_DURATION_MS = 25_000;

const batchSchema = z.object({
  devices: z.array(pushDeviceSchema).min(1).max(500),
  notification: z.object({
    title: z.string(),
    body: z.string(),
    collapseId: z.string().max(64),
    channelId: z.string(),
    priority: z.enum(['high', 'normal']),
    expiresAt: instantSchema,
    data: pushDataSchema,
  }),
});

export interface PushGateway extends StandIn {
  /** The accepted batches, without the repeats of an idempotency key. */
  batches: z.infer<typeof batchSchema>[];
  /** Tokens to report as no longer registered. */
  invalidTokens: Set<string>;
  /** The tokens of the phones that are waiting for a message. */
  listConnectedTokens(): string[];
}

/** Implements the gateway contract, and hands each push to the phone that polls for its token. */
export async function startPushGateway(port: number, host = LOOPBACK_HOST): Promise<PushGateway> {
  const resultsByKey = new Map<string, { invalidTokens: string[] }>();
  const queuesByToken = new Map<string, PushMessage[]>();
  const pollsByToken = new Map<string, Response>();

  function answerPoll(token: string): void {
    const poll = pollsByToken.get(token);
    if (!poll) return;
    poll.json(queuesByToken.get(token) ?? []);
    pollsByToken.delete(token);
    queuesByToken.delete(token);
  }

  function acceptBatch(batch: z.infer<typeof batchSchema>): { invalidTokens: string[] } {
    gateway.batches.push(batch);
    const tokens = batch.devices.map(({ token }) => token);
    for (const token of tokens.filter((candidate) => !gateway.invalidTokens.has(candidate))) {
      queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), batch.notification]);
      answerPoll(token);
    }
    return { invalidTokens: tokens.filter((token) => gateway.invalidTokens.has(token)) };
  }

  const app = express();
  app.post('/send', express.json({ limit: '1mb' }), async (request, response) => {
    if (request.get('Authorization') !== `Bearer ${DEV_SECRETS.PUSH_GATEWAY_TOKEN}`) {
      return response.sendStatus(401);
    }
    const key = request.get('Idempotency-Key');
    const batch = batchSchema.safeParse(request.body).data;
    if (!key || !batch) return response.sendStatus(400);
    if (gateway.mode === 'fail') return response.sendStatus(503);
    if (gateway.mode === 'slow') await delay(SLOW_DELAY_MS, undefined, { ref: false });
    const result = resultsByKey.get(key) ?? acceptBatch(batch);
    resultsByKey.set(key, result);
    return response.json(result);
  });
  app.get('/devices/:token/messages', ({ params: { token } }, response) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
    answerPoll(token);
    pollsByToken.set(token, response);
    const timer = setTimeout(() => answerPoll(token), POLL_DURATION_MS);
    response.on('close', () => {
      clearTimeout(timer);
      if (pollsByToken.get(token) === response) pollsByToken.delete(token);
    });
    if (queuesByToken.has(token)) answerPoll(token);
  });

  const server = await startHttpServer(app, port, host);
  const gateway: PushGateway = {
    title: 'Push gateway',
    mode: 'succeed',
    settings: { PUSH_GATEWAY_URL: `http://${LOOPBACK_HOST}:${server.port}/send` },
    batches: [],
    invalidTokens: new Set(),
    listConnectedTokens: () => [...pollsByToken.keys()],
    stop: server.stop,
  };
  return gateway;
}
