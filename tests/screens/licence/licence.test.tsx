import { licenceProcedures } from '@parvis/content/procedures/licence/index';
import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveBalance, saveLookup } from '../../../src/storage/licence/licence-records';
import {
  accessDatabase,
  createPhone,
  launchApp,
  press,
  restartApp,
  setSystemTime,
  typeText,
} from '../../support/app';

const mockLoadFirebase = jest.fn(() => ({}));
jest.mock('firebase/app', () => mockLoadFirebase());

const NEPH_LABEL = 'NEPH number (12 characters)';
const NEPH = '260138200417';
const CHECKED_AT = '2027-01-08T08:38:00.000Z';
const STATUS = { examResult: 'passed', productionStatus: 'in_production', checkedAt: CHECKED_AT };
const LOOKUP_ROUTE = 'POST /licence/lookup';
const SIGN_IN_ROUTE = 'POST /licence/signIn';

function createErrorRoute(status, code) {
  return (_request, response) => response.status(status).json({ error: { code, message: code } });
}

function getProcedureTitle(procedureId) {
  return licenceProcedures.find(({ id }) => id === procedureId).title;
}

/** Options: `routes`, a stored `points` balance, and `hasLookup` for a stored result. */
async function createLicencePhone({ routes = {}, points, hasLookup = false } = {}) {
  const phone = await createPhone({
    language: 'en',
    routes: {
      [LOOKUP_ROUTE]: STATUS,
      [SIGN_IN_ROUTE]: { authorizationUrl: 'https://identity.example/authorize' },
      ...routes,
    },
  });
  await accessDatabase(phone, async (database) => {
    if (points !== undefined) await saveBalance(database, { points, checkedAt: CHECKED_AT });
    if (hasLookup) await saveLookup(database, { ...STATUS, nephNumber: NEPH });
  });
  return phone;
}

async function openLicence(options?) {
  const phone = await createLicencePhone(options);
  await launchApp(phone, 'licence');
  return phone;
}

async function submitNeph(neph = NEPH) {
  await typeText(NEPH_LABEL, neph);
  await press('Look up');
}

async function disconnectPhone(phone) {
  await phone.api.stop();
  await act(async () => phone.network.setOnline(false));
}

describe('look-up', () => {
  it('sends the NEPH in a POST body, without its separators', async () => {
    const phone = await openLicence();
    await submitNeph('2601 3820-04.17');
    await screen.findByText('Exam passed');
    expect(phone.api.listRequests(LOOKUP_ROUTE)).toMatchObject([{ body: { nephNumber: NEPH } }]);
  });

  it.each([
    ['', /^Enter the NEPH number/],
    ['2601 3820', 'A NEPH has 12 characters: you entered 8.'],
    ['2601/3820/04', 'A NEPH has only digits and letters.'],
  ])('blocks the NEPH %p', async (neph, message) => {
    const phone = await openLicence();
    await submitNeph(neph);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(phone.api.listRequests(LOOKUP_ROUTE)).toEqual([]);
  });

  it.each([
    ['pending', 'Result pending', /day after the test/],
    ['failed', 'Exam failed', /take the test again/],
    ['passed', 'Exam passed', /Apply to France Titres/],
    [null, 'No exam on record', /Pass the theory test/],
  ])('shows the exam result %p and its next step', async (examResult, title, nextStep) => {
    const status = { ...STATUS, examResult, productionStatus: null };
    await openLicence({ routes: { [LOOKUP_ROUTE]: status } });
    await submitNeph();
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(nextStep)).toBeOnTheScreen();
  });

  it('shows the production timeline', async () => {
    await openLicence({ hasLookup: true });
    expect(await screen.findByLabelText('In production, done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shipped, to come')).toBeOnTheScreen();
  });

  it('shows when the result was read', async () => {
    setSystemTime('2027-01-11T10:00:00Z');
    await openLicence({ hasLookup: true });
    expect(await screen.findByText('Checked on 8 January at 09:38')).toBeOnTheScreen();
  });

  it('opens the exam procedure', async () => {
    await openLicence({ hasLookup: true });
    await press('See the procedure');
    const title = getProcedureTitle('driving-licence-exam-registration');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('restores the result and its NEPH after a restart', async () => {
    const phone = await openLicence();
    await submitNeph();
    await screen.findByText('Exam passed');
    await restartApp(phone, 'licence');
    expect(await screen.findByText('Exam passed')).toBeOnTheScreen();
    expect(screen.getByLabelText(NEPH_LABEL)).toHaveDisplayValue('2601 3820 0417');
  });

  it.each([
    ['No file has this number', createErrorRoute(404, 'no_record')],
    ['The service is not responding', createErrorRoute(502, 'upstream_failed')],
    ['The service is not responding', createErrorRoute(404, 'not_found')],
    ['The service is not responding', { examResult: 'won' }],
    ['The service is taking too long', createErrorRoute(504, 'upstream_timeout')],
    ['Too many look-ups', createErrorRoute(429, 'rate_limited')],
  ])('shows "%s" above the last result (case %#)', async (title, route) => {
    await openLicence({ hasLookup: true, routes: { [LOOKUP_ROUTE]: route } });
    await submitNeph('000000000000');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('File 2601 3820 0417')).toBeOnTheScreen();
  });

  it('shows the offline state above the last result', async () => {
    await disconnectPhone(await openLicence({ hasLookup: true }));
    await press('Look up');
    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText('Exam passed')).toBeOnTheScreen();
  });

  it('ignores the return key while a look-up is pending', async () => {
    const pendingResponses = [];
    const routes = { [LOOKUP_ROUTE]: (_request, response) => pendingResponses.push(response) };
    const phone = await openLicence({ routes });
    await submitNeph();
    await screen.findByRole('button', { name: 'Look up', busy: true });
    await act(async () => fireEvent(screen.getByLabelText(NEPH_LABEL), 'submitEditing'));
    phone.api.routes[LOOKUP_ROUTE] = STATUS;
    pendingResponses.forEach((response) => response.json(STATUS));
    await screen.findByText('Exam passed');
    expect(phone.api.listRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  it('shows a result that cannot be saved, with a warning', async () => {
    const phone = await createLicencePhone();
    await accessDatabase(phone, (database) =>
      database.execute(`CREATE TRIGGER reject_insert BEFORE INSERT ON licence_lookup
        BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
    );
    await launchApp(phone, 'licence');
    await submitNeph();
    expect(await screen.findByText('Exam passed')).toBeOnTheScreen();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('erases the result and its NEPH', async () => {
    const phone = await openLicence({ hasLookup: true });
    await press('Erase this result');
    await screen.findByText('Result erased from this phone');
    await restartApp(phone, 'licence');
    expect(await screen.findByLabelText(NEPH_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('Exam passed')).toBeNull();
  });
});

describe('points', () => {
  it('does not load firebase before a sign-in succeeds', async () => {
    await openLicence();
    await press('See my points');
    await screen.findByText('Sign-in cancelled');
    expect(mockLoadFirebase).not.toHaveBeenCalled();
  });

  it('shows a balance of 0 with its meaning', async () => {
    await openLicence({ points: 0 });
    expect(await screen.findByLabelText('0 points out of 12')).toHaveTextContent(/^0/);
    expect(screen.getByText(/invalidates the licence/)).toBeOnTheScreen();
  });

  it('opens the points procedure', async () => {
    await openLicence({ points: 6 });
    await press('See the procedure');
    const title = getProcedureTitle('driving-licence-points-balance');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('erases the balance', async () => {
    const phone = await openLicence({ points: 10 });
    await press('Erase balance');
    await screen.findByText('Balance erased from this phone');
    await restartApp(phone, 'licence');
    expect(await screen.findByRole('button', { name: 'See my points' })).toBeOnTheScreen();
  });

  it('retains the last balance if a refresh is cancelled', async () => {
    await openLicence({ points: 10 });
    await press('Refresh');
    await screen.findByText('Sign-in cancelled');
    expect(screen.getByLabelText('10 points out of 12')).toBeOnTheScreen();
  });

  it.each([
    ['failed', 'Sign-in failed'],
    ['timeout', 'Sign-in timed out'],
  ])('has a message for error=%s', async (error, title) => {
    const phone = await openLicence();
    phone.identityBrowser.openSession.mockResolvedValue(`${APP_RETURN_URL}?error=${error}`);
    await press('See my points');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('reports an expired return code as a timeout', async () => {
    const routes = { 'POST /licence/token': createErrorRoute(400, 'sign_in_expired') };
    const phone = await openLicence({ routes });
    phone.identityBrowser.openSession.mockResolvedValue(`${APP_RETURN_URL}?code=abc`);
    await press('See my points');
    expect(await screen.findByText('Sign-in timed out')).toBeOnTheScreen();
  });

  it('reports a browser that cannot open', async () => {
    const phone = await openLicence();
    phone.identityBrowser.openSession.mockRejectedValue(new Error('No matching activity'));
    await press('See my points');
    expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
  });

  it('does not open the browser while offline', async () => {
    const phone = await openLicence();
    await disconnectPhone(phone);
    await press('See my points');
    await screen.findByText('You are offline');
    expect(phone.identityBrowser.openSession).not.toHaveBeenCalled();
  });
});

describe('return link', () => {
  it('does not navigate when the running app receives it', async () => {
    const phone = await createLicencePhone();
    const subscribeToUrls = jest.spyOn(phone.links, 'subscribeToUrls');
    await launchApp(phone, 'licence');
    await typeText(NEPH_LABEL, '2601');
    const [notifyListener] = subscribeToUrls.mock.lastCall;
    await act(async () => notifyListener(`${APP_RETURN_URL}?code=abc`));
    expect(screen.getByLabelText(NEPH_LABEL)).toHaveDisplayValue('2601');
  });

  it('opens Home when it launches the app', async () => {
    await launchApp(await createLicencePhone(), 'sign-in-return?code=abc');
    expect(await screen.findByRole('button', { name: 'My licence' })).toBeOnTheScreen();
  });
});
