import { act, screen, waitFor } from '@testing-library/react-native';
import { createAlert, createPushMessage } from '../../support/alerts/fixtures';
import {
  createPhone,
  findTab,
  launchApp,
  press,
  pressTab,
  restartApp,
  setAppState,
  setSystemTime,
} from '../../support/app';

const SNOW_ALERT = createAlert();
const ROAD_ALERT = createAlert({
  id: 'road',
  category: 'road',
  severity: 'yellow',
  hazard: null,
  title: 'Route fermée',
});
const FLOOD_ALERT = createAlert({
  id: 'flood',
  severity: 'red',
  hazard: 'flood',
  title: 'Crue de l’Isère',
  body: 'La rivière déborde.',
  area: 'Grenoble',
  advice: ['Évacuez les quais.'],
  endsAt: '2027-01-12T08:00:00.000Z',
});

async function launchWithAlerts(alerts, path?, options = {}) {
  const phone = await createPhone({ routes: { 'GET /alerts': alerts }, ...options });
  await launchApp(phone, path);
  return phone;
}

async function disconnectPhone(phone) {
  await phone.api.stop();
  await act(async () => phone.network.setOnline(false));
}

beforeEach(() => setSystemTime('2027-01-11T09:40:00+01:00'));

describe('the list', () => {
  it('shows active alerts by severity, then announced ones, then past ones', async () => {
    const announced = createAlert({
      id: 'next',
      title: 'Annoncée',
      startsAt: '2027-01-11T15:00:00Z',
    });
    const past = createAlert({ id: 'past', title: 'Passée', endsAt: '2027-01-11T06:00:00Z' });
    await launchWithAlerts([past, announced, ROAD_ALERT, SNOW_ALERT], 'alerts');

    const titles = await screen.findAllByText(/^(Passée|Annoncée|Route fermée|Neige en Vercors)$/);

    expect(titles.map(({ props }) => props.children)).toEqual([
      'Neige en Vercors',
      'Route fermée',
      'Annoncée',
      'Passée',
    ]);
  });

  it('filters by category', async () => {
    await launchWithAlerts([ROAD_ALERT, SNOW_ALERT], 'alerts');

    await pressTab('Route');

    expect(screen.getByText('Route fermée')).toBeOnTheScreen();
    expect(screen.queryByText('Neige en Vercors')).not.toBeOnTheScreen();
  });

  it('shows the older past alerts on request', async () => {
    const pastAlerts = Array.from({ length: 7 }, (_, index) =>
      createAlert({ id: `past-${index}`, endsAt: '2027-01-11T06:00:00Z' }),
    );
    await launchWithAlerts(pastAlerts, 'alerts');

    await press('Afficher les plus anciennes (2)');

    expect(screen.getAllByText('Neige en Vercors')).toHaveLength(7);
  });

  it('says that there is no alert after a successful sync', async () => {
    await launchWithAlerts([], 'alerts');

    expect(await screen.findByText('Aucune alerte en cours')).toBeOnTheScreen();
  });

  it('offers to turn on notifications while they are off', async () => {
    const phone = await launchWithAlerts([], 'alerts');

    await press(/^Recevoir les alertes/);

    expect(await phone.notifications.getPermission()).toBe('granted');
  });

  it('loads on retry after a first sync that failed', async () => {
    const phone = await createPhone();
    await launchApp(phone, 'alerts');
    await screen.findByText('Le service ne répond pas');
    phone.api.routes['GET /alerts'] = [SNOW_ALERT];

    await press('Réessayer');

    expect(await screen.findByText('Neige en Vercors')).toBeOnTheScreen();
  });

  it('syncs each time the tab is opened', async () => {
    const phone = await launchWithAlerts([], 'alerts');
    await screen.findByText('Aucune alerte en cours');
    await pressTab('Accueil');
    phone.api.routes['GET /alerts'] = [ROAD_ALERT];

    await pressTab('Alertes');

    expect(await screen.findByText('Route fermée')).toBeOnTheScreen();
  });

  it('syncs on return to the foreground', async () => {
    const phone = await launchWithAlerts([], 'alerts');
    await screen.findByText('Aucune alerte en cours');
    await setAppState('background');
    phone.api.routes['GET /alerts'] = [ROAD_ALERT];

    await setAppState('active');

    expect(await screen.findByText('Route fermée')).toBeOnTheScreen();
  });

  it('keeps the cached alerts when a response is invalid', async () => {
    const phone = await launchWithAlerts([ROAD_ALERT], 'alerts');
    await screen.findByText('Route fermée');
    phone.api.routes['GET /alerts'] = [{ id: 'truncated' }];

    await restartApp(phone, 'alerts');

    await screen.findByText('Service injoignable.');
    expect(screen.getByText('Route fermée')).toBeOnTheScreen();
  });
});

describe('unread marks', () => {
  async function launchAndReadSnowAlert() {
    const phone = await launchWithAlerts([SNOW_ALERT, ROAD_ALERT], 'alerts');
    await press(/^Non lue, Alerte orange/);
    await press('Retour');
    await findTab('Alertes, 1 non lue');
    return phone;
  }

  it('counts unread alerts on the tile and the tab', async () => {
    await launchWithAlerts([SNOW_ALERT, ROAD_ALERT]);

    await findTab('Alertes, 2 non lues');
    expect(screen.getAllByLabelText('Alertes, 2 non lues')).toHaveLength(2);
  });

  it('keeps an alert read after a restart and a sync that changes its text', async () => {
    const phone = await launchAndReadSnowAlert();
    phone.api.routes['GET /alerts'] = [{ ...SNOW_ALERT, title: 'Neige en Chartreuse' }, ROAD_ALERT];

    await restartApp(phone, 'alerts');

    await screen.findByText('Neige en Chartreuse');
    expect(await findTab('Alertes, 1 non lue')).toBeOnTheScreen();
  });

  it('makes an alert unread again on escalation', async () => {
    const phone = await launchAndReadSnowAlert();
    const escalatedAlert = { ...SNOW_ALERT, severity: 'red' };
    phone.api.routes['GET /alerts'] = [escalatedAlert, ROAD_ALERT];

    await act(async () => phone.pushChannel.deliverMessage(createPushMessage(escalatedAlert)));

    expect(await screen.findByRole('button', { name: /^Non lue, Alerte rouge/ })).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('opens from the banner with the text, area, period and advice', async () => {
    await launchWithAlerts([FLOOD_ALERT]);

    await press(/^Alerte rouge, Crue de l’Isère/);

    for (const text of [
      'La rivière déborde.',
      'Grenoble',
      'Aujourd’hui à 6 h',
      'Demain à 9 h',
      'Évacuez les quais.',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shares the alert with absolute dates', async () => {
    const phone = await launchWithAlerts([FLOOD_ALERT], 'alerts/flood', { language: 'en' });

    await press('Share');

    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      [
        'Red alert · Crue de l’Isère',
        'Area: Grenoble (Isère)',
        'Start: 11\u00A0January 2027, 06:00',
        'End: 12\u00A0January 2027, 09:00',
        '',
        'La rivière déborde.',
        '• Évacuez les quais.',
      ].join('\n'),
    );
  });

  it('leads to the emergency numbers', async () => {
    await launchWithAlerts([FLOOD_ALERT], 'alerts/flood');

    await press('Numéros d’urgence');

    expect(await screen.findByText('112')).toBeOnTheScreen();
  });

  it('adds no built-in advice to an informative notice', async () => {
    await launchWithAlerts(
      [createAlert({ category: 'civil', hazard: null, severity: 'info' })],
      'alerts/snow',
    );

    await screen.findByText(SNOW_ALERT.body);

    expect(screen.queryByText(/Au son de la sirène/)).not.toBeOnTheScreen();
  });

  it('says that an alert is gone when the server no longer lists it', async () => {
    await launchWithAlerts([], 'alerts/flood?topic=constructor');

    expect(await screen.findByText('Cette alerte n’est plus disponible')).toBeOnTheScreen();
  });
});

describe('without a network', () => {
  it('lets a red flood alert be read at night, with its advice and last update', async () => {
    setSystemTime('2027-01-11T22:15:00+01:00');
    const phone = await launchWithAlerts([FLOOD_ALERT], undefined, { settings: { theme: 'dark' } });
    await screen.findByText('Crue de l’Isère');
    await disconnectPhone(phone);
    setSystemTime('2027-01-12T03:00:00+01:00');
    await restartApp(phone);

    await press(/^Alerte rouge, Crue de l’Isère, jusqu’à 9\sh/);

    expect(await screen.findByText('Évacuez les quais.')).toBeOnTheScreen();
    expect(screen.getByText(/^Montez à l’étage/)).toBeOnTheScreen();
    expect(screen.getByText('Dernière mise à jour hier à 22 h 15.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Numéros d’urgence' })).toBeOnTheScreen();
  });

  it('shows the flood advice for a tapped alert that was never synced', async () => {
    const phone = await createPhone();
    await disconnectPhone(phone);
    phone.notifications.tapNotification('parvis://alerts/flood?topic=flood');

    await launchApp(phone);

    expect(await screen.findByText('Impossible de charger cette alerte')).toBeOnTheScreen();
    expect(screen.getByText(/^Montez à l’étage/)).toBeOnTheScreen();
  });

  it('never says "no alerts" from a stale cache', async () => {
    const phone = await launchWithAlerts([], 'alerts');
    await screen.findByText('Aucune alerte en cours');
    await disconnectPhone(phone);

    await restartApp(phone, 'alerts');

    expect(await screen.findByText('Situation actuelle inconnue')).toBeOnTheScreen();
    expect(screen.queryByText(/Aucune/)).not.toBeOnTheScreen();
  });

  it('never says "no alerts" while an old cache is being checked', async () => {
    const phone = await launchWithAlerts([], 'alerts');
    await screen.findByText('Aucune alerte en cours');
    phone.api.routes['GET /alerts'] = () => undefined;
    setSystemTime('2027-01-11T12:00:00+01:00');

    await restartApp(phone, 'alerts');

    await screen.findByText(/^(Recherche de nouvelles alertes|Situation actuelle inconnue)/);
    expect(screen.queryByText(/Aucune/)).not.toBeOnTheScreen();
  });

  it('removes the banner of an alert that ends at 23:00 while Home stays open', async () => {
    // Just before the minute, so that the clock's next tick comes after a short real delay.
    setSystemTime('2027-01-11T22:59:59.500+01:00');
    const phone = await launchWithAlerts([{ ...FLOOD_ALERT, endsAt: '2027-01-11T22:00:00.000Z' }]);
    await screen.findByText('Crue de l’Isère');
    await disconnectPhone(phone);

    jest.setSystemTime(new Date('2027-01-11T23:01:00+01:00'));

    await waitFor(() => expect(screen.queryByText('Crue de l’Isère')).not.toBeOnTheScreen());
  });

  it.each([
    ['Route', /^Respectez les déviations/],
    ['Météo', /^Limitez vos déplacements/],
    ['Sécurité civile', /^Au son de la sirène/],
    ['Sécurité publique', /^Suivez les ordres/],
  ])('opens the built-in advice for %s on a first launch', async (category, expectedText) => {
    const phone = await createPhone();
    await disconnectPhone(phone);
    await launchApp(phone, 'alerts');

    await press(/^Les bons réflexes/);
    await pressTab(category);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
