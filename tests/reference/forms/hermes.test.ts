import { FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createJitlessFiller } from '../../../dev/forms/jitless-filler';
import { readPdfText } from '../../support/forms/pdf';
import { getReferencePath } from '../../support/reference';
import { createTemporaryDirectory } from '../../support/temporary-directory';

test.each(FORM_DEFINITIONS)('Cerfa $code is filled with the globals of a phone', ({ code }) => {
  const directory = createTemporaryDirectory();

  createJitlessFiller(directory)(getReferencePath('cerfa'), code);

  expect(readPdfText(readFileSync(path.join(directory, `${code}-filled.pdf`)))).toContain(
    'N’Diaye',
  );
});
