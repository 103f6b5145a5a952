import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { formatFee } from '@parvis/contract/procedures/format';
import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import fc from 'fast-check';
import { getProcedure } from '../../support/procedures';

const renewal = getProcedure('passport-adult-renewal');

function listDocumentIds(caseAnswers) {
  return resolveProcedure(renewal, caseAnswers).requiredDocs.map(({ id }) => id);
}

describe('a passport renewal', () => {
  it('lists the common documents before any answer', () => {
    expect(listDocumentIds({})).toEqual([
      'passport',
      'photo',
      'pre-application',
      'tax-stamp',
      'address-proof',
    ]);
  });

  it('needs no more for a passport that expired under five years ago', () => {
    expect(listDocumentIds({ passportState: 'expired_under_5_years' })).toEqual(
      listDocumentIds({}),
    );
  });

  it('needs a birth certificate after five years without an identity card', () => {
    expect(
      listDocumentIds({ passportState: 'expired_over_5_years', idCardState: 'none' }),
    ).toContain('birth-certificate');
  });

  it('replaces the proof of address with the host’s documents', () => {
    expect(listDocumentIds({ housing: 'hosted' }).slice(4)).toEqual([
      'host-attestation',
      'host-identity',
      'host-address-proof',
    ]);
  });

  it.each([
    [{}, 86],
    [{ passportState: 'valid', renewalReason: 'full' }, 0],
  ])('charges the fee for %j', (caseAnswers, expectedAmount) => {
    expect(resolveProcedure(renewal, caseAnswers).fee.amountEur).toBe(expectedAmount);
  });

  it('ignores the answer to a question that is no longer asked', () => {
    const caseAnswers = { passportState: 'expired_under_5_years', renewalReason: 'full' };
    expect(resolveProcedure(renewal, caseAnswers).fee.amountEur).toBe(86);
  });

  it('ignores an option that does not exist', () => {
    expect(resolveProcedure(renewal, { housing: 'castle' }).caseAnswers).toEqual({});
  });
});

it('gives a non-empty list without duplicates for answers given in any order', () => {
  const answeredProcedure = fc.constantFrom(...PROCEDURES).chain((procedure) => {
    const answers = procedure.questions.map(({ id, options }) => [
      id,
      fc.constantFrom(...options.map((option) => option.id)),
    ]);
    return fc.tuple(
      fc.constant(procedure),
      fc.record(Object.fromEntries(answers), { requiredKeys: [] }),
    );
  });
  fc.assert(
    fc.property(answeredProcedure, ([procedure, caseAnswers]) => {
      const ids = resolveProcedure(procedure, caseAnswers).requiredDocs.map(({ id }) => id);
      expect(ids.length).toBeGreaterThan(0);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    { seed: 38, numRuns: 20_000 },
  );
});

it.each([
  [86, 'fr', '86\u00A0€'],
  [13.7, 'fr', '13,70\u00A0€'],
  [13.7, 'en', '€13.70'],
  [0, 'fr', 'Gratuit'],
  [null, 'en', 'Fee varies'],
])('formats a fee of %s in %s', (amountEur, language, expected) => {
  expect(formatFee({ amountEur, detail: '' }, language)).toBe(expected);
});
