import type { FormDefinition, FormValues } from '@parvis/contract/forms/definition';
import { getPrintedValues } from '../../domain/forms/validation';
import { ApiError } from '../api/api-error';
import type { Session } from '../session';
import { loadBlankForm, type BlankForm } from './blank-forms';

export interface PdfFile {
  filename: string;
  bytes: Uint8Array;
}

/** `file` is the filled form, or the sheet of answers when the form could not be filled. */
export interface FormOutput {
  status: 'filled' | 'mismatched' | 'unavailable';
  file: PdfFile;
}

export async function loadBlankPdfFile(session: Session, code: string): Promise<PdfFile> {
  const { version, bytes } = await loadBlankForm(session, code);
  return { filename: `cerfa-${code}-${version}.pdf`, bytes };
}

async function findBlankForm(session: Session, code: string): Promise<BlankForm | null> {
  try {
    return await loadBlankForm(session, code);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

export async function createFormOutput(
  session: Session,
  definition: FormDefinition,
  fields: FormValues,
  now: Date,
): Promise<FormOutput> {
  const [{ fillForm, createAnswerSheet }, blankForm, fontBytes] = await Promise.all([
    import('../pdf/pdf-writers'),
    findBlankForm(session, definition.code),
    session.services.loadPdfFont(),
  ]);
  const values = getPrintedValues(definition, fields, now);
  const filledBytes = blankForm && (await fillForm({ definition, blankForm, values, fontBytes }));
  const baseName = `cerfa-${definition.code}-${definition.version}`;
  if (filledBytes) {
    return { status: 'filled', file: { filename: `${baseName}-rempli.pdf`, bytes: filledBytes } };
  }
  const bytes = await createAnswerSheet(definition, fields, fontBytes, now);
  return {
    status: blankForm ? 'mismatched' : 'unavailable',
    file: { filename: `${baseName}-reponses.pdf`, bytes },
  };
}
