import { DEPARTMENTS } from '@parvis/content/departments';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../src/App';
import {
  accessDatabase,
  createPhone,
  findTab,
  launchApp,
  press,
  restartApp,
  typeText,
} from '../../support/app';

const departmentsWithSavoie = DEPARTMENTS.map((department) =>
  department.code === '73' ? { ...department, active: true } : department,
);

async function openSettings(options = {}) {
  const phone = await createPhone(options);
  await launchApp(phone, 'settings');
  return phone;
}

async function deleteAllData() {
  await press('Supprimer toutes mes données');
  await screen.findByRole('button', { name: 'Tout supprimer', busy: false });
  await press('Tout supprimer');
  await screen.findByText('Bienvenue sur Parvis');
}

describe('onboarding', () => {
  it.each(['ISERE ', '38', 'isère'])('finds the department typed as "%s"', async (query) => {
    await launchApp(await createPhone({ isOnboarded: false }));
    await typeText('Nom ou numéro', query);
    expect(screen.getAllByRole('button', { name: /^\d/ })).toEqual([
      screen.getByRole('button', { name: 'Isère' }),
    ]);
  });

  it('offers a department that the operator has activated', async () => {
    const routes = { 'GET /departments': departmentsWithSavoie };
    await launchApp(await createPhone({ isOnboarded: false, routes }));
    expect(await screen.findByRole('button', { name: 'Savoie' })).toBeEnabled();
  });

  it('requests only the permission that the resident accepts', async () => {
    const phone = await createPhone({ isOnboarded: false });
    await launchApp(phone);
    await press('Isère');
    await press('Plus tard');
    await press('Autoriser la localisation');
    await findTab('Accueil');
    expect([
      await phone.notifications.getPermission(),
      await phone.location.getPermission(),
    ]).toEqual(['requestable', 'granted']);
  });

  it('opens on the department picker when a deep link needs a department', async () => {
    await launchApp(await createPhone({ isOnboarded: false }), 'procedures/vehicle-sale');
    expect(await screen.findByText('Bienvenue sur Parvis')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('keeps the chosen language after a restart', async () => {
    const phone = await openSettings();
    await press('Langue');
    await press('English', 'radio');
    await restartApp(phone);
    expect(await screen.findByRole('button', { name: 'Citizen watch' })).toBeOnTheScreen();
  });

  it('applies the chosen theme to native views', async () => {
    const phone = await openSettings();
    await press('Thème');
    await press('Sombre', 'radio');
    await waitFor(() => expect(phone.system.setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  it('keeps the department when the server’s list omits it', async () => {
    const departments = departmentsWithSavoie.filter(({ code }) => code !== '38');
    await openSettings({ routes: { 'GET /departments': departments } });
    await press('Département');
    expect(
      await screen.findByRole('button', { name: /Savoie/, disabled: false }),
    ).toBeOnTheScreen();
  });

  it('changes the department', async () => {
    await openSettings({ routes: { 'GET /departments': departmentsWithSavoie } });
    await press('Département');
    await press('Savoie');
    expect(await screen.findByText('Savoie (73)')).toBeOnTheScreen();
  });

  it('forgets the remembered e-mail address', async () => {
    const phone = await openSettings({ settings: { rememberedEmail: 'camille@example.org' } });
    await press('Oublier cette adresse');
    await restartApp(phone, 'settings');
    expect(await screen.findByText('Aucune')).toBeOnTheScreen();
  });
});

describe('delete-all', () => {
  it('deletes nothing when cancelled', async () => {
    const phone = await openSettings();
    await press('Supprimer toutes mes données');
    await press('Annuler');
    await restartApp(phone, 'settings');
    expect(await screen.findByText('Isère (38)')).toBeOnTheScreen();
  });

  it('removes files, keys and scheduled notifications without a network', async () => {
    const phone = await openSettings();
    await phone.api.stop();
    await phone.documentFiles.write('vault/front.bin', new Uint8Array([1]));
    await phone.cacheFiles.write('forms/blank.pdf', new Uint8Array([1]));
    await phone.secureStorage.write('vaultKey', 'key');
    await phone.notifications.schedule({ id: 'reminder' }, new Date('2099-01-01'));
    await deleteAllData();
    expect([
      await phone.documentFiles.read('vault/front.bin'),
      await phone.cacheFiles.read('forms/blank.pdf'),
      await phone.secureStorage.read('vaultKey'),
      await phone.secureStorage.read('installationToken'),
      ...phone.notifications.scheduled.keys(),
    ]).toEqual([null, null, null, null]);
  });

  it('deletes the push registration', async () => {
    const phone = await openSettings();
    await deleteAllData();
    expect(phone.api.listRequests('DELETE /pushRegistration')).not.toEqual([]);
  });

  it('stores nothing from a request that was in flight', async () => {
    const pendingResponses = [];
    const routes = { 'GET /offices': (_request, response) => pendingResponses.push(response) };
    const phone = await openSettings({ routes });
    await waitFor(() => expect(pendingResponses).toHaveLength(1));
    await deleteAllData();
    await waitFor(() => expect(pendingResponses[0].destroyed).toBe(true));
    await screen.unmountAsync();
    expect(
      await accessDatabase(phone, (database) => database.execute('SELECT * FROM query_cache')),
    ).toEqual([]);
  });

  it('says so when a file cannot be removed', async () => {
    const phone = await createPhone();
    jest.spyOn(phone.documentFiles, 'removeDirectory').mockRejectedValue(new Error('I/O error'));
    await launchApp(phone, 'settings');
    await deleteAllData();
    expect(await screen.findByText(/n’ont pas pu être supprimées/)).toBeOnTheScreen();
  });
});

it('offers a retry when the database cannot be opened', async () => {
  const phone = await createPhone();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(phone.sqlDriver, 'open').mockRejectedValueOnce(new Error('Disk I/O error'));
  render(<App services={phone} />);
  await press('Réessayer');
  expect(await findTab('Accueil')).toBeOnTheScreen();
  consoleError.mockRestore();
});
