import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { formsEmailStrings } from '../../../src/constants/i18n/forms-email';
import { saveChecklist } from '../../../src/storage/procedures/checklists';
import { readSettings } from '../../../src/storage/settings';
import {
  accessDatabase,
  createPhone,
  launchApp,
  press,
  setSystemTime,
  typeText,
} from '../../support/app';

const ROUTE = 'POST /sendForms';
const EMAIL = 'camille@example.org';
const LABEL = 'E-mail address';
const SUCCESS_TOAST = `Sent to ${EMAIL}`;
const FAILURE_MESSAGE = 'Could not send, try later';

const acceptRequest = (_request, response) => response.json({ status: 'sent' });
const dropConnection = (request) => request.socket.destroy();

function createRefusalHandler(status, error = {}, headers = {}) {
  return (_request, response) =>
    response
      .status(status)
      .set(headers)
      .json({ error: { code: 'error', message: 'Refused', ...error } });
}

/** The last of `handlers` also answers every later request. */
function createEnglishPhone({ handlers = [acceptRequest], settings = {} } = {}) {
  const handleRequest = (request, response) =>
    (handlers.length > 1 ? handlers.shift() : handlers[0])(request, response);
  return createPhone({ language: 'en', settings, routes: { [ROUTE]: handleRequest } });
}

async function launchSheet(phone, procedureId = 'passport-adult-renewal') {
  await launchApp(phone, `procedures/${procedureId}`);
  await press('Send forms and list by e-mail');
  await screen.findByLabelText(LABEL);
  return phone;
}

async function openSheet(options?) {
  return launchSheet(await createEnglishPhone(options));
}

async function openRegistrationSheet(caseAnswers) {
  const procedureId = 'vehicle-registration-used';
  const phone = await createEnglishPhone();
  await accessDatabase(phone, (database) =>
    saveChecklist(database, { procedureId, caseAnswers, doneDocs: [], updatedAt: '2027-01-11' }),
  );
  return launchSheet(phone, procedureId);
}

/** Opens the sheet and sends. The returned `answerRequest` takes the held request's handler. */
async function startHeldSend() {
  const exchanges = [];
  const phone = await openSheet({ handlers: [(...exchange) => exchanges.push(exchange)] });
  await submitEmail();
  await waitFor(() => expect(exchanges).toHaveLength(1));
  return { phone, answerRequest: (handler) => handler(...exchanges[0]) };
}

async function submitEmail(email = EMAIL) {
  await typeText(LABEL, email);
  await press('Send');
}

function listKeys(phone) {
  return phone.api.listRequests(ROUTE).map(({ headers }) => headers['idempotency-key']);
}

async function readRememberedEmail(phone) {
  await screen.unmountAsync();
  return (await accessDatabase(phone, readSettings)).rememberedEmail ?? null;
}

describe('the contents', () => {
  const CASE_ANSWERS = {
    origin: 'france',
    inspection: 'yes',
    housing: 'own',
    filer: 'professional',
  };

  it('say that the list is the common one without answers', async () => {
    await openSheet();
    expect(screen.getByText('PDF · common list')).toBeOnTheScreen();
  });

  it('say that the passport has no form', async () => {
    await openSheet();
    expect(screen.getByText('No form to download')).toBeOnTheScreen();
  });

  it('list a form that the answers add', async () => {
    await openRegistrationSheet(CASE_ANSWERS);
    expect(screen.getAllByText('Cerfa 13757*03')).not.toEqual([]);
  });

  it('make room for the keyboard', async () => {
    await openSheet();
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
    const contents = screen.queryByText('Your document checklist');
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(contents).toBeNull();
  });

  it('are requested with the answers and the language', async () => {
    const phone = await openRegistrationSheet(CASE_ANSWERS);
    await submitEmail();
    await screen.findByText(SUCCESS_TOAST);
    expect(phone.api.listRequests(ROUTE)[0].body).toEqual({
      procedureId: 'vehicle-registration-used',
      email: EMAIL,
      caseAnswers: CASE_ANSWERS,
      language: 'en',
    });
  });
});

describe('the address', () => {
  it.each(['jean@example', 'a@example.org, b@example.org', 'a@example.org\nb'])(
    'is refused inline for %j',
    async (email) => {
      const phone = await openSheet();
      await submitEmail(email);
      await screen.findByText(/^Enter a valid address/);
      expect(phone.api.listRequests(ROUTE)).toEqual([]);
    },
  );

  it('is asked for when empty', async () => {
    await openSheet();
    await press('Send');
    expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
  });

  it('is accepted with an apostrophe, a tag and a trailing space', async () => {
    await openSheet();
    await submitEmail("n'diaye+cni@example.org ");
    expect(await screen.findByText("Sent to n'diaye+cni@example.org")).toBeOnTheScreen();
  });

  it('takes the suggested domain on a tap', async () => {
    await openSheet();
    await typeText(LABEL, 'camille@gmial.com');
    await press('Did you mean camille@gmail.com?');
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('camille@gmail.com');
  });

  it('is not stored by default', async () => {
    const phone = await openSheet();
    await submitEmail();
    await screen.findByText(SUCCESS_TOAST);
    expect(await readRememberedEmail(phone)).toBeNull();
  });

  it('is stored when remember is ticked', async () => {
    const phone = await openSheet();
    await press('Remember my address', 'checkbox');
    await submitEmail();
    await screen.findByText(SUCCESS_TOAST);
    expect(await readRememberedEmail(phone)).toBe(EMAIL);
  });

  it('is not stored if the server refuses it', async () => {
    const phone = await openSheet({
      handlers: [createRefusalHandler(400, { code: 'invalid_email', field: 'email' })],
    });
    await press('Remember my address', 'checkbox');
    await submitEmail();
    await screen.findByText(formsEmailStrings.en.emailErrors.refused);
    expect(await readRememberedEmail(phone)).toBeNull();
  });

  it('is filled in when remembered', async () => {
    await openSheet({ settings: { rememberedEmail: EMAIL } });
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue(EMAIL);
  });

  it('is forgotten as soon as remember is unticked', async () => {
    const phone = await openSheet({ settings: { rememberedEmail: EMAIL } });
    await press('Remember my address', 'checkbox');
    await screen.findByRole('checkbox', { name: 'Remember my address', checked: false });
    expect(await readRememberedEmail(phone)).toBeNull();
  });
});

describe('sending', () => {
  it('closes the sheet on success', async () => {
    await openSheet();
    await submitEmail();
    await screen.findByText(SUCCESS_TOAST);
    await waitFor(() => expect(screen.queryByLabelText(LABEL)).toBeNull());
  });

  it('makes one request for a double tap', async () => {
    const phone = await openSheet();
    await typeText(LABEL, EMAIL);
    const button = screen.getByRole('button', { name: 'Send' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
    await screen.findByText(SUCCESS_TOAST);
    expect(phone.api.listRequests(ROUTE)).toHaveLength(1);
  });

  it('is still busy in a sheet that is opened again', async () => {
    const { answerRequest } = await startHeldSend();
    await press('Close');
    await press('Send forms and list by e-mail');
    expect(await screen.findByRole('button', { name: 'Sending…' })).toBeBusy();
    answerRequest(acceptRequest);
    await screen.findByText(SUCCESS_TOAST);
  });

  it('reports a failure that comes after the sheet is closed', async () => {
    const { answerRequest } = await startHeldSend();
    await press('Close');
    answerRequest(createRefusalHandler(400, { field: 'email' }));
    expect(await screen.findByText('Could not send to this address')).toBeOnTheScreen();
  });

  it.each([
    ['a 503', createRefusalHandler(503)],
    ['a network error', dropConnection],
  ])('retries with the same key after %s', async (_name, handler) => {
    const phone = await openSheet({ handlers: [handler, acceptRequest] });
    await submitEmail();
    await screen.findByText(SUCCESS_TOAST);
    const [firstKey] = listKeys(phone);
    expect(listKeys(phone)).toEqual([expect.stringMatching(/^[\da-f-]{36}$/), firstKey]);
  });

  it('gives up after two attempts, with the address still in the field', async () => {
    const phone = await openSheet({ handlers: [createRefusalHandler(503)] });
    await submitEmail();
    await screen.findByText(FAILURE_MESSAGE);
    expect(phone.api.listRequests(ROUTE)).toHaveLength(2);
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue(EMAIL);
  });

  it('shows a failure as a toast too', async () => {
    await openSheet({ handlers: [createRefusalHandler(503)] });
    await submitEmail();
    const toast = await screen.findByRole('alert', { includeHiddenElements: true });
    expect(toast).toHaveTextContent(FAILURE_MESSAGE);
  });

  it('keeps the key when the resident sends again after a failure', async () => {
    const phone = await openSheet({ handlers: [dropConnection, dropConnection, acceptRequest] });
    await submitEmail();
    await screen.findByText(FAILURE_MESSAGE);
    await press('Send');
    await screen.findByText(SUCCESS_TOAST);
    expect(new Set(listKeys(phone)).size).toBe(1);
  });

  it('takes a new key when the resident sends again after an unconfirmed delivery', async () => {
    const handler = createRefusalHandler(503, { code: 'delivery_unconfirmed' });
    const phone = await openSheet({ handlers: [handler, handler, acceptRequest] });
    await submitEmail();
    await screen.findByText(/Check your inbox/);
    await press('Send');
    await screen.findByText(SUCCESS_TOAST);
    expect(new Set(listKeys(phone)).size).toBe(2);
  });

  it('shows a 400 for the address inline, without a retry', async () => {
    const phone = await openSheet({ handlers: [createRefusalHandler(400, { field: 'email' })] });
    await submitEmail();
    await screen.findByText(/^This address was refused/);
    expect(phone.api.listRequests(ROUTE)).toHaveLength(1);
  });

  it('does not take a captive portal page for a success', async () => {
    await openSheet({ handlers: [(_request, response) => response.send('<html>Wi-Fi</html>')] });
    await submitEmail();
    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('says when a rate limit ends', async () => {
    setSystemTime('2027-01-11T09:00:10+01:00');
    await openSheet({ handlers: [createRefusalHandler(429, {}, { 'Retry-After': '720' })] });
    await submitEmail();
    expect(await screen.findByText(/^You can send again at 09:13\./)).toBeOnTheScreen();
  });

  it('refetches the catalogue when the server does not know an answer', async () => {
    const phone = await openSheet({
      handlers: [createRefusalHandler(400, { code: 'unknown_answer' })],
    });
    const countFetches = () => phone.api.listRequests('GET /procedures').length;
    await waitFor(() => expect(countFetches()).toBeGreaterThan(0));
    await typeText(LABEL, EMAIL);
    const fetchCount = countFetches();
    await press('Send');
    await waitFor(() => expect(countFetches()).toBeGreaterThan(fetchCount));
  });

  it('says that the phone is offline', async () => {
    const phone = await openSheet();
    await act(async () => phone.network.setOnline(false));
    expect(screen.getByText(/Reconnect to send the file/)).toBeOnTheScreen();
  });
});
