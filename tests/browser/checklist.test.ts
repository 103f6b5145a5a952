import { collectConsoleErrors } from '../../dev/browser/layout-audit';
import { setUpBrowser } from '../support/browser';

const fixture = setUpBrowser();

it('keeps a checklist ticked on a fresh install after a reload', async () => {
  const app = await fixture.openApp();
  await app.completeOnboarding();
  await app.tap('Rechercher une démarche');
  await app.page.getByRole('searchbox').fill('renouveler pasport');
  await app.tap('Renouveler un passeport, Adulte');
  await app.tap('Répondre aux questions');
  await app.tap('Chez un proche', 'radio');
  await app.tap('Voir mes 7 pièces');
  await app.tap('Attestation d’hébergement', 'checkbox');
  await app.tap('Retour');
  await app.waitForText('1 / 7');

  await app.open('procedures/passport-adult-renewal');

  const checkbox = app.page.getByRole('checkbox', { name: 'Attestation d’hébergement' });
  expect(await checkbox.isChecked()).toBe(true);
});

it('raises no error while fast typing shrinks the list', async () => {
  const app = await fixture.openApp();
  await app.completeOnboarding();
  const errors = collectConsoleErrors(app.page);
  await app.tap('Rechercher une démarche');

  for (const query of ['passeport de mon fils', 'carte grise perdue', 'renew student permit']) {
    await app.page.getByRole('searchbox').clear();
    await app.page.getByRole('searchbox').pressSequentially(query);
  }
  await app.waitForText('Titre de séjour étudiant');

  expect(errors).toEqual([]);
});
