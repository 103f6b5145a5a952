import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { drawSpecimenPhoto } from '../../dev/vault/specimen-photo';
import { createImageInput } from '../../src/services/vault/drafts';
import { createVault } from '../../src/services/vault/vault';
import { saveDocument } from '../../src/services/vault/write-documents';
import { openDatabase } from '../../src/storage/database';
import { listRecords } from '../../src/storage/vault/records';

/** Distinct recognisable bytes, for tests that never decode the image. */
export function createPhoto(name) {
  const encodeText = (text) => new Uint8Array(Buffer.from(text));
  return {
    bytes: encodeText(`full-size image of ${name}`),
    thumbnailBytes: encodeText(`thumbnail of ${name}`),
  };
}

export async function createJpegPhoto(color) {
  const bytes = new Uint8Array(await drawSpecimenPhoto(color));
  return { bytes, thumbnailBytes: bytes };
}

/** `front` and `back` are photos. */
export function buildInput({ front = createPhoto('front'), back = null, ...fields } = {}) {
  return {
    type: 'id_card',
    label: '',
    number: null,
    expiresOn: null,
    remindDaysBefore: 60,
    front: createImageInput(front),
    back: back && createImageInput(back),
    ...fields,
  };
}

/** Saves a document while the app is not running, and returns its record. */
export async function storeDocument(phone, fields = {}) {
  const database = await openDatabase(phone.sqlDriver);
  try {
    const previousIds = (await listRecords(database)).map(({ id }) => id);
    await saveDocument(createVault({ services: phone, database }), null, buildInput(fields));
    return (await listRecords(database)).find(({ id }) => !previousIds.includes(id));
  } finally {
    await database.close();
  }
}

/** The content of every file under `directory`, the database included. */
export function readAllFiles(directory) {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true });
  return Buffer.concat(
    files
      .filter((file) => file.isFile())
      .map((file) => readFileSync(path.join(file.parentPath, file.name))),
  );
}
