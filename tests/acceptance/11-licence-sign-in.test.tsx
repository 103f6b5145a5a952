import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { getApps } from 'firebase/app';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';
import { PORTS } from '../../dev/ports';
import { createEmulatorPhone, launchApp, press, restartApp, typeText } from '../support/app';
import { createHttpBrowser } from '../support/licence/http-browser';

const BALANCE_LABEL_PATTERN = /points? out of 12/;
const EMULATOR_LOG_PATH = `build/emulators-${PORTS.functions}/emulators.log`;

afterEach(() => jest.restoreAllMocks());

/** Starts a sign-in from Home. `openSession` plays the browser; by default it is closed. */
async function startSignIn(openSession?) {
  const phone = await createEmulatorPhone();
  if (openSession) phone.identityBrowser.openSession.mockImplementation(openSession);
  await launchApp(phone);
  await press('My licence');
  await press('See my points');
  return phone;
}

function signInAs(login) {
  return startSignIn((url) => createHttpBrowser().signIn(url, login));
}

/** Completes a sign-in, and returns every token and code that the app handled. */
async function signInAndCollectSecrets() {
  const requestSpy = jest.spyOn(axios, 'request');
  const readJsonSpy = jest.spyOn(Response.prototype, 'json');
  const phone = await signInAs('camille');
  await screen.findByLabelText('12 points out of 12');

  const listResults = (spy) => Promise.all(spy.mock.results.map(({ value }) => value));
  const { returnCode, verifier } = requestSpy.mock.calls.find(([{ data }]) => data?.verifier)[0]
    .data;
  const { customToken } = (await listResults(requestSpy)).find(({ data }) => data.customToken).data;
  const { idToken, refreshToken } = (await listResults(readJsonSpy)).find((reply) => reply.idToken);
  return { phone, secrets: [returnCode, verifier, customToken, idToken, refreshToken] };
}

function readAllFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join();
}

it('shows "sign-in cancelled" and no points if the resident closes the browser', async () => {
  await startSignIn();

  expect(await screen.findByText(/sign-in cancelled/i)).toBeOnTheScreen();
  expect(screen.queryByLabelText(BALANCE_LABEL_PATTERN)).toBeNull();
});

it('shows "sign-in cancelled" and no points if the resident refuses at the provider', async () => {
  await signInAs(null);

  expect(await screen.findByText(/sign-in cancelled/i)).toBeOnTheScreen();
  expect(screen.queryByLabelText(BALANCE_LABEL_PATTERN)).toBeNull();
});

it('shows the balance and its date after a sign-in', async () => {
  await signInAs('karim');

  expect(await screen.findByLabelText('6 points out of 12')).toBeOnTheScreen();
  expect(screen.getByText(/^Checked /)).toBeOnTheScreen();
});

it('retains the balance after a restart', async () => {
  const phone = await signInAs('louis');
  await screen.findByLabelText('0 points out of 12');

  await restartApp(phone, 'licence');

  expect(await screen.findByLabelText('0 points out of 12')).toBeOnTheScreen();
});

it('tells a resident who has no licence', async () => {
  await signInAs('ines');

  expect(await screen.findByText('No licence in your name')).toBeOnTheScreen();
});

it('leaves no Firebase app, and so no user, after a sign-in', async () => {
  await signInAs('camille');
  await screen.findByLabelText('12 points out of 12');

  expect(getApps()).toEqual([]);
});

it('leaves no token in SQLite, files or secure storage', async () => {
  const { phone, secrets } = await signInAndCollectSecrets();

  const storedText = readAllFiles(phone.directory) + [...phone.storedValues].join();
  expect(storedText).toContain('licence_balance');
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});

it('leaves no token in the logs of the app or the functions', async () => {
  const logSpies = ['debug', 'log', 'info', 'warn', 'error'].map((level) =>
    jest.spyOn(console, level),
  );

  const { secrets } = await signInAndCollectSecrets();

  const appLog = inspect(
    logSpies.map((spy) => spy.mock.calls),
    { depth: null, maxStringLength: null },
  );
  const loggedText = appLog + readFileSync(EMULATOR_LOG_PATH, 'utf8');
  expect(secrets.filter((secret) => loggedText.includes(secret))).toEqual([]);
});

it('shows the exam result and the production status of a NEPH', async () => {
  await launchApp(await createEmulatorPhone(), 'licence');

  await typeText('NEPH number (12 characters)', '2601 3820 0418');
  await press('Look up');

  expect(await screen.findByText('Exam passed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shipped, done')).toBeOnTheScreen();
});
