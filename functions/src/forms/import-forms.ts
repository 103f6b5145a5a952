import { formatFormReference } from '@parvis/contract/forms/definition';
import { PDFDocument } from 'pdf-lib';
import type { CommandContext } from '../cli/command-context';
import { listProcedures } from '../procedures/repository';
import { saveBlankForm } from './repository';
import { openDirectorySource, openOfficialSource, type FormEdition } from './sources';

const PDF_TRAILER_BYTE_COUNT = 1024;

async function listNamedForms(context: CommandContext): Promise<FormEdition[]> {
  const forms = (await listProcedures(context)).flatMap((procedure) => procedure.forms);
  const formsByCode = new Map(forms.map((form) => [form.code, form]));
  return [...formsByCode.values()].sort((left, right) => left.code.localeCompare(right.code));
}

async function isCompletePdf(bytes: Buffer): Promise<boolean> {
  if (!bytes.subarray(-PDF_TRAILER_BYTE_COUNT).includes('%%EOF')) return false;
  try {
    return (await PDFDocument.load(bytes, { ignoreEncryption: true })).getPageCount() > 0;
  } catch {
    return false;
  }
}

/**
 * Imports each form that the procedures name, from `directory` or else from `FORM_SOURCE_URL`.
 * A form that fails keeps its stored PDF and does not stop the others; the call then rejects.
 */
export async function importForms(context: CommandContext, directory?: string): Promise<void> {
  const forms = await listNamedForms(context);
  const source = directory
    ? await openDirectorySource(directory, forms)
    : openOfficialSource(context.environment);
  const failures: string[] = [];

  for (const form of forms) {
    const name = formatFormReference(form);
    try {
      const bytes = await source.readForm(form);
      if (!bytes) {
        context.printLine(`Missing ${name}: the source has no file for it`);
        continue;
      }
      if (!(await isCompletePdf(bytes))) throw new Error('the file is not a complete PDF');
      const { sha256 } = await saveBlankForm(context, { ...form, bytes });
      context.printLine(`Imported ${name}: ${bytes.length} bytes, SHA-256 ${sha256}`);
    } catch (error) {
      failures.push(`${name}: ${error instanceof Error ? error.message : error}`);
    }
  }

  for (const filename of source.skippedFilenames) {
    context.printLine(`Skipped ${filename}: not a form version that the procedures name`);
  }
  if (failures.length > 0) throw new Error(`Not imported:\n${failures.join('\n')}`);
}
