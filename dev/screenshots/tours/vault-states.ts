import { commonStrings } from '../../../src/constants/i18n/common';
import { photoStrings } from '../../../src/constants/i18n/photos';
import { vaultStrings } from '../../../src/constants/i18n/vault';
import { vaultEditorStrings } from '../../../src/constants/i18n/vault-editor';
import { vaultLockStrings } from '../../../src/constants/i18n/vault-lock';
import { vaultRenewalStrings } from '../../../src/constants/i18n/vault-renewal';
import { PREVIEW_STORAGE_KEYS } from '../../stand-ins/preview/preview-storage-keys';
import { drawSpecimenPhoto } from '../../vault/specimen-photo';
import { fillDocument, goBack, openVaultTab, saveDocument } from '../../vault/vault-driver';
import type { Tour } from '../tour';

const visitEditor: Tour = async (app, capture) => {
  const strings = vaultEditorStrings[app.language];
  const common = commonStrings[app.language];
  await app.tap(vaultStrings[app.language].empty.action);
  await app.waitForText(strings.sections.type);
  await capture('editor');
  await app.tap(strings.save);
  await app.tap(`${photoStrings[app.language].sources.camera}, ${strings.front}`);
  await capture('editor-errors');
  const front = await drawSpecimenPhoto('#6139A8');
  await fillDocument(app, { type: 'residence_permit', front, daysToExpiry: 100 });
  await app.page.getByText(vaultStrings[app.language].remindersOff.text).scrollIntoViewIfNeeded();
  await capture('editor-details');
  await app.page.getByText(strings.sections.type).scrollIntoViewIfNeeded();
  await capture('editor-filled');
  await goBack(app);
  await capture('editor-discard');
  await app.tap(common.cancel);
  await saveDocument(app);
};

/** The app ends while the picker is open, as Android may end it. */
const visitInterruptedDraft: Tour = async (app, capture) => {
  const { add, types, draft } = vaultStrings[app.language];
  const { front, discard } = vaultEditorStrings[app.language];
  await app.tap(add);
  await app.tap(types.passport, 'radio');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(`${photoStrings[app.language].sources.library}, ${front}`);
  await fileChooser;
  await app.open('vault');
  await app.waitForText(draft.title);
  await capture('list-draft');
  await app.tap(draft.resume);
  await app.waitForText(vaultEditorStrings[app.language].sections.type);
  await goBack(app);
  await app.tap(discard.action);
};

const visitUnavailableKeychain: Tour = async (app, capture) => {
  const storageKey = PREVIEW_STORAGE_KEYS.isKeychainUnavailable;
  await app.page.evaluate(`localStorage.setItem('${storageKey}', 'true')`);
  await app.open('vault');
  await app.waitForText(vaultStrings[app.language].unavailable.title);
  await capture('keychain-unavailable');
  await app.page.evaluate(`localStorage.removeItem('${storageKey}')`);
  await app.tap(commonStrings[app.language].retry);
};

const visitUnreadableDocument: Tour = async (app, capture) => {
  const { problems, statuses } = vaultStrings[app.language];
  await app.page.evaluate(`caches.delete('documents')`);
  await app.tap(statuses.valid);
  await app.waitForText(problems.damaged.title);
  await capture('damaged');
  await app.page.evaluate(`localStorage.removeItem('secure:vaultKey')`);
  await app.open('vault');
  await app.page.getByText(problems.key_lost.chip).scrollIntoViewIfNeeded();
  await capture('list-key-lost');
  await app.tap(problems.key_lost.chip);
  await capture('key-lost');
};

export const tour: Tour = async (app, capture) => {
  const strings = vaultStrings[app.language];
  const lock = vaultLockStrings[app.language];
  const common = commonStrings[app.language];
  await app.completeOnboarding();
  await app.setPermission('camera', 'blocked');
  await app.setPermission('notifications', 'blocked');
  await app.open('vault/unknown');
  await app.waitForText(strings.notFound.title);
  await capture('not-found');
  await app.tap(strings.notFound.action);
  await app.waitForText(strings.empty.title);
  await capture('empty');

  await visitEditor(app, capture);
  await app.open('vault');
  await app.waitForText(strings.remindersOff.title);
  await capture('list-permit');
  await app.tap(vaultRenewalStrings[app.language].prepare);
  await capture('renewal-permit');
  await app.tap(common.close);
  await visitInterruptedDraft(app, capture);
  await visitUnavailableKeychain(app, capture);
  await visitUnreadableDocument(app, capture);

  await app.open('settings');
  await app.tap(lock.settingTitle, 'switch');
  await capture('lock-setting');
  await openVaultTab(app);
  await app.waitForText(lock.lockedTitle);
  await capture('locked');
};
