import { SEND_FORMS_TIMEOUT_MS } from '@parvis/contract/forms/send-forms';
import { HOUR_MS } from '@parvis/contract/time';
import * as logger from 'firebase-functions/logger';
import { once, EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';
import { REFUSED_DOMAIN } from '../../../dev/stand-ins/mail/smtp-server';
import { DELIVERY_COLLECTION } from '../../../functions/src/forms/email/deliveries';
import { MAX_SMTP_TIMEOUT_MS } from '../../../functions/src/shared/mailer';
import { startMailingServer } from '../../support/forms-email';
import { createInstallationToken } from '../../support/server';

const KEY = { 'Idempotency-Key': 'b6f1c2de-7c55-4a0e-9f43-0d6f6f1f3a10' };
const REFUSED = { email: `nobody@${REFUSED_DOMAIN}` };

jest.mock('firebase-functions/logger');

const logError = jest.mocked(logger.error);

beforeEach(() => logError.mockClear());

/** Makes the SMTP server hold its acknowledgement. `received` resolves when it has a message. */
function holdAcknowledgement({ smtp }) {
  const events = new EventEmitter();
  smtp.beforeAcknowledgement = () => {
    events.emit('received');
    return once(events, 'acknowledge');
  };
  return { received: once(events, 'received'), acknowledge: () => events.emit('acknowledge') };
}

async function waitUntilSending({ context }) {
  while ((await context.firestore.collection(DELIVERY_COLLECTION).get()).empty) await sleep(20);
}

async function listStoredDocuments({ context }) {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc) => ({ id: doc.id, ...doc.data() })));
}

function advanceClock({ context }, durationMs) {
  context.getNow = () => new Date(Date.now() + durationMs);
}

describe('SMTP failures', () => {
  it.each(['slow', 'fail'])('answers 503 and delivers nothing in %s mode', async (mode) => {
    const server = await startMailingServer({ SMTP_TIMEOUT_MS: '500' });
    server.smtp.mode = mode;
    const { body } = await server.sendForms().expect(503);
    expect(body.error.code).toBe('mail_unavailable');
    expect(server.smtp.messages).toHaveLength(0);
  });

  it('answers 503 when SMTP refuses the credentials', async () => {
    await (await startMailingServer({ SMTP_PASSWORD: 'wrong' })).sendForms().expect(503);
  });

  it('sends nothing without TLS to a host that is not named as loopback', async () => {
    // The IPv4-mapped address reaches the stand-in, which offers no STARTTLS.
    const server = await startMailingServer({ SMTP_HOST: '::ffff:127.0.0.1' });
    await server.sendForms().expect(503);
    expect(logError.mock.calls[0][1].message).toContain('ETLS');
  });

  it('answers 400 on the email field for a refused recipient', async () => {
    const { body } = await (await startMailingServer()).sendForms(REFUSED).expect(400);
    expect(body.error).toMatchObject({ code: 'recipient_refused', field: 'email' });
  });

  it.each([
    [450, '4.2.0 Try again later'],
    [530, 'Authentication required'],
    [554, '5.7.1 Relay access denied'],
  ])('does not report the reply %i %s as a refused recipient', async (code, text) => {
    const server = await startMailingServer();
    server.smtp.recipientReply = { code, text };
    await server.sendForms().expect(503);
  });

  it('keeps the app’s timeout above two SMTP timeouts', () => {
    expect(2 * MAX_SMTP_TIMEOUT_MS).toBeLessThan(SEND_FORMS_TIMEOUT_MS);
  });
});

describe('attempts with one Idempotency-Key', () => {
  it('deliver one message when the first response is lost', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    await server.sendForms({}, KEY).expect(200);
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('deliver one message when the first fails', async () => {
    const server = await startMailingServer();
    server.smtp.mode = 'fail';
    await server.sendForms({}, KEY).expect(503);
    server.smtp.mode = 'succeed';
    await server.sendForms({}, KEY).expect(200);
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('deliver one message when they are simultaneous', async () => {
    const server = await startMailingServer();
    await Promise.all([1, 2].map(() => server.sendForms({}, KEY).expect(200)));
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('wait for the attempt in progress before reporting success', async () => {
    const server = await startMailingServer();
    const { received, acknowledge } = holdAcknowledgement(server);
    const firstStatus = server.sendForms({}, KEY).then(({ status }) => status);
    await received;
    const retryStatus = server.sendForms({}, KEY).then(({ status }) => status);

    expect(await Promise.race([retryStatus, sleep(600, 'pending')])).toBe('pending');
    acknowledge();
    expect(await Promise.all([firstStatus, retryStatus])).toEqual([200, 200]);
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('report no success when the attempt in progress and the retry both fail', async () => {
    const server = await startMailingServer({ SMTP_TIMEOUT_MS: '1500' });
    server.smtp.mode = 'slow';
    const firstStatus = server.sendForms({}, KEY).then(({ status }) => status);
    await waitUntilSending(server);
    await server.sendForms({}, KEY).expect(503);
    expect(await firstStatus).toBe(503);
  });

  it('deliver no duplicate when SMTP takes the message and never acknowledges it', async () => {
    const server = await startMailingServer({ SMTP_TIMEOUT_MS: '3000' });
    holdAcknowledgement(server);
    await server.sendForms({}, KEY).expect(503);
    const { body } = await server.sendForms({}, KEY).expect(503);
    expect(body.error.code).toBe('delivery_unconfirmed');
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('deliver no duplicate when the first process terminated before recording its outcome', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    const [record] = await server.context.firestore.collection(DELIVERY_COLLECTION).listDocuments();
    await record.update({ status: 'sending' });
    const { body } = await server.sendForms({}, KEY).expect(503);
    expect(body.error.code).toBe('delivery_unconfirmed');
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('deliver a message to each address', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    await server.sendForms({ email: 'ines@example.org' }, KEY);
    expect(server.smtp.messages).toHaveLength(2);
  });

  it('deliver again once the record has expired', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    advanceClock(server, 25 * HOUR_MS);
    await server.sendForms({}, KEY);
    expect(server.smtp.messages).toHaveLength(2);
  });

  it('replay a success when the limit is reached', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_RECIPIENT_LIMIT: '1' });
    await server.sendForms({}, KEY);
    await server.sendForms({}, KEY).expect(200);
  });
});

describe('limits', () => {
  it('refuse a sixth message to one recipient, with Retry-After', async () => {
    const server = await startMailingServer();
    for (let index = 0; index < 5; index += 1) await server.sendForms().expect(200);
    await server.sendForms().expect(429).expect('Retry-After', /^\d+$/);
    expect(server.smtp.messages).toHaveLength(5);
  });

  it.each([
    ['camille@example.org', 'Camille+2@Example.org'],
    ['ca.mille@gmail.com', 'camille@googlemail.com'],
  ])('count %s and %s as one recipient', async (email, alias) => {
    const server = await startMailingServer({ FORMS_EMAIL_RECIPIENT_LIMIT: '1' });
    await server.sendForms({ email });
    await server.sendForms({ email: alias }).expect(429);
  });

  it('hold under simultaneous requests', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_RECIPIENT_LIMIT: '1' });
    await Promise.all([1, 2, 3].map(() => server.sendForms()));
    expect(server.smtp.messages).toHaveLength(1);
  });

  it('reset after an hour', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_RECIPIENT_LIMIT: '1' });
    await server.sendForms();
    advanceClock(server, HOUR_MS);
    await server.sendForms().expect(200);
  });

  it('apply to one installation across recipients', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_INSTALLATION_LIMIT: '1' });
    const headers = { 'X-Installation-Token': createInstallationToken() };
    await server.sendForms({}, headers);
    await server.sendForms({ email: 'ines@example.org' }, headers).expect(429);
  });

  it('apply to one network across installations', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_NETWORK_LIMIT: '1' });
    await server.sendForms({}, { 'X-Installation-Token': createInstallationToken() });
    const headers = { 'X-Installation-Token': createInstallationToken() };
    await server.sendForms({ email: 'ines@example.org' }, headers).expect(429);
  });

  it('apply overall across networks', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_OVERALL_LIMIT: '1' });
    await server.sendForms({}, { 'X-Forwarded-For': '192.0.2.1' });
    const headers = { 'X-Forwarded-For': '192.0.2.2' };
    await server.sendForms({ email: 'ines@example.org' }, headers).expect(429);
  });

  it('are not consumed by an SMTP outage', async () => {
    const server = await startMailingServer({
      FORMS_EMAIL_RECIPIENT_LIMIT: '1',
      FORMS_EMAIL_NETWORK_LIMIT: '1',
      FORMS_EMAIL_OVERALL_LIMIT: '1',
    });
    server.smtp.mode = 'fail';
    await server.sendForms().expect(503);
    server.smtp.mode = 'succeed';
    await server.sendForms().expect(200);
  });

  it('are consumed by a refused recipient', async () => {
    const server = await startMailingServer({ FORMS_EMAIL_NETWORK_LIMIT: '1' });
    await server.sendForms(REFUSED).expect(400);
    await server.sendForms().expect(429);
  });
});

describe('privacy', () => {
  it('stores neither the address nor the procedure', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    expect(JSON.stringify(await listStoredDocuments(server))).not.toMatch(/camille|passport/);
  });

  it('gives every stored document an expiry', async () => {
    const server = await startMailingServer();
    await server.sendForms({}, KEY);
    const documents = await listStoredDocuments(server);
    expect(new Set(documents.map((document) => 'expiresAt' in document))).toEqual(new Set([true]));
  });

  it('logs an SMTP failure without the address that the reply quotes', async () => {
    const server = await startMailingServer();
    server.smtp.recipientReply = { code: 450, text: '<camille@example.org> is greylisted' };
    await server.sendForms();
    expect(logError).toHaveBeenCalled();
    expect(inspect(logError.mock.calls, { depth: null })).not.toContain('camille');
  });
});
