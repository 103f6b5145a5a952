import { commonStrings } from '../../../src/constants/i18n/common';
import { vaultStrings } from '../../../src/constants/i18n/vault';
import { vaultEditorStrings } from '../../../src/constants/i18n/vault-editor';
import { vaultRenewalStrings } from '../../../src/constants/i18n/vault-renewal';
import { vaultShareStrings } from '../../../src/constants/i18n/vault-share';
import { drawSpecimenPhoto } from '../../vault/specimen-photo';
import { addDocument, goBack, openVaultTab, saveDocument } from '../../vault/vault-driver';
import type { Tour } from '../tour';

export const tour: Tour = async (app, capture) => {
  const strings = vaultStrings[app.language];
  const renewal = vaultRenewalStrings[app.language];
  const common = commonStrings[app.language];
  const editor = vaultEditorStrings[app.language];
  await app.completeOnboarding();
  await openVaultTab(app);
  await addDocument(app, {
    type: 'id_card',
    front: await drawSpecimenPhoto('#203C96'),
    back: await drawSpecimenPhoto('#565C70'),
    number: 'X4RTBPFW4',
    daysToExpiry: 30,
  });
  await addDocument(app, {
    type: 'passport',
    front: await drawSpecimenPhoto('#7A2436'),
    label: 'Passeport d’Inès',
    daysToExpiry: -70,
  });
  await addDocument(app, {
    type: 'driving_licence',
    front: await drawSpecimenPhoto('#0B6470'),
    daysToExpiry: 2700,
  });
  await app.open('vault');
  await app.waitForText(strings.documentCount(3));
  await capture('list');
  await app.tap(renewal.prepare);
  await capture('renewal-choice');
  await app.tap(renewal.options.adult.title);
  await app.scrollToText(new RegExp(`^${renewal.match.present(strings.typeNouns.id_card)}`));
  await capture('checklist-match');

  await goBack(app);
  await app.tap(/^Passeport d’Inès/);
  await capture('document-expired');
  await goBack(app);
  await app.tap(strings.statuses.expires_soon);
  await capture('document');
  await app.tap(common.edit);
  await app.scrollToText(editor.back);
  await capture('edit');
  await app.fill(editor.remindDaysBefore, '999');
  await app.tap(editor.expiresOn);
  await app.tap(editor.save);
  await app.scrollToText(editor.errors.remindDaysBefore);
  await capture('edit-invalid');
  await app.fill(editor.remindDaysBefore, '60');
  await saveDocument(app);
  await app.tap(strings.enlarge(strings.sides.front));
  await capture('viewer');
  await app.tap(strings.sides.back, 'tab');
  await app.page.getByRole('img', { name: strings.sides.back }).first().waitFor();
  await capture('viewer-back');
  await app.tap(strings.zoomIn);
  await capture('viewer-zoomed');
  await goBack(app);
  await app.tap(common.share);
  await app.fill(vaultShareStrings[app.language].recipient, 'Agence des Alpes');
  await capture('share');
  await goBack(app);
  await app.page.getByRole('button', { name: strings.deletion.action }).scrollIntoViewIfNeeded();
  await capture('document-facts');
  await app.tap(strings.deletion.action);
  await capture('delete');
};
