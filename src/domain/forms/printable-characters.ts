/** Anything but the Latin letters and common punctuation of the PDF font. A test compares them. */
const UNPRINTABLE_CHARACTER = new RegExp(
  '[^ -~\\u00A0-\\u00AC\\u00AE-\\u0148\\u014A-\\u017E\\u018F\\u0192\\u01A0\\u01A1\\u01AF\\u01B0' +
    '\\u01E6\\u01E7\\u01EA\\u01EB\\u01FA-\\u021B\\u022A-\\u022D\\u0230-\\u0233\\u0259' +
    '\\u1E08\\u1E09\\u1E0C-\\u1E0F\\u1E14-\\u1E17\\u1E1C\\u1E1D\\u1E20\\u1E21\\u1E24\\u1E25' +
    '\\u1E2A\\u1E2B\\u1E2E\\u1E2F\\u1E36\\u1E37\\u1E3A\\u1E3B\\u1E42-\\u1E49\\u1E4C-\\u1E53' +
    '\\u1E5A\\u1E5B\\u1E5E-\\u1E69\\u1E6C-\\u1E6F\\u1E78-\\u1E7B\\u1E80-\\u1E85\\u1E8E\\u1E8F' +
    '\\u1E92\\u1E93\\u1E97\\u1E9E\\u1EA0-\\u1EF9\\u2010\\u2012-\\u2015\\u2018-\\u201A' +
    '\\u201C-\\u201E\\u2022\\u2026\\u2039\\u203A\\u20AC\\u2116\\u2122]',
  'gu',
);

/** Composes accents and turns each run of white space into one space. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function findUnprintableCharacter(text: string): string | undefined {
  return cleanText(text).match(UNPRINTABLE_CHARACTER)?.[0];
}

export function replaceUnprintableCharacters(text: string): string {
  return cleanText(text).replace(UNPRINTABLE_CHARACTER, '?');
}
