import { DEPARTMENTS } from '@parvis/content/departments';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAlert, createPushMessage } from '../../support/alerts/fixtures';
import {
  createPhone,
  launchApp,
  press,
  restartApp,
  setAppState,
  setSystemTime,
} from '../../support/app';

const PUT_ROUTE = 'PUT /pushRegistration';
const DELETE_ROUTE = 'DELETE /pushRegistration';
const CONFIRMATION = { expiresAt: '2027-10-08T00:00:00.000Z', isDeliveryAvailable: true };
const ALERT = createAlert();
const ACTIVE_TITLE = 'Notifications activées';
const PENDING_TITLE = 'Vos choix ne sont pas encore appliqués';

async function createPushPhone({ permission = 'granted', settings = {} } = {}) {
  const routes = {
    'GET /alerts': [],
    [PUT_ROUTE]: CONFIRMATION,
    [DELETE_ROUTE]: { isRegistered: false },
  };
  const phone = await createPhone({ routes, settings });
  phone.notifications.setPermission(permission);
  return phone;
}

async function launchRegisteredApp(options?) {
  const phone = await createPushPhone(options);
  await launchApp(phone, 'settings');
  await screen.findByText(ACTIVE_TITLE);
  return phone;
}

function listRegistrations(phone) {
  return phone.api.listRequests(PUT_ROUTE).map(({ body }) => body);
}

async function setCategory(name, isOn) {
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
  await screen.findByRole('switch', { name, checked: isOn });
}

/** Resolves once the sync that follows the push has reached the server. */
async function deliverPush(phone, message) {
  const syncCount = phone.api.listRequests('GET /alerts').length;
  await act(async () => phone.pushChannel.deliverMessage(message));
  await waitFor(() =>
    expect(phone.api.listRequests('GET /alerts').length).toBeGreaterThan(syncCount),
  );
}

beforeEach(() => setSystemTime('2027-01-11T09:40:00+01:00'));

describe('a push in the foreground', () => {
  async function launchOnHome(options?) {
    const phone = await createPushPhone(options);
    await launchApp(phone);
    return phone;
  }

  it('shows one notification on the channel of its severity', async () => {
    const phone = await launchOnHome();

    await deliverPush(phone, createPushMessage(ALERT));

    expect(phone.notifications.shown).toEqual([
      {
        id: 'alert-snow',
        title: ALERT.title,
        body: ALERT.body,
        url: 'parvis://alerts/snow',
        channelId: 'alerts-orange',
      },
    ]);
  });

  it('notifies once for a push delivered twice, across a restart', async () => {
    const phone = await launchOnHome();
    await deliverPush(phone, createPushMessage(ALERT));
    await restartApp(phone);

    await deliverPush(phone, createPushMessage(ALERT));

    expect(phone.notifications.shown).toHaveLength(1);
  });

  it('notifies once more on escalation', async () => {
    const phone = await launchOnHome();
    await deliverPush(phone, createPushMessage(ALERT));

    await deliverPush(phone, createPushMessage({ ...ALERT, severity: 'red' }));

    expect(phone.notifications.shown).toMatchObject([
      { channelId: 'alerts-orange' },
      { channelId: 'alerts-red' },
    ]);
  });

  it.each([
    ['notifications are not allowed', { permission: 'blocked' }, createPushMessage(ALERT)],
    ['its category is off', { settings: { alertCategories: ['road'] } }, createPushMessage(ALERT)],
    ['it is for another department', {}, createPushMessage({ ...ALERT, departmentCode: '73' })],
    ['its data is malformed', {}, { title: 'Titre', body: 'Texte', data: null }],
  ])('shows nothing if %s', async (_name, options, message) => {
    const phone = await launchOnHome(options);

    await deliverPush(phone, message);

    expect(phone.notifications.shown).toEqual([]);
  });

  it('shows the banner although an earlier sync is still in flight', async () => {
    const phone = await createPushPhone();
    phone.api.routes['GET /alerts'] = () => undefined;
    await launchApp(phone);
    await waitFor(() => expect(phone.api.listRequests('GET /alerts')).not.toEqual([]));
    phone.api.routes['GET /alerts'] = [ALERT];

    await deliverPush(phone, createPushMessage(ALERT));

    expect(await screen.findByRole('button', { name: /^Alerte orange/ })).toBeOnTheScreen();
  });

  it('has a channel for each severity', async () => {
    const phone = await launchOnHome();

    expect(
      [...phone.notifications.channels.values()].filter(({ id }) => id.startsWith('alerts-')),
    ).toEqual([
      { id: 'alerts-info', name: 'Information', importance: 'low' },
      { id: 'alerts-yellow', name: 'Alerte jaune', importance: 'default' },
      { id: 'alerts-orange', name: 'Alerte orange', importance: 'high' },
      { id: 'alerts-red', name: 'Alerte rouge', importance: 'max' },
    ]);
  });
});

describe('a tap on a notification', () => {
  it('opens the alert from a cold start', async () => {
    const phone = await createPhone({ routes: { 'GET /alerts': [ALERT] } });
    phone.notifications.tapNotification('parvis://alerts/snow?topic=snow');

    await launchApp(phone);

    expect(await screen.findByText(ALERT.body)).toBeOnTheScreen();
  });

  it('fetches an alert that the running app has not synced', async () => {
    const phone = await createPushPhone();
    await launchApp(phone, 'alerts');
    await screen.findByText('Aucune alerte en cours');
    phone.api.routes['GET /alerts'] = [ALERT];

    await act(async () => phone.notifications.tapNotification('parvis://alerts/snow'));

    expect(await screen.findByText(ALERT.body)).toBeOnTheScreen();
  });
});

describe('the registration', () => {
  it('sends the token, platform, department and categories as their owner', async () => {
    const phone = await launchRegisteredApp();

    expect(phone.api.listRequests(PUT_ROUTE)).toMatchObject([
      {
        headers: { 'x-installation-token': expect.stringMatching(/^[0-9a-f]{64}$/) },
        body: {
          token: 'test-push-token',
          platform: 'ios',
          departmentCode: '38',
          categories: ['road', 'weather', 'civil', 'public'],
        },
      },
    ]);
  });

  it.each([
    ['2027-01-11T20:00:00+01:00', 1],
    ['2027-01-12T20:00:00+01:00', 2],
  ])('is renewed once a day: a launch at %s makes %i request(s) in all', async (instant, count) => {
    const phone = await launchRegisteredApp();
    setSystemTime(instant);

    await restartApp(phone, 'settings');

    await screen.findByText(ACTIVE_TITLE);
    expect(listRegistrations(phone)).toHaveLength(count);
  });

  it('stays active when its renewal fails', async () => {
    const phone = await launchRegisteredApp();
    delete phone.api.routes[PUT_ROUTE];
    setSystemTime('2027-02-01T00:00:00Z');

    await restartApp(phone, 'settings');

    expect(await screen.findByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  it('follows a change of categories', async () => {
    const phone = await launchRegisteredApp();

    await setCategory('Route', false);

    await waitFor(() =>
      expect(listRegistrations(phone).at(-1).categories).toEqual(['weather', 'civil', 'public']),
    );
  });

  it('follows a change of token', async () => {
    const phone = await launchRegisteredApp();

    await act(async () => phone.pushChannel.rotateToken('rotated-token'));

    await waitFor(() => expect(listRegistrations(phone).at(-1).token).toBe('rotated-token'));
  });

  it('follows a change of department', async () => {
    const phone = await createPushPhone();
    phone.api.routes['GET /departments'] = DEPARTMENTS.map((department) =>
      department.code === '01' ? { ...department, active: true } : department,
    );
    await launchApp(phone, 'settings');
    await screen.findByText(ACTIVE_TITLE);

    await press(/Isère/);
    await press(/Ain/);

    await waitFor(() => expect(listRegistrations(phone).at(-1).departmentCode).toBe('01'));
  });

  it('sends a change made offline when the network returns', async () => {
    const phone = await launchRegisteredApp();
    phone.api.routes[PUT_ROUTE] = (request) => request.socket.destroy();
    await act(async () => phone.network.setOnline(false));
    await setCategory('Route', false);
    await screen.findByText(PENDING_TITLE);
    phone.api.routes[PUT_ROUTE] = CONFIRMATION;

    await act(async () => phone.network.setOnline(true));

    await screen.findByText(ACTIVE_TITLE);
    expect(listRegistrations(phone).at(-1).categories).not.toContain('road');
  });

  it('is sent again when a change whose response was lost is undone', async () => {
    const phone = await launchRegisteredApp();
    phone.api.routes[PUT_ROUTE] = (request) => request.socket.destroy();
    await setCategory('Route', false);
    await screen.findByText(PENDING_TITLE);
    phone.api.routes[PUT_ROUTE] = CONFIRMATION;

    await setCategory('Route', true);

    await waitFor(() => expect(listRegistrations(phone).at(-1).categories).toContain('road'));
  });

  it('is deleted when the last category is turned off', async () => {
    const phone = await launchRegisteredApp({ settings: { alertCategories: ['road'] } });

    await setCategory('Route', false);

    await screen.findByText('Aucune catégorie n’est activée.');
    expect(phone.api.listRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  it('is deleted when the permission is revoked in the system settings', async () => {
    const phone = await launchRegisteredApp();
    await setAppState('background');
    phone.notifications.setPermission('blocked');

    await setAppState('active');

    await waitFor(() => expect(phone.api.listRequests(DELETE_ROUTE)).toHaveLength(1));
  });
});

describe('Settings', () => {
  it('says that notifications are not allowed, and registers nothing', async () => {
    const phone = await createPushPhone({ permission: 'requestable' });

    await launchApp(phone, 'settings');

    await screen.findByText('Les notifications ne sont pas autorisées pour Parvis.');
    expect(phone.pushChannel.register).not.toHaveBeenCalled();
  });

  it('registers once notifications are allowed', async () => {
    await launchApp(await createPushPhone({ permission: 'requestable' }), 'settings');

    await press('Autoriser les notifications');

    expect(await screen.findByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  it('opens the system settings when the prompt is blocked', async () => {
    const phone = await createPushPhone({ permission: 'blocked' });
    await launchApp(phone, 'settings');

    await press('Ouvrir les réglages');

    expect(phone.links.openSystemSettings).toHaveBeenCalled();
  });

  it('says when the platform issues no token', async () => {
    const phone = await createPushPhone();
    phone.pushChannel.register.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    await launchApp(phone, 'settings');

    expect(
      await screen.findByText(/^Le service de notification d’Apple ou de Google/),
    ).toBeOnTheScreen();
  });

  it('says when the server has no gateway', async () => {
    const phone = await createPushPhone();
    phone.api.routes[PUT_ROUTE] = { ...CONFIRMATION, isDeliveryAvailable: false };

    await launchApp(phone, 'settings');

    expect(await screen.findByText(/^La préfecture n’a pas encore activé/)).toBeOnTheScreen();
  });

  it('reports a 503 as pending, and logs nothing', async () => {
    const warn = jest.spyOn(console, 'warn');
    const phone = await createPhone();
    phone.notifications.setPermission('granted');

    await launchApp(phone, 'settings');

    await screen.findByText(PENDING_TITLE);
    expect(warn).not.toHaveBeenCalled();
  });
});
