import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import fc from 'fast-check';
import { hasSearchTerms, searchProcedures } from '../../../src/domain/procedures/search';

function searchIds(query) {
  return searchProcedures(PROCEDURES, query).map(({ id }) => id);
}

it.each([
  ['sejour', /^residence-permit/],
  ['carte d’identite', /^identity-card/],
  ['CNI', /^identity-card/],
  ['carte grise', /^vehicle-registration/],
  ['pasport', /^passport/],
  ['13750', /^vehicle-registration/],
  ['cerfa15776', /^vehicle/],
  ['15646*01', /^minor-exit-authorisation/],
  ["j'ai perdu mon permis", /^driving-licence-lost$/],
  ['renouveler passeport enfant', /^passport-minor-renewal$/],
  ['passeport de mon fils', /^passport-minor-(first|renewal)$/],
  ['passeport', /^passport-adult-renewal$/],
  ['vendre ma voiture', /^vehicle-sale$/],
  ['student residence permit', /^residence-permit-student$/],
])('ranks the right procedure first for "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toMatch(expectedId);
});

it.each([
  ['  SÉJOUR ', 'sejour'],
  ['se\u0301jour', 'sejour'],
  ['carte d’identité', "carte d'identite"],
])('treats "%s" as "%s"', (typedQuery, cleanQuery) => {
  expect(searchIds(typedQuery)).toEqual(searchIds(cleanQuery));
});

it('does not correct a Cerfa number', () => {
  expect(searchIds('13751')).toEqual([]);
});

it('does not search the start of a sentence', () => {
  expect(hasSearchTerms('j’ai ')).toBe(false);
});

it('lists a procedure at most once for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (query) => {
      expect(searchIds(query)).toEqual([...new Set(searchIds(query))]);
    }),
    { seed: 38 },
  );
});
