import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import { findNephProblem, formatNeph, normalizeNeph } from '@parvis/contract/licence/neph';
import fc from 'fast-check';
import {
  getBalanceLevel,
  getLicenceStage,
  listProductionSteps,
} from '../../../src/domain/licence/progress';
import { parseReturnLink } from '../../../src/domain/licence/return-link';

fc.configureGlobal({ seed: 38 });

const nephArbitrary = fc.stringMatching(/^[0-9A-Z]{12}$/);
const separatorArbitrary = fc.constantFrom('', ' ', '\u00A0', '\u202F', '\n', '.', '-', '–', '‑');

describe('NEPH', () => {
  it('ignores separators at any index', () => {
    const separatorsArbitrary = fc.array(separatorArbitrary, { minLength: 13, maxLength: 13 });
    fc.assert(
      fc.property(nephArbitrary, separatorsArbitrary, (neph, separators) => {
        const input = separators.map((separator, index) => separator + neph.charAt(index)).join('');
        expect(normalizeNeph(input)).toBe(neph);
      }),
    );
  });

  it('accepts its own display format', () => {
    fc.assert(fc.property(nephArbitrary, (neph) => findNephProblem(formatNeph(neph)) === null));
  });

  it('is displayed in groups of four', () => {
    expect(formatNeph('260138200417')).toBe('2601 3820 0417');
  });

  it('converts letters to uppercase', () => {
    expect(normalizeNeph('26012a200417')).toBe('26012A200417');
  });

  it.each([
    [' .-', 'empty'],
    ['26013820041', 'length'],
    ['2601382004170', 'length'],
    ['2601/3820041', 'characters'],
    ['2601382004ß', 'characters'],
  ])('reports %p as %s', (input, problem) => {
    expect(findNephProblem(input)).toBe(problem);
  });
});

describe('progress', () => {
  it.each([
    [0, 'zero'],
    [1, 'low'],
    [6, 'low'],
    [7, 'reduced'],
    [11, 'reduced'],
    [12, 'full'],
  ])('rates %i points as %s', (points, level) => {
    expect(getBalanceLevel(points)).toBe(level);
  });

  it.each([
    [null, null, 'registered'],
    ['passed', null, 'passed'],
    ['passed', 'shipped', 'shipped'],
    [null, 'ordered', 'ordered'],
    ['failed', 'available', 'failed'],
    ['pending', 'available', 'pending'],
  ])('gives exam %p and production %p the stage %s', (examResult, productionStatus, stage) => {
    expect(getLicenceStage({ examResult, productionStatus })).toBe(stage);
  });

  it.each([
    ['pending', null, []],
    ['passed', null, [false, false, false, false]],
    ['passed', 'in_production', [true, true, false, false]],
    [null, 'available', [true, true, true, true]],
  ])('marks the steps of exam %p and production %p', (examResult, productionStatus, expected) => {
    const steps = listProductionSteps({ examResult, productionStatus });
    expect(steps.map(({ isDone }) => isDone)).toEqual(expected);
  });
});

describe('return link', () => {
  it.each([
    [null, { error: 'cancelled' }],
    [`${APP_RETURN_URL}?code=abc`, { returnCode: 'abc' }],
    [`${APP_RETURN_URL}?code=abc#`, { returnCode: 'abc' }],
    [`${APP_RETURN_URL}?error=timeout`, { error: 'timeout' }],
    [`${APP_RETURN_URL}?error=unknown`, { error: 'failed' }],
    [APP_RETURN_URL, { error: 'failed' }],
  ])('parses %p', (returnLink, expected) => {
    expect(parseReturnLink(returnLink)).toEqual(expected);
  });

  it('never throws', () => {
    fc.assert(fc.property(fc.string(), (query) => void parseReturnLink(`?${query}`)));
  });
});
