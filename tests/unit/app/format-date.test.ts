import { formatClockTime, formatRelativeDateTime } from '../../../src/utils/format-date';

const NOW = new Date('2027-01-11T09:00:00+01:00');

it.each([
  ['2027-01-11T08:12:00+01:00', 'fr', 'aujourd’hui à 8 h 12'],
  ['2027-01-10T23:59:00+01:00', 'fr', 'hier à 23 h 59'],
  ['2027-01-01T09:00:00+01:00', 'fr', 'le 1er janvier à 9 h'],
  ['2026-12-28T09:00:00+01:00', 'fr', 'le 28 décembre 2026 à 9 h'],
  ['2027-01-12T07:05:00+01:00', 'en', 'tomorrow at 07:05'],
])('formats %s in %s', (instant, language, expected) => {
  expect(formatRelativeDateTime(instant, NOW, language).replaceAll('\u00A0', ' ')).toBe(expected);
});

it('keeps a French time on one line', () => {
  expect(formatClockTime('08:30', 'fr')).toBe('8\u00A0h\u00A030');
});
