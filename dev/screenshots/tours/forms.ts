import { commonStrings } from '../../../src/constants/i18n/common';
import { fieldProblemStrings, formStrings } from '../../../src/constants/i18n/forms';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

const BLANK_FORM_URL = '**/europe-west1/api/forms/**';

async function fillFields(app: AppDriver, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await app.fill(label, value);
}

const tourTransferCertificate: Tour = async (app, capture) => {
  const strings = formStrings[app.language];
  await app.open('procedures/vehicle-sale');
  await app.waitForText(strings.downloaded);
  await app.scrollToText(strings.sectionTitle, 'start');
  await capture('procedure-forms');
  await app.page.getByRole('button', { name: strings.fill }).first().click();
  await app.waitForText('Le véhicule');
  await capture('first-step');
  await fillFields(app, {
    Immatriculation: 'ab123cd',
    'Date de première immatriculation': '31/02/2016',
  });
  await app.tap(strings.next);
  await app.waitForText(fieldProblemStrings[app.language].nonexistentDate);
  await capture('errors');
  await fillFields(app, {
    'Date de première immatriculation': '01022016',
    'Numéro d’identification (VIN)': 'VF1RFB00X57123456',
  });
  await app.tap(strings.next);
  await fillFields(app, {
    Marque: 'Renault',
    'Type, variante, version': 'M10RENVP',
    'Genre national': 'VP',
    'Kilométrage au compteur': '128450',
  });
  await app.tap(strings.next);
  await app.tap('AB-123-CD', 'radio');
  await app.fill('Numéro de formule', '2016AB12345');
  await capture('choice');
  await app.tap(strings.next);
  await fillFields(app, { 'Nom de naissance': 'N’Diaye', Prénoms: 'Camille' });
  await app.tap('Féminin', 'radio');
  await capture('person');
  await app.tap(strings.next);
  await fillFields(app, {
    'Numéro et voie': '12 bis rue des Lilas',
    'Code postal': '38000',
    Commune: 'Grenoble',
  });
  await app.tap(strings.next);
  await app.tap('non-gage', 'checkbox');
  await app.tap('à la main', 'radio');
  await capture('checkboxes');
  await app.tap(strings.next);
  await app.waitForText('La signature');
  await app.tap(strings.next);
  await app.waitForText(strings.review.readyTitle);
  await capture('review');
  await app.tap(strings.leave);
  await app.waitForText(strings.draft.ready);
  await app.scrollToText(strings.sectionTitle, 'start');
  await capture('draft-list');
};

const tourSheets: Tour = async (app, capture) => {
  const strings = formStrings[app.language];
  await app.tap(strings.blankPdf);
  await app.waitForText(strings.pdf.stored);
  await capture('blank-form');
  await app.tap(commonStrings[app.language].close);
  await app.tap(strings.draft.deleteLabel('AB-123-CD'));
  await app.waitForText(strings.draft.deleteTitle);
  await capture('delete-draft');
};

const tourFallbacks: Tour = async (app, capture) => {
  const strings = formStrings[app.language];
  await app.failApi('forms');
  await app.open('forms/13757');
  await app.waitForText(strings.reuse.title);
  await capture('reuse');
  await app.tap('Camille N’Diaye');
  await app.tap(strings.next);
  await app.waitForText('Son adresse');
  await app.tap(strings.next);
  await fillFields(app, {
    'Nom et prénom, ou raison sociale': 'Garage du Vercors',
    'Démarche confiée': 'Déclaration de cession',
  });
  await app.tap(strings.next);
  await app.tap('AB-123-CD');
  await app.tap(strings.next);
  await app.waitForText('La signature');
  await app.tap(strings.next);
  await app.waitForText(strings.review.unavailableTitle);
  await capture('review-offline');
  await app.tap(strings.blankPdf);
  await app.waitForText(strings.pdf.downloadFailedTitle);
  await capture('blank-form-offline');
  await app.tap(commonStrings[app.language].close);

  await app.page.route(BLANK_FORM_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), 'x-form-version': '04' } });
  });
  await app.tap(commonStrings[app.language].retry);
  await app.waitForText(strings.review.mismatchedTitle);
  await capture('review-changed-form');
  await app.tap(strings.review.answerSheet);
  await capture('answer-sheet');
  await app.open('forms/00000');
  await app.waitForText(strings.notFound.title);
  await capture('not-found');
};

export const tour: Tour = async (app, capture) => {
  await app.completeOnboarding();
  await tourTransferCertificate(app, capture);
  await tourSheets(app, capture);
  await tourFallbacks(app, capture);
};
