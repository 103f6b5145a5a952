/** Cuts between words where there are any, and never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1);
  return `${head.replace(/\s+\S*$|[\uD800-\uDBFF]$/, '')}…`;
}
