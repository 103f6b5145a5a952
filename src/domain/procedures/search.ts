import type { Procedure } from '@parvis/contract/procedures/schema';
import { normalizeText } from '@parvis/contract/text';
import MiniSearch, { type SearchOptions } from 'minisearch';

const STOP_WORDS = new Set(
  `a ai au aux c comment d de des du en est et faire j je l la le les m ma me mes mon n on ou par
   pour s sa ses son sur un une veux voudrais an for how i my of the to`.split(/\s+/),
);

const MIN_FUZZY_TERM_LENGTH = 4;
const MAX_EDIT_RATIO = 0.25;

const SEARCH_OPTIONS: SearchOptions = {
  prefix: true,
  boost: { title: 4, keywords: 2 },
  // A short title or a repeated keyword earns nothing, so equal matches keep the catalogue's order.
  bm25: { k: 0, b: 0, d: 0.5 },
};

/** A mistyped Cerfa number is another form, so numbers must match exactly. */
function getFuzziness(term: string): number | false {
  return term.length >= MIN_FUZZY_TERM_LENGTH && !/\d/.test(term) && MAX_EDIT_RATIO;
}

/** From strict to lenient: the first that finds something gives the results. */
const STRATEGIES: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getFuzziness },
  { combineWith: 'OR', fuzzy: getFuzziness },
];

function buildIndex(procedures: Procedure[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['title', 'keywords', 'summary', 'forms'],
    tokenize: (text) => normalizeText(text).split(/ |(?<=[a-z])(?=\d)/),
    processTerm: (term) => (STOP_WORDS.has(term) ? null : term),
    searchOptions: SEARCH_OPTIONS,
  });
  index.addAll(
    procedures.map(({ title, keywords, summary, forms }, procedureIndex) => ({
      id: procedureIndex,
      title,
      summary,
      keywords: keywords.join(' '),
      forms: forms.map(({ code, version }) => `formulaire cerfa ${code} ${version}`).join(' '),
    })),
  );
  return index;
}

const indexByCatalogue = new WeakMap<Procedure[], MiniSearch>();

/** The best match first. The index is built on a catalogue's first search. */
export function searchProcedures(procedures: Procedure[], query: string): Procedure[] {
  const index = indexByCatalogue.get(procedures) ?? buildIndex(procedures);
  indexByCatalogue.set(procedures, index);
  for (const strategy of STRATEGIES) {
    const results = index
      .search(query, strategy)
      .sort((first, second) => second.score - first.score || first.id - second.id);
    if (results.length > 0) return results.flatMap(({ id }) => procedures[id] ?? []);
  }
  return [];
}

/** False while `query` holds only stop words, as the start of a sentence does. */
export function hasSearchTerms(query: string): boolean {
  return normalizeText(query)
    .split(' ')
    .some((term) => term !== '' && !STOP_WORDS.has(term));
}
