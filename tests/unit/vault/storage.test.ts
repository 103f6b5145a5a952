import { createHash } from 'node:crypto';
import { renameSync } from 'node:fs';
import path from 'node:path';
import { createFormValues } from '../../../src/domain/vault/document-form';
import {
  createImageInput,
  pickDraftPhoto,
  readDraft,
  recoverDraftPhoto,
  saveDraft,
} from '../../../src/services/vault/drafts';
import { listDocuments, readImage } from '../../../src/services/vault/read-documents';
import { createVault } from '../../../src/services/vault/vault';
import {
  deleteDocument,
  removeOrphanedImages,
  saveDocument,
} from '../../../src/services/vault/write-documents';
import { createTestFileStore } from '../../support/file-store';
import { buildInput, createPhoto, readAllFiles } from '../../support/vault';
import { createVaultFixture } from '../../support/vault-fixture';

const FRONT = createPhoto('front');
const BACK = createPhoto('back');
const LABEL = 'Passeport d’Inès Ćosić';
const NUMBER = '19FR73542';

let vault;
let document;

const relaunchVault = () => (vault = { ...vault, ...createVault(vault) });
const listImageFiles = () => vault.services.documentFiles.listFiles('vault');
const readFront = ({ keyId, front }) => readImage(vault, keyId, front);

beforeEach(async () => {
  vault = await createVaultFixture();
  await saveDocument(
    vault,
    null,
    buildInput({ front: FRONT, back: BACK, label: LABEL, number: NUMBER }),
  );
  [document] = await listDocuments(vault);
  relaunchVault();
});

describe('encryption', () => {
  it('reads back the label and number', async () => {
    expect(await listDocuments(vault)).toMatchObject([
      { label: LABEL, number: NUMBER, problem: null },
    ]);
  });

  it('stores no image, label or number in plaintext or base64, drafts included', async () => {
    await saveDraft(vault, null, { label: LABEL, number: NUMBER, front: createImageInput(FRONT) });
    const storedBytes = readAllFiles(vault.directory);

    for (const secret of [FRONT.bytes, FRONT.thumbnailBytes, BACK.bytes, LABEL, NUMBER]) {
      expect(storedBytes.includes(Buffer.from(secret))).toBe(false);
      expect(storedBytes.includes(Buffer.from(secret).toString('base64'))).toBe(false);
    }
  });

  it('stores the SHA-256 of the image', () => {
    expect(document.front.sha256).toBe(createHash('sha256').update(FRONT.bytes).digest('hex'));
  });

  it('opens a document after the document directory moves', async () => {
    const movedDirectory = path.join(vault.directory, 'moved');
    renameSync(path.join(vault.directory, 'documents'), movedDirectory);
    vault.services.documentFiles = createTestFileStore(movedDirectory);

    expect(await readFront(document)).toEqual(FRONT.bytes);
  });
});

describe('damage', () => {
  it.each([
    ['truncated', (files) => files.write(document.front.path, new Uint8Array(5))],
    ['missing', (files) => files.remove(document.front.path)],
    [
      'swapped',
      async (files) => files.write(document.front.path, await files.read(document.back.path)),
    ],
  ])('reports a %s image as damaged', async (_name, damageFile) => {
    await damageFile(vault.services.documentFiles);

    await expect(readFront(document)).rejects.toMatchObject({ problem: 'damaged' });
  });

  it('lists a document whose details are damaged', async () => {
    await vault.database.execute(`UPDATE vault_documents SET sealed_details = 'AAAA'`);

    expect(await listDocuments(vault)).toMatchObject([{ id: document.id, problem: 'damaged' }]);
  });
});

describe('the key', () => {
  it('retains the documents of a lost key beside those of the next key', async () => {
    await vault.services.secureStorage.remove('vaultKey');

    await saveDocument(vault, null, buildInput());

    const problems = (await listDocuments(vault)).map(({ problem }) => problem);
    expect(problems).toEqual(expect.arrayContaining([null, 'key_lost']));
    expect(await listImageFiles()).toHaveLength(5);
  });

  it('is not replaced when the keychain fails', async () => {
    jest
      .spyOn(vault.services.secureStorage, 'read')
      .mockRejectedValueOnce(new Error('Unavailable'));

    await expect(saveDocument(vault, null, buildInput())).rejects.toThrow('Unavailable');

    expect(await readFront(document)).toEqual(FRONT.bytes);
  });

  it('is created once by concurrent saves', async () => {
    vault = await createVaultFixture();
    const write = jest.spyOn(vault.services.secureStorage, 'write');

    await Promise.all([saveDocument(vault, null, buildInput()), saveDraft(vault, null, {})]);

    expect(write).toHaveBeenCalledTimes(1);
  });
});

describe('writing', () => {
  const replacement = buildInput({ front: createPhoto('new front'), label: 'New label' });

  async function expectPreviousVersion() {
    expect(await listDocuments(vault)).toEqual([document]);
    expect(await readFront(document)).toEqual(FRONT.bytes);
    expect(await listImageFiles()).toHaveLength(3);
  }

  it('retains the stored images of an edited document', async () => {
    const stored = { kind: 'stored' };

    await saveDocument(vault, document.id, { ...replacement, front: stored, back: stored });

    const { front, back } = document;
    expect(await listDocuments(vault)).toMatchObject([{ label: 'New label', front, back }]);
  });

  it('removes the images that an edit replaces', async () => {
    await saveDocument(vault, document.id, replacement);

    expect(await listImageFiles()).toHaveLength(2);
  });

  it('retains the previous version if the disk fills in mid-save', async () => {
    const { documentFiles } = vault.services;
    const { write } = documentFiles;
    jest
      .spyOn(documentFiles, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(saveDocument(vault, document.id, replacement)).rejects.toThrow('ENOSPC');

    await expectPreviousVersion();
  });

  it('retains the previous version if the app crashes before the row is written', async () => {
    const { documentFiles } = vault.services;
    const { write } = documentFiles;
    await new Promise((signalCrash) => {
      jest.spyOn(documentFiles, 'write').mockImplementationOnce(async (filePath, bytes) => {
        signalCrash(await write(filePath, bytes));
        return new Promise(() => undefined);
      });
      void saveDocument(vault, document.id, replacement);
    });

    await removeOrphanedImages(relaunchVault());

    await expectPreviousVersion();
  });

  it('deletes the images with the document', async () => {
    await deleteDocument(vault, document.id);

    expect(await listImageFiles()).toEqual([]);
  });
});

describe('a photo taken while Android ended the app', () => {
  const target = { documentId: null, side: 'back' };
  const values = { ...createFormValues(null), label: LABEL };

  it('is added to the draft', async () => {
    const { photos } = vault.services;
    await new Promise((signalOpen) => {
      photos.pickPhoto.mockImplementation(() => new Promise(() => signalOpen(null)));
      void pickDraftPhoto(vault, 'camera', target, values);
    });
    photos.recoverPendingPhoto.mockResolvedValue(BACK);

    await recoverDraftPhoto(relaunchVault());

    expect(await readDraft(vault, null)).toEqual({ ...values, back: createImageInput(BACK) });
  });

  it('is not consumed if the vault’s picker had closed', async () => {
    await pickDraftPhoto(vault, 'camera', target, values);

    await recoverDraftPhoto(relaunchVault());

    expect(vault.services.photos.recoverPendingPhoto).not.toHaveBeenCalled();
  });
});
