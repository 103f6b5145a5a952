/** Makes each space non-breaking, so that `text` stays on one line. */
export function bindWords(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
