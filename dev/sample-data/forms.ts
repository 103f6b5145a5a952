import { findFormDefinition } from '@parvis/content/forms/catalogue';
import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { CommandContext } from '../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../functions/src/cli/program';
import { getFormFilename } from '../../functions/src/forms/sources';
import { createSpecimen } from '../forms/specimen';
import { BUILD_DIRECTORY } from '../scripts/script';

const SPECIMEN_DIRECTORY = path.join(BUILD_DIRECTORY, 'specimens');

/** Imports a specimen of each form that a procedure names. */
export async function loadSampleData(context: CommandContext): Promise<void> {
  const forms = PROCEDURES.flatMap((procedure) => procedure.forms);
  await rm(SPECIMEN_DIRECTORY, { recursive: true, force: true });
  await mkdir(SPECIMEN_DIRECTORY, { recursive: true });
  for (const [filename, form] of new Map(forms.map((form) => [getFormFilename(form), form]))) {
    const specimen = await createSpecimen(form, findFormDefinition(form.code));
    await writeFile(path.join(SPECIMEN_DIRECTORY, filename), specimen);
  }
  await runOperatorCommand(context, ['forms', 'import', SPECIMEN_DIRECTORY]);
}
