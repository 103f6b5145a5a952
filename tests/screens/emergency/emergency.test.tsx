import { MINUTE_MS } from '@parvis/contract/time';
import { screen } from '@testing-library/react-native';
import { emergencyStrings } from '../../../src/constants/i18n/emergency';
import {
  createPhone,
  launchApp,
  press,
  restartApp,
  setAppState,
  setSystemTime,
  typeText,
} from '../../support/app';
import { buildContact } from '../../support/emergency';

const ROUTE = 'GET /emergencyContacts';

const CONTACTS = [
  buildContact({ name: 'Commissariat de Vienne', lat: 45.52154, lng: 4.87371 }),
  buildContact(),
  buildContact({ kind: 'fire', name: 'Caserne de Grenoble', phone: '18', hasPublicLine: false }),
  buildContact({
    kind: 'poison',
    name: 'Centre antipoison de Lyon',
    lat: undefined,
    lng: undefined,
  }),
];

const createPendingPromise = () => new Promise(() => undefined);

async function launchEmergency({ permission = 'granted', answer = CONTACTS, getPosition } = {}) {
  const phone = await createPhone({ language: 'en', routes: { [ROUTE]: answer } });
  phone.location.setPermission(permission);
  if (getPosition) phone.location.getPosition = getPosition;
  await launchApp(phone, 'emergency');
  return phone;
}

describe('national numbers', () => {
  it('can be dialled while neither the server nor the position answers', async () => {
    const phone = await launchEmergency({
      answer: createPendingPromise,
      getPosition: createPendingPromise,
    });
    await press(/^112,/);
    await press('Call 112');
    expect(phone.links.openUrl).toHaveBeenCalledWith('tel:112');
  });

  it('are reached from onboarding without a request for centres', async () => {
    const phone = await createPhone({ language: 'en', isOnboarded: false });
    await launchApp(phone);
    await press('Emergency numbers');
    await screen.findByRole('button', { name: /^3919,/ });
    expect(phone.api.listRequests(ROUTE)).toEqual([]);
  });

  it('are not dialled if the confirmation is cancelled', async () => {
    const phone = await launchEmergency();
    await press(/^15,/);
    await press('Cancel');
    expect(phone.links.openUrl).not.toHaveBeenCalled();
  });

  it('are hidden from TalkBack under the confirmation', async () => {
    await launchEmergency();
    await press(/^15,/);
    const screens = screen.getByTestId('screens', { includeHiddenElements: true });
    expect(screens).toHaveProp('importantForAccessibility', 'no-hide-descendants');
  });

  it('can be copied on a device that cannot call', async () => {
    const phone = await launchEmergency();
    phone.links.openUrl.mockRejectedValue(new Error('No app accepts tel:'));
    await press(/^17,/);
    await press('Call 17');
    await press('Copy the number');
    expect(phone.links.copyText).toHaveBeenCalledWith('17');
  });
});

describe('114', () => {
  it('opens an SMS that holds the position', async () => {
    const phone = await launchEmergency();
    await screen.findByText('Your position');
    await press(/^114,/);
    await press('Text 114');
    expect(decodeURIComponent(phone.links.openUrl.mock.calls[0][0])).toBe(
      'sms:114&body=Emergency. My GPS position: 45.18890, 5.72450 (+/- 12 m). ',
    );
  });

  it('locates again if the position is several minutes old', async () => {
    const getPosition = jest.fn(async () => ({ lat: 45.1, lng: 5.7, accuracyMeters: 10 }));
    const phone = await launchEmergency({ getPosition });
    await screen.findByText('Your position');
    getPosition.mockResolvedValue({ lat: 45.5, lng: 4.9, accuracyMeters: 10 });
    setSystemTime(Date.now() + 5 * MINUTE_MS);

    await press(/^114,/);
    await screen.findByText(emergencyStrings.en.call.smsOnlyWithPosition);
    await press('Text 114');

    expect(decodeURIComponent(phone.links.openUrl.mock.calls[0][0])).toContain('45.50000, 4.90000');
  });

  it('opens an empty SMS while the position is unknown', async () => {
    const phone = await launchEmergency({ getPosition: createPendingPromise });
    await press(/^114,/);
    await press('Text 114');
    expect(phone.links.openUrl).toHaveBeenCalledWith('sms:114');
  });
});

describe('location', () => {
  it('shows the coordinates to read aloud', async () => {
    await launchEmergency();
    expect(await screen.findByText('45.1889 N · 5.7245 E')).toBeOnTheScreen();
  });

  it('brings the nearest centres once it is enabled from the note', async () => {
    await launchEmergency({ permission: 'requestable' });
    await press('Enable location');
    expect(await screen.findByText('Commissariat de Grenoble')).toBeOnTheScreen();
  });

  it('opens the system settings if the prompt is blocked', async () => {
    const phone = await launchEmergency({ permission: 'blocked' });
    await press('Enable location');
    expect(phone.links.openSystemSettings).toHaveBeenCalled();
  });

  it('is used on return from the system settings', async () => {
    const phone = await launchEmergency({ permission: 'blocked' });
    await screen.findByRole('button', { name: 'Enable location' });
    await setAppState('background');
    phone.location.setPermission('granted');
    await setAppState('active');
    expect(await screen.findByText('Commissariat de Grenoble')).toBeOnTheScreen();
  });

  it('times out if no position arrives', async () => {
    await launchEmergency({ getPosition: createPendingPromise });
    expect(
      await screen.findByText('Position not found.', {}, { timeout: 40_000 }),
    ).toBeOnTheScreen();
  });

  it('points to 112 far from every centre', async () => {
    await launchEmergency({
      getPosition: async () => ({ lat: 48.86, lng: 2.35, accuracyMeters: 5 }),
    });
    expect(await screen.findByText(/You are far from these centres/)).toBeOnTheScreen();
  });
});

describe('a centre', () => {
  it.each([
    ['its own line', 'Call 04 76 60 40 40', 'tel:0476604040'],
    ['its national number', 'Call 17', 'tel:17'],
    ['directions', 'Directions', 'https://maps.apple.com/?daddr=45.1935,5.73606'],
  ])('offers %s', async (_, buttonName, expectedUrl) => {
    const phone = await launchEmergency();
    await press(/Commissariat de Grenoble/);
    await press(buttonName);
    expect(phone.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('without a public line says that it dials the national number', async () => {
    const phone = await launchEmergency();
    await press(/Caserne de Grenoble/);
    await screen.findByText('This centre has no public line: the call goes to 18.');
    await press('Call 18');
    expect(phone.links.openUrl).toHaveBeenCalledWith('tel:18');
  });

  it('without coordinates is listed without location', async () => {
    await launchEmergency({ permission: 'blocked' });
    expect(await screen.findByText('Centre antipoison de Lyon')).toBeOnTheScreen();
  });

  it('that is not the nearest is found in the full list', async () => {
    await launchEmergency();
    await press('All emergency centres');
    await typeText('Name or town', 'vienne');
    expect(await screen.findByText('Commissariat de Vienne')).toBeOnTheScreen();
  });

  it('stays listed from the cache after an invalid response', async () => {
    const phone = await launchEmergency();
    await screen.findByText('Commissariat de Grenoble');
    phone.api.routes[ROUTE] = { centres: [] };
    setSystemTime(Date.now() + 86_400_000);
    await restartApp(phone, 'emergency');
    await screen.findByText('Service unreachable.');
    expect(await screen.findByText('Commissariat de Grenoble')).toBeOnTheScreen();
  });

  it('loads on retry after a first request fails', async () => {
    const phone = await launchEmergency({ answer: (_, response) => response.sendStatus(500) });
    await screen.findByText(/centres could not be loaded/);
    phone.api.routes[ROUTE] = CONTACTS;
    await press('Try again');
    expect(await screen.findByText('Commissariat de Grenoble')).toBeOnTheScreen();
  });
});
