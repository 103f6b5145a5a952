import { findFormDefinition } from '@parvis/content/forms/catalogue';
import { waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSampleValues } from '../../../dev/forms/sample-values';
import { createSpecimen } from '../../../dev/forms/specimen';
import { saveDraft } from '../../../src/storage/forms/drafts';
import { accessDatabase, createPhone } from '../app';

/** An API stub handler that serves `bytes` as `GET forms/:code` does. */
export function createPdfRoute(bytes, version, headers = {}) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return (_request, response) =>
    response
      .set({ ETag: `"${version}-${sha256}"`, 'X-Form-Version': version, 'X-Form-Sha256': sha256 })
      .set(headers)
      .send(Buffer.from(bytes));
}

/** A phone whose API serves the specimen of the transfer certificate, `phone.specimen`. */
export async function createFormPhone() {
  const definition = findFormDefinition('15776');
  const specimen = await createSpecimen(definition, definition);
  const phone = await createPhone({
    language: 'en',
    routes: { 'GET /forms/15776': createPdfRoute(specimen, '02') },
  });
  return { ...phone, specimen };
}

/** Stores a complete transfer certificate at its review, with the id `draft`. */
export function storeDraft(phone, { fields = {}, stepId = 'review' } = {}) {
  const draft = {
    id: 'draft',
    formCode: '15776',
    fields: { ...createSampleValues(findFormDefinition('15776')), ...fields },
    stepId,
    updatedAt: '2027-01-10T09:00:00.000Z',
  };
  return accessDatabase(phone, (database) => saveDraft(database, draft));
}

/** The bytes of the file that was last handed to `exportMock`. */
export async function readExportedPdf(exportMock) {
  await waitFor(() => expect(exportMock).toHaveBeenCalled());
  return readFileSync(new URL(exportMock.mock.lastCall[0], 'file://').pathname);
}
