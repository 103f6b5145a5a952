export const NEPH_LENGTH = 12;

/** Whitespace, dots, and the hyphens and dashes that keyboards and pasted text produce. */
const SEPARATOR_PATTERN = /[\s.\-\u2010-\u2015\u2212]/g;

export type NephProblem = 'empty' | 'characters' | 'length';

export function normalizeNeph(input: string): string {
  return input.replace(SEPARATOR_PATTERN, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

/** Letters are valid: a NEPH embeds a department code, which is 2A or 2B in Corsica. */
export function findNephProblem(input: string): NephProblem | null {
  const neph = normalizeNeph(input);
  if (neph === '') return 'empty';
  if (!/^[0-9A-Z]+$/.test(neph)) return 'characters';
  return neph.length === NEPH_LENGTH ? null : 'length';
}

/** `260138200417` becomes `2601 3820 0417`. */
export function formatNeph(neph: string): string {
  return neph.replace(/(.{4})(?=.)/g, '$1 ');
}
