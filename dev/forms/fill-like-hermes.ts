/**
 * Fills forms with the globals of a phone: no `Buffer`, and a `TextDecoder` for UTF-8 only.
 * Usage: fill-like-hermes FONT_FILE BLANK_DIRECTORY OUTPUT_DIRECTORY CODE
 * Prints the milliseconds that loading the PDF code and the first fill took together.
 */
import { findFormDefinition } from '@parvis/content/forms/catalogue';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSampleValues, SAMPLE_NOW } from './sample-values';

class Utf8TextDecoder extends TextDecoder {
  constructor(encoding = 'utf-8') {
    if (!/^utf-?8$/i.test(encoding)) throw new RangeError(`Unsupported encoding: ${encoding}`);
    super(encoding);
  }
}

async function fillSampleForm(): Promise<void> {
  const [fontFile = '', blankDirectory = '', outputDirectory = '', code = ''] =
    process.argv.slice(2);
  const definition = findFormDefinition(code);
  if (!definition) throw new Error(`No definition has the code "${code}"`);
  const { version } = definition;
  const blankFile = path.join(blankDirectory, `cerfa-${code}-${version}.pdf`);
  const blankForm = { version, bytes: new Uint8Array(readFileSync(blankFile)) };
  const fontBytes = new Uint8Array(readFileSync(fontFile));
  const values = createSampleValues(definition);
  Object.assign(globalThis, { Buffer: undefined, TextDecoder: Utf8TextDecoder });

  const startTime = performance.now();
  const { fillForm } = await import('../../src/services/forms/fill-form');
  const filledBytes = await fillForm({ definition, blankForm, values, fontBytes });
  const duration = performance.now() - startTime;
  if (!filledBytes) throw new Error(`${blankFile} does not match its definition`);

  const { createAnswerSheet } = await import('../../src/services/forms/answer-sheet');
  const answerSheet = await createAnswerSheet(definition, values, fontBytes, SAMPLE_NOW);
  writeFileSync(path.join(outputDirectory, `${code}-filled.pdf`), filledBytes);
  writeFileSync(path.join(outputDirectory, `${code}-answers.pdf`), answerSheet);
  console.log(duration);
}

void fillSampleForm();
