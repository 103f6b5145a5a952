import { normalizeText } from '@parvis/contract/text';
import { useMemo } from 'react';

/** Town names are often typed as `St-Égrève`. */
function expandAbbreviations(text: string): string {
  return text.replace(/\bst(e?) /g, 'saint$1 ');
}

/**
 * The items whose text holds each word of `query`, in their order. The texts are normalised once
 * per search, not per keystroke, so `items` and `getText` must be stable.
 */
export function useTextFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const normalizedQuery = expandAbbreviations(normalizeText(query));
  const hasQuery = normalizedQuery !== '';
  const texts = useMemo(
    () => (hasQuery ? items.map((item) => expandAbbreviations(normalizeText(getText(item)))) : []),
    [items, getText, hasQuery],
  );
  return useMemo(() => {
    if (!hasQuery) return items;
    const terms = normalizedQuery.split(' ');
    return items.filter((_, index) => terms.every((term) => texts[index]?.includes(term)));
  }, [items, texts, normalizedQuery, hasQuery]);
}
