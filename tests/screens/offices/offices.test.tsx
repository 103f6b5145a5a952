import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { listCachedQueries } from '../../../src/storage/query-cache';
import {
  accessDatabase,
  createPhone,
  findTab,
  launchApp,
  press,
  pressTab,
  restartApp,
  setAppState,
  setSystemTime,
  typeText,
} from '../../support/app';
import { buildOffice } from '../../support/offices';

const SEARCH_LABEL = 'Name, town or service';

function buildTownHall(town, lat) {
  const services = ['identity_documents', 'town_hall'];
  return buildOffice({
    id: `mairie-${lat * 100}`,
    name: `Mairie ${town}`,
    address: town,
    lat,
    services,
  });
}

/** The phone's position is at latitude 45.19. */
const OFFICES = [
  buildOffice(),
  buildTownHall('Crémieu', 45.75),
  buildTownHall('Grenoble', 45.25),
  buildTownHall('Saint-Égrève', 45.5),
  buildTownHall('Vienne', 46),
  buildOffice({ id: 'help', name: 'France services', address: 'Mens', services: ['digital_help'] }),
];

async function launchWithOffices(path, offices = OFFICES, permission = 'requestable') {
  const phone = await createPhone({ language: 'en', routes: { 'GET /offices': offices } });
  phone.location.setPermission(permission);
  await launchApp(phone, path);
  return phone;
}

const launchDetail = (fields?) => launchWithOffices('offices/prefecture', [buildOffice(fields)]);

async function launchProcedure(procedureId, offices?, permission?) {
  await launchWithOffices(`procedures/${procedureId}`, offices, permission);
  await pressTab('Where to go');
}

/** FlashList recycles its cells, so their order on screen is their `top`, not the tree's. */
function getCellTop(element) {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

function expectTownHalls(towns) {
  return waitFor(() => {
    const titles = screen.getAllByText(/^Mairie /);
    titles.sort((first, second) => getCellTop(first) - getCellTop(second));
    expect(titles.map(({ props }) => props.children)).toEqual(
      towns.map((town) => `Mairie ${town}`),
    );
  });
}

beforeEach(() => setSystemTime('2027-07-13T10:00:00+02:00'));

describe('the list', () => {
  it('sorts by distance once location is enabled', async () => {
    await launchWithOffices('offices');
    await press('Enable location');
    await expectTownHalls(['Grenoble', 'Saint-Égrève', 'Crémieu', 'Vienne']);
  });

  it.each([
    ['CREMIEU', ['Crémieu']],
    ['st egreve', ['Saint-Égrève']],
    ['passport vienne', ['Vienne']],
  ])('finds "%s"', async (query, expectedTowns) => {
    await launchWithOffices('offices');
    await typeText(SEARCH_LABEL, query);
    await expectTownHalls(expectedTowns);
  });

  it('filters by service', async () => {
    await launchWithOffices('offices');
    await pressTab('Help points');
    expect(screen.queryByText('Préfecture de l’Isère')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await launchWithOffices('offices');
    await typeText(SEARCH_LABEL, 'Atlantide');
    expect(await screen.findByText('No office found')).toBeOnTheScreen();
  });

  it('offers the prefecture’s website if no office is published', async () => {
    const phone = await launchWithOffices('offices', []);
    await press('Prefecture website');
    expect(phone.links.openWebPage).toHaveBeenCalledWith(expect.stringContaining('isere.gouv.fr'));
  });

  it('loads on retry after a first request fails', async () => {
    const phone = await launchWithOffices('offices', (_, response) => response.sendStatus(500));
    await screen.findByText('The service is not responding');
    phone.api.routes['GET /offices'] = OFFICES;
    await press('Try again');
    expect(await screen.findByText('Mairie Grenoble')).toBeOnTheScreen();
  });
});

describe('after one background sync', () => {
  it.each([
    ['is down', (request) => request.socket.destroy(), 'Service unreachable.'],
    ['is slow', () => undefined, 'Slow connection.'],
    ['returns an invalid response', [{ id: 1 }], 'Service unreachable.'],
  ])('the cached offices show while the server %s', async (_, answer, expectedNotice) => {
    const phone = await launchWithOffices();
    await waitFor(async () => {
      const cachedQueries = await accessDatabase(phone, (database) =>
        listCachedQueries(database, ['offices']),
      );
      expect(cachedQueries.map(({ queryKey }) => queryKey[0])).toContain('offices');
    });
    phone.api.routes['GET /offices'] = answer;
    setSystemTime('2027-07-13T11:00:00+02:00');

    await restartApp(phone, 'offices');

    await screen.findByText(expectedNotice);
    expect(screen.getByText('Mairie Grenoble')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('opens from the list with a map', async () => {
    await launchWithOffices('offices');
    await press(/Mairie Vienne/);
    expect(await screen.findByLabelText('Map: Mairie Vienne')).toBeOnTheScreen();
  });

  it('reads the clock in the department’s time zone', async () => {
    setSystemTime('2027-07-13T07:50:00-04:00');
    await launchDetail();
    expect(await screen.findByText('Closed now · opens at 14:00')).toBeOnTheScreen();
  });

  it('updates its status on return to the foreground', async () => {
    await launchDetail();
    await screen.findByText(/^Open now/);
    setSystemTime('2027-07-14T10:00:00+02:00');
    await setAppState('active');
    expect(await screen.findByText(/^Closed now, public holiday/)).toBeOnTheScreen();
  });

  it('marks today in the week', async () => {
    await launchDetail();
    expect(
      await screen.findByLabelText('Tuesday, today, 08:30 – 12:30, 14:00 – 16:00'),
    ).toBeOnTheScreen();
  });

  it('never reads unknown hours as closed', async () => {
    await launchDetail({ hours: [] });
    await screen.findByText('Hours unknown');
    expect(screen.queryByText(/Closed/)).toBeNull();
  });

  it('reads unknown accessibility as unknown', async () => {
    await launchDetail({ accessibility: null });
    expect(await screen.findByText('Unknown: check before you go.')).toBeOnTheScreen();
  });

  it.each([
    ['2027-07-13T07:35:00.000Z', 'Wait 15 min · at 09:35'],
    ['2027-07-12T13:00:00.000Z', 'Wait 15 min · yesterday at 15:00 · not recent'],
  ])('shows a waiting time of %s as "%s"', async (waitUpdatedAt, expectedText) => {
    await launchDetail({ waitMinutes: 15, waitUpdatedAt });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Directions', 'openUrl', 'https://maps.apple.com/?daddr=45.18913,5.73174'],
    ['Call', 'openUrl', 'tel:0476603400'],
    ['Book online', 'openWebPage', 'https://rdv.example'],
  ])('hands %s to the device', async (name, methodName, expectedUrl) => {
    const phone = await launchDetail({ bookingUrl: 'https://rdv.example' });
    await press(name);
    expect(phone.links[methodName]).toHaveBeenCalledWith(expectedUrl);
  });

  it('offers neither call nor booking where the office has none', async () => {
    await launchDetail({ phone: null, bookingUrl: null });
    await screen.findByRole('button', { name: 'Directions' });
    expect(screen.queryByRole('button', { name: /^(Call|Book online)$/ })).toBeNull();
  });

  it('shows the number to copy on a device that cannot call', async () => {
    const phone = await launchDetail();
    phone.links.openUrl.mockRejectedValue(new Error('No app accepts tel:'));
    await press('Call');
    await press('Copy the number');
    expect(phone.links.copyText).toHaveBeenCalledWith('04 76 60 34 00');
  });

  it('leads to the list if the office is gone', async () => {
    await launchWithOffices('offices/removed');
    await press('See the offices');
    expect(await screen.findByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });
});

describe('a procedure', () => {
  it('lists its three nearest offices', async () => {
    await launchProcedure('passport-adult-renewal', OFFICES, 'granted');
    await expectTownHalls(['Grenoble', 'Saint-Égrève', 'Crémieu']);
  });

  it('leads to all the offices of its service', async () => {
    await launchProcedure('passport-adult-renewal');
    await press('See all 4 offices');
    expect(await findTab('Identity')).toBeSelected();
  });

  it('says that it is online only, above the help points', async () => {
    await launchProcedure('vehicle-sale');
    await screen.findByText('France services');
    expect(screen.getByText('This procedure is online only.')).toBeOnTheScreen();
  });

  it('says when no office is listed for its service', async () => {
    await launchProcedure('passport-adult-renewal', [buildOffice()]);
    expect(await screen.findByText(/No office is listed yet/)).toBeOnTheScreen();
  });

  it('says when it needs no office', async () => {
    await launchProcedure('minor-exit-authorisation');
    expect(await screen.findByText('This procedure needs no office.')).toBeOnTheScreen();
  });
});
