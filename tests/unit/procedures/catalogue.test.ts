import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { PROCEDURE_ICONS } from '@parvis/contract/procedures/constants';
import { findCatalogueErrors } from '@parvis/contract/procedures/validate';
import { buildProcedure } from '../../support/procedures';

it('has 50 procedures', () => {
  expect(PROCEDURES).toHaveLength(50);
});

it('has valid schemas, references and lists for every combination of answers', () => {
  expect(findCatalogueErrors(PROCEDURES)).toEqual([]);
});

it('names only icons that exist', () => {
  expect(PROCEDURE_ICONS.filter((name) => !(name in glyphMap))).toEqual([]);
});

describe('findCatalogueErrors', () => {
  const photo = { id: 'photo', label: 'Photo' };
  const whenHosted = [{ housing: ['hosted'] }];

  it.each([
    ['an unknown question', [{ ...photo, unless: [{ age: ['minor'] }] }], /question "age"/],
    ['an unknown option', [{ ...photo, unless: [{ housing: ['boat'] }] }], /"housing.boat"/],
    ['an empty list', [{ ...photo, unless: whenHosted }], /requiredDocs is empty/],
    ['a duplicate', [photo, { ...photo, when: whenHosted }], /"photo" is listed twice/],
    ['a link that is not http(s)', [{ ...photo, url: 'javascript:void 0' }], /requiredDocs.0.url/],
    [
      'a document that never applies',
      [photo, { id: 'lease', label: 'Bail', when: whenHosted, unless: whenHosted }],
      /"lease" applies to no answers/,
    ],
  ])('reports %s', (_name, requiredDocs, expectedMessage) => {
    expect(findCatalogueErrors([buildProcedure({ requiredDocs })])).toEqual([
      expect.stringMatching(expectedMessage),
    ]);
  });
});
