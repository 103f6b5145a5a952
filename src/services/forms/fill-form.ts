import {
  formatFormReference,
  type FormDefinition,
  type FormValues,
} from '@parvis/contract/forms/definition';
import { ParseSpeeds, PDFDocument } from 'pdf-lib';
import { layOutPlacement } from '../../domain/forms/placement-layout';
import { embedTextFont } from '../pdf/create-pdf';
import { matchesDefinition } from './match-definition';
import { createTextMeasurer } from './measure-text';
import { flattenBlankFields } from './widgets';

interface FillRequest {
  definition: FormDefinition;
  blankForm: { version: string; bytes: Uint8Array };
  /** From `getPrintedValues`. */
  values: FormValues;
  fontBytes: Uint8Array;
}

async function loadMatchingDocument(
  bytes: Uint8Array,
  definition: FormDefinition,
): Promise<PDFDocument | null> {
  try {
    // Each pause of a slower speed costs a frame on a phone.
    const document = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
    return matchesDefinition(document, definition) ? document : null;
  } catch {
    // The PDFs of the definitions are readable, so an encrypted or malformed one is another.
    return null;
  }
}

/** Returns the filled PDF, or null if `blankForm` is not the PDF that `definition` describes. */
export async function fillForm({
  definition,
  blankForm,
  values,
  fontBytes,
}: FillRequest): Promise<Uint8Array | null> {
  if (blankForm.version !== definition.version) return null;
  const document = await loadMatchingDocument(blankForm.bytes, definition);
  if (!document) return null;

  flattenBlankFields(document);
  const font = await embedTextFont(document, fontBytes);
  const measureText = createTextMeasurer(font);
  document.getPages().forEach((page) => page.setFont(font));
  for (const placement of definition.placements) {
    const page = document.getPage(placement.pageIndex);
    for (const { text, ...position } of layOutPlacement(placement, values, measureText)) {
      page.drawText(text, position);
    }
  }
  document.setTitle(`${definition.title} (Cerfa ${formatFormReference(definition)})`);
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
