import type { UseQueryOptions } from '@tanstack/react-query';
import {
  findBlankFormRecord,
  saveBlankFormRecord,
  type BlankFormRecord,
} from '../../storage/forms/blank-forms';
import { ApiError } from '../api/api-error';
import type { Session } from '../session';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const STALE_TIME_MS = 60_000;
const NOT_MODIFIED_STATUS = 304;

export interface BlankForm extends BlankFormRecord {
  bytes: Uint8Array;
}

/** In the document store, which the system never empties. A new PDF gets a new path. */
function getFilePath({ code, sha256 }: BlankFormRecord): string {
  return `forms/${code}-${sha256}.pdf`;
}

async function readCachedForm(
  { database, services }: Session,
  code: string,
): Promise<BlankForm | null> {
  const record = await findBlankFormRecord(database, code);
  const bytes = record && (await services.documentFiles.read(getFilePath(record)));
  if (!record || !bytes) return null;
  const isIntact = (await services.crypto.computeSha256(bytes)) === record.sha256;
  return isIntact ? { ...record, bytes } : null;
}

/** Resolves with `cachedForm` if the server has nothing newer. */
async function downloadForm(
  { api, services }: Session,
  code: string,
  cachedForm: BlankForm | null,
): Promise<BlankForm> {
  try {
    const { bytes, headers } = await api.requestBytes({
      path: `forms/${code}`,
      headers: cachedForm
        ? { 'If-None-Match': `"${cachedForm.version}-${cachedForm.sha256}"` }
        : undefined,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    const version = String(headers['x-form-version']);
    const sha256 = await services.crypto.computeSha256(bytes);
    if (/^\d\d$/.test(version) && sha256 === headers['x-form-sha256']) {
      return { code, version, sha256, bytes };
    }
    throw new ApiError('invalid_response', `Form ${code} lacks its version or fails its SHA-256`);
  } catch (error) {
    const isCurrent = error instanceof ApiError && error.details.status === NOT_MODIFIED_STATUS;
    if (isCurrent && cachedForm) return cachedForm;
    throw error;
  }
}

async function refreshCachedForm(session: Session, code: string): Promise<BlankFormRecord> {
  const { database, services } = session;
  const cachedForm = await readCachedForm(session, code);
  const { bytes, ...record } = await downloadForm(session, code, cachedForm);
  const hasNewContent = record.sha256 !== cachedForm?.sha256;
  if (hasNewContent) await services.documentFiles.write(getFilePath(record), bytes);
  await saveBlankFormRecord(database, record);
  if (hasNewContent && cachedForm) await services.documentFiles.remove(getFilePath(cachedForm));
  return record;
}

/** Brings the phone's copy of a blank form up to date. A failure leaves that copy as it is. */
export function createBlankFormQuery(
  session: Session,
  code: string,
): UseQueryOptions<BlankFormRecord> {
  return {
    queryKey: ['blankForm', code],
    queryFn: () => refreshCachedForm(session, code),
    staleTime: STALE_TIME_MS,
  };
}

/** The phone's copy, or else a download. Rejects with an `ApiError` if there is neither. */
export async function loadBlankForm(session: Session, code: string): Promise<BlankForm> {
  const cachedForm = await readCachedForm(session, code);
  if (cachedForm) return cachedForm;
  await session.queryClient.fetchQuery({ ...createBlankFormQuery(session, code), staleTime: 0 });
  const downloadedForm = await readCachedForm(session, code);
  if (!downloadedForm) throw new Error(`Form ${code} is unreadable after its download`);
  return downloadedForm;
}
