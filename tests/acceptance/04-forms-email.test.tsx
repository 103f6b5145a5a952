import { screen } from '@testing-library/react-native';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { getEmulatorAddresses } from '../../dev/addresses';
import { LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { startHttpServer } from '../../dev/stand-ins/stand-in';
import { createEmulatorPhone, launchApp, press, typeText } from '../support/app';

const CONSOLE_URL = `http://${LOOPBACK_HOST}:${PORTS.console}/api`;
const FAILURE_MESSAGE = 'Could not send, try later';
/** Longer than two attempts against a slow SMTP server. */
const RESULT_TIMEOUT_MS = 45_000;

let email;
let proxy;

beforeEach(() => {
  email = `resident-${randomUUID()}@example.org`;
});

afterEach(() => Promise.all([setMailMode('succeed'), proxy?.stop()]));

function setMailMode(mode) {
  return fetch(`${CONSOLE_URL}/modes/mail/${mode}`, { method: 'POST' });
}

async function listReceivedMail() {
  const messages = await (await fetch(`${CONSOLE_URL}/mail`)).json();
  return messages.filter(({ to }) => to === email);
}

async function openSheet(phone) {
  await launchApp(phone, 'procedures/passport-adult-renewal');
  await press('Send forms and list by e-mail');
}

async function sendAndWaitFor(address, expectedText) {
  await typeText('E-mail address', address);
  await press('Send');
  await screen.findByText(expectedText, {}, { timeout: RESULT_TIMEOUT_MS });
}

/** A phone whose `sendForms` passes a proxy, which runs `onFirstResponse` before relaying it. */
async function createProxiedPhone(onFirstResponse) {
  let attemptCount = 0;
  const app = express().post('/sendForms', express.json(), async (request, response) => {
    const apiResponse = await fetch(`${getEmulatorAddresses().apiUrl}/sendForms`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': request.get('Idempotency-Key'),
      },
      body: JSON.stringify(request.body),
    });
    attemptCount += 1;
    if (attemptCount === 1) await onFirstResponse(request);
    response.status(apiResponse.status).json(await apiResponse.json());
  });
  proxy = await startHttpServer(app, 0, LOOPBACK_HOST);
  const phone = await createEmulatorPhone();
  const apiUrl = `http://${LOOPBACK_HOST}:${proxy.port}`;
  return { ...phone, addresses: { ...phone.addresses, apiUrl } };
}

it('refuses an invalid address inline, then sends the passport list to a valid one', async () => {
  await openSheet(await createEmulatorPhone());
  await sendAndWaitFor('jean@example', /^Enter a valid address/);
  await sendAndWaitFor(email, `Sent to ${email}`);

  expect(await listReceivedMail()).toMatchObject([
    { subject: 'Your file: Renouveler un passeport', attachments: [{ filename: 'checklist.pdf' }] },
  ]);
});

it.each(['fail', 'slow'])('delivers no message when SMTP is in %s mode', async (mode) => {
  await setMailMode(mode);
  await openSheet(await createEmulatorPhone());
  await sendAndWaitFor(email, FAILURE_MESSAGE);

  expect(await listReceivedMail()).toHaveLength(0);
});

it('delivers one message when SMTP fails and then succeeds', async () => {
  await setMailMode('fail');
  await openSheet(await createProxiedPhone(() => setMailMode('succeed')));
  await sendAndWaitFor(email, `Sent to ${email}`);

  expect(await listReceivedMail()).toHaveLength(1);
});

it('delivers one message when the first response is lost', async () => {
  await openSheet(await createProxiedPhone((request) => request.socket.destroy()));
  await sendAndWaitFor(email, `Sent to ${email}`);

  expect(await listReceivedMail()).toHaveLength(1);
});
