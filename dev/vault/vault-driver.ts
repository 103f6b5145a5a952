import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import { commonStrings } from '../../src/constants/i18n/common';
import { photoStrings } from '../../src/constants/i18n/photos';
import { vaultStrings } from '../../src/constants/i18n/vault';
import { vaultEditorStrings } from '../../src/constants/i18n/vault-editor';
import { addDays, getCalendarDate } from '../../src/domain/calendar-date';
import type { DocumentSide } from '../../src/domain/vault/document';
import type { AppDriver } from '../browser/app-driver';

export interface SampleDocument {
  type: VaultDocumentType;
  front: Buffer;
  back?: Buffer;
  label?: string;
  number?: string;
  daysToExpiry?: number;
}

export function openVaultTab(app: AppDriver): Promise<void> {
  return app.tap(commonStrings[app.language].tabs.Vault, 'tab');
}

/** Matches the whole name, because in English "Back" also names a side of the document. */
export function goBack(app: AppDriver): Promise<void> {
  return app.tap(new RegExp(`^${commonStrings[app.language].back}$`));
}

async function choosePhoto(app: AppDriver, side: DocumentSide, buffer: Buffer): Promise<void> {
  const label = vaultEditorStrings[app.language][side];
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(`${photoStrings[app.language].sources.library}, ${label}`);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.page.getByRole('img', { name: label }).first().waitFor();
}

/** Fills the open editor. */
export async function fillDocument(app: AppDriver, document: SampleDocument): Promise<void> {
  const strings = vaultEditorStrings[app.language];
  await app.tap(vaultStrings[app.language].types[document.type], 'radio');
  await choosePhoto(app, 'front', document.front);
  if (document.back) await choosePhoto(app, 'back', document.back);
  if (document.label) await app.fill(strings.label, document.label);
  if (document.number) await app.fill(strings.number, document.number);
  if (document.daysToExpiry !== undefined) {
    await app.tap(strings.expiresOn);
    await app.fill(strings.expiresOn, addDays(getCalendarDate(new Date()), document.daysToExpiry));
    await app.tap(strings.expiresOn);
  }
}

export async function saveDocument(app: AppDriver): Promise<void> {
  const button = app.page.getByRole('button', { name: vaultEditorStrings[app.language].save });
  await button.click();
  await button.waitFor({ state: 'detached' });
}

/** Starts and ends on the vault's list. */
export async function addDocument(app: AppDriver, document: SampleDocument): Promise<void> {
  await app.tap(vaultStrings[app.language].add);
  await fillDocument(app, document);
  await saveDocument(app);
}
