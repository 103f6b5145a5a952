import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { secureBaseUrlSchema } from '../shared/addresses';
import { downloadUrl } from '../shared/download';
import { readSource } from '../shared/read-source';
import { readSettings, type Environment } from '../shared/settings';

/** A form is stored in one commit, which the Firestore emulator limits to 4 MiB. */
const MAX_FORM_BYTE_COUNT = 4_000_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;

const settingsSchema = z.object({ FORM_SOURCE_URL: secureBaseUrlSchema });

export type FormEdition = Pick<ProcedureForm, 'code' | 'version'>;

export interface FormSource {
  /** The entries of the source that no procedure names. */
  skippedFilenames: string[];
  /** Resolves with null if the source has no such form. */
  readForm(form: FormEdition): Promise<Buffer | null>;
}

export function getFormFilename({ code, version }: FormEdition): string {
  return `cerfa-${code}-${version}.pdf`;
}

export async function openDirectorySource(
  directory: string,
  forms: FormEdition[],
): Promise<FormSource> {
  const filenames = await readdir(directory);
  const expectedFilenames = forms.map(getFormFilename);
  if (!expectedFilenames.some((filename) => filenames.includes(filename))) {
    throw new Error(`${directory} holds none of ${expectedFilenames.join(', ')}`);
  }
  return {
    skippedFilenames: filenames.filter((name) => !expectedFilenames.includes(name)).sort(),
    async readForm(form) {
      const filename = getFormFilename(form);
      if (!filenames.includes(filename)) return null;
      return readSource(path.join(directory, filename), MAX_FORM_BYTE_COUNT);
    },
  };
}

export function openOfficialSource(environment: Environment): FormSource {
  const { FORM_SOURCE_URL } = readSettings(environment, settingsSchema);
  return {
    skippedFilenames: [],
    async readForm({ code, version }) {
      const url = `${FORM_SOURCE_URL}/cerfa_${code}.do`;
      const response = await downloadUrl(url, {
        maxByteCount: MAX_FORM_BYTE_COUNT,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        acceptedStatuses: [404],
      });
      if (response.status === 404) return null;
      // The address always serves the latest version, which only the filename reveals.
      const servedVersion = response.headers
        .get('Content-Disposition')
        ?.match(new RegExp(`${code}[-_](\\d{2})\\b`))?.[1];
      if (servedVersion && servedVersion !== version) {
        throw new Error(`${url} serves version ${servedVersion}; the procedures name ${version}`);
      }
      return response.bytes;
    },
  };
}
