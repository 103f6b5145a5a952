import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import * as logger from 'firebase-functions/logger';
import type { Attachment, SendMailOptions } from 'nodemailer';
import type { BlankForm, BlankFormReader } from '../repository';
import { getFormFilename } from '../sources';
import { createContent, type ResidentCase } from './content';
import { renderHtml } from './html';
import { renderText } from './text';

/** Null if the PDF is missing, unreadable, or of another version than the procedure names. */
async function findCurrentForm(
  { code, version }: ProcedureForm,
  readBlankForm: BlankFormReader,
): Promise<BlankForm | null> {
  try {
    const form = await readBlankForm(code);
    return form?.version === version ? form : null;
  } catch (error) {
    logger.error(`Could not read form ${code}; the e-mail links to it`, error);
    return null;
  }
}

function createPdfAttachment(filename: string, content: Buffer): Attachment {
  return { filename, content, contentType: 'application/pdf' };
}

/** The message without its recipient. All of its text comes from the catalogue and `strings.ts`. */
export async function composeMessage(
  residentCase: ResidentCase,
  readBlankForm: BlankFormReader,
): Promise<SendMailOptions> {
  const storedForms = await Promise.all(
    residentCase.resolved.forms.map((form) => findCurrentForm(form, readBlankForm)),
  );
  const attachedForms = storedForms.filter((form) => form !== null);
  const content = createContent(
    residentCase,
    attachedForms.map(({ code }) => code),
  );
  // Imported here, so that the cold start of other routes does not evaluate pdf-lib and fontkit.
  const { renderChecklistPdf } = await import('./checklist-pdf');

  return {
    subject: content.subject,
    html: renderHtml(content),
    text: renderText(content),
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': content.language },
    attachments: [
      createPdfAttachment(content.checklistFilename, await renderChecklistPdf(content)),
      ...attachedForms.map((form) => createPdfAttachment(getFormFilename(form), form.bytes)),
    ],
  };
}
