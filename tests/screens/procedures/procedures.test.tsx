import { act, screen, waitFor } from '@testing-library/react-native';
import { listCachedQueries, saveCachedQuery } from '../../../src/storage/query-cache';
import {
  accessDatabase,
  createPhone,
  launchApp,
  press,
  pressTab,
  restartApp,
  typeText,
} from '../../support/app';
import { getProcedure } from '../../support/procedures';

const RENEWAL_PATH = 'procedures/passport-adult-renewal';
const renewal = getProcedure('passport-adult-renewal');

function findCheckbox(name) {
  return screen.findByRole('checkbox', { name });
}

async function openRenewal(options = {}) {
  const phone = await createPhone(options);
  await launchApp(phone, RENEWAL_PATH);
  return phone;
}

async function answerQuestions(...labels) {
  await press('Répondre aux questions');
  for (const label of labels) await press(label, 'radio');
  await press(/^Voir mes/);
}

describe('the list', () => {
  it('finds a procedure from the search field of Home', async () => {
    await launchApp(await createPhone());
    await press('Rechercher une démarche');
    await typeText('Rechercher une démarche', 'j’ai perdu mon permis');
    expect(await screen.findByText('Permis de conduire perdu')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await launchApp(await createPhone(), 'procedures');
    await pressTab('Armes');
    expect(await screen.findByText('Passer le permis de chasser')).toBeOnTheScreen();
    expect(screen.queryByText('Renouveler un passeport')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await launchApp(await createPhone(), 'procedures');
    await typeText('Rechercher une démarche', 'xylophone');
    expect(await screen.findByText('Aucune démarche trouvée')).toBeOnTheScreen();
  });

  it('shows the progress of a started procedure', async () => {
    const phone = await openRenewal();
    await press('Photo d’identité', 'checkbox');
    await restartApp(phone, 'procedures');
    expect(await screen.findByText('1 / 5')).toBeOnTheScreen();
  });

  it.each([
    ['down', (_request, response) => response.socket.destroy()],
    ['slow', () => undefined],
    ['returning HTML', (_request, response) => response.send('<h1>Portail captif</h1>')],
    ['returning an empty list', []],
  ])('shows the bundled catalogue with the server %s', async (_name, route) => {
    const phone = await createPhone({ routes: { 'GET /procedures': route } });
    await launchApp(phone, 'procedures');
    await waitFor(() => expect(phone.api.listRequests('GET /procedures')).not.toEqual([]));
    expect(screen.getByText('50 fiches, même hors ligne')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  it('says that answers refine the list', async () => {
    await openRenewal();
    expect(await screen.findByText(/Vos réponses précisent la liste/)).toBeOnTheScreen();
  });

  it('follows the answers', async () => {
    await openRenewal();
    await answerQuestions('Chez un proche qui m’héberge');
    expect(await findCheckbox('Attestation d’hébergement')).toBeOnTheScreen();
  });

  it('shows a child’s passport fee once the age is known', async () => {
    const { questions } = getProcedure('passport-minor-renewal');
    const [youngestOption] = questions.find(({ label }) => /âge/.test(label)).options;
    await launchApp(await createPhone(), 'procedures/passport-minor-renewal');
    await answerQuestions(youngestOption.label);
    expect(await findCheckbox(/Timbre fiscal de 17\s€/)).toBeOnTheScreen();
  });

  it('keeps ticks and answers after a restart', async () => {
    const phone = await openRenewal();
    await answerQuestions('Chez un proche qui m’héberge');
    await press('Attestation d’hébergement', 'checkbox');
    await restartApp(phone, RENEWAL_PATH);
    expect(await findCheckbox('Attestation d’hébergement')).toBeChecked();
  });

  it('keeps a tick through a content update', async () => {
    const phone = await openRenewal();
    await press('Photo d’identité', 'checkbox');
    const requiredDocs = [
      { id: 'new', label: 'Nouvelle pièce' },
      { id: 'photo', label: 'Photo numérique' },
    ];
    phone.api.routes['GET /procedures'] = [{ ...renewal, requiredDocs }];
    await restartApp(phone, RENEWAL_PATH);
    expect(await findCheckbox('Photo numérique')).toBeChecked();
  });

  it('keeps a published fee after a restart without the server', async () => {
    const fees = [{ amountEur: 99, detail: 'Nouveau tarif.' }];
    const phone = await openRenewal({ routes: { 'GET /procedures': [{ ...renewal, fees }] } });
    await screen.findByText('Nouveau tarif.');
    await phone.api.stop();
    await restartApp(phone, RENEWAL_PATH);
    expect(await screen.findByText('Nouveau tarif.')).toBeOnTheScreen();
  });

  it('does not call a file complete while a question is open', async () => {
    await openRenewal();
    for (const name of [
      'Passeport actuel',
      'Photo d’identité',
      /pré-demande$/,
      /^Timbre/,
      'Justificatif de domicile',
    ]) {
      await press(name, 'checkbox');
    }
    expect(screen.queryByText('Votre dossier est complet')).toBeNull();
    await answerQuestions('Périmé depuis moins de 5 ans', 'Dans un logement à mon nom', 'Non');
    expect(await screen.findByText('Votre dossier est complet')).toBeOnTheScreen();
  });

  it('resets after a confirmation', async () => {
    await openRenewal();
    await press('Photo d’identité', 'checkbox');
    await press('Tout réinitialiser');
    await press('Réinitialiser');
    expect(await findCheckbox('Photo d’identité')).not.toBeChecked();
  });

  it('shares as text', async () => {
    const phone = await openRenewal();
    await press('Passeport actuel', 'checkbox');
    await press('Partager');
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('☑ Passeport actuel\n☐ Photo'),
    );
  });
});

describe('the detail', () => {
  it('opens the official source', async () => {
    const phone = await openRenewal();
    await press('Voir la fiche officielle', 'link');
    expect(phone.links.openWebPage).toHaveBeenCalledWith(renewal.source.url);
  });

  it('opens the appointment page', async () => {
    const phone = await openRenewal();
    await pressTab('Où aller');
    await press('Trouver un rendez-vous en mairie', 'link');
    expect(phone.links.openWebPage).toHaveBeenCalledWith(
      'https://rendezvouspasseport.ants.gouv.fr/',
    );
  });

  it('dials the number of a telephone appointment', async () => {
    const option = {
      kind: 'appointment_phone',
      label: 'Appeler la mairie',
      phone: '04 76 76 36 36',
    };
    const phone = await openRenewal({
      routes: { 'GET /procedures': [{ ...renewal, onlineOptions: [option] }] },
    });
    await pressTab('Où aller');
    await press(/^Appeler la mairie/, 'link');
    expect(phone.links.openUrl).toHaveBeenCalledWith('tel:0476763636');
  });

  it('closes its sheet when a notification opens another screen', async () => {
    const phone = await openRenewal();
    await press('Recevoir le dossier par e-mail');
    await screen.findByLabelText('Adresse e-mail');
    await act(async () => phone.notifications.tapNotification('parvis://emergency'));
    expect(screen.queryByLabelText('Adresse e-mail')).toBeNull();
  });

  it('opens a link to a procedure that only the cached catalogue has', async () => {
    const phone = await createPhone();
    const data = [{ ...renewal, id: 'published-later', title: 'Démarche publiée' }];
    await accessDatabase(phone, (database) =>
      saveCachedQuery(database, { queryKey: ['procedures'], data, updatedAt: Date.now() }),
    );
    await launchApp(phone, 'procedures/published-later');
    expect(screen.getByText('Démarche publiée')).toBeOnTheScreen();
  });

  it('explains a link to a procedure that does not exist', async () => {
    await launchApp(await createPhone(), 'procedures/withdrawn');
    expect(await screen.findByText('Cette démarche n’existe plus')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('offers to resume the procedure in progress', async () => {
    const phone = await openRenewal();
    await press('Photo d’identité', 'checkbox');
    await restartApp(phone);
    await press('À reprendre, Renouveler un passeport, 1 pièce sur 5');
    expect(await findCheckbox('Photo d’identité')).toBeChecked();
  });

  it('shows the resume card on its first frame', async () => {
    const phone = await openRenewal();
    await press('Photo d’identité', 'checkbox');
    await waitFor(async () => {
      const [summary] = await accessDatabase(phone, (database) =>
        listCachedQueries(database, ['resumeSummary']),
      );
      expect(summary.data.doneCount).toBe(1);
    });
    jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
    await restartApp(phone);
    expect(screen.getByText('À reprendre')).toBeOnTheScreen();
    jest.mocked(requestAnimationFrame).mockRestore();
  });

  it('opens the department’s website', async () => {
    const phone = await createPhone();
    await launchApp(phone);
    await press('Site de la préfecture');
    expect(phone.links.openWebPage).toHaveBeenCalledWith('https://www.isere.gouv.fr');
  });

  it('fetches the offices before their screen is opened', async () => {
    const phone = await createPhone();
    await launchApp(phone);
    await waitFor(() => expect(phone.api.listRequests('GET /offices')).toHaveLength(1));
  });
});
