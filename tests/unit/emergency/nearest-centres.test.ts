import { computeDistanceKm } from '@parvis/contract/distance';
import fc from 'fast-check';
import { findNearestCentres } from '../../../src/domain/emergency/nearest-centres';
import { createCallUrl, createDirectionsUrl, createSmsUrl } from '../../../src/utils/app-urls';
import { formatCoordinates, formatDistance } from '../../../src/utils/format-location';
import { buildContact } from '../../support/emergency';

const GRENOBLE = { lat: 45.1889, lng: 5.7245 };

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('measures 481 km from Grenoble to Paris', () => {
  expect(computeDistanceKm(GRENOBLE, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(481.3, 0);
});

it('measures the same distance in both directions', () => {
  const property = fc.property(coordinates, coordinates, (first, second) => {
    expect(computeDistanceKm(first, second)).toBeCloseTo(computeDistanceKm(second, first), 3);
  });
  fc.assert(property, { seed: 38 });
});

it('finds no centre of a kind nearer than the one that it returns', () => {
  const contact = fc
    .tuple(fc.constantFrom('police', 'fire', 'medical'), coordinates)
    .map(([kind, position]) => buildContact({ kind, ...position }));
  const property = fc.property(fc.array(contact), coordinates, (contacts, position) => {
    const centres = findNearestCentres(contacts, position);
    for (const candidate of contacts) {
      const { distanceKm } = centres.find(({ item }) => item.kind === candidate.kind);
      expect(distanceKm).toBeLessThanOrEqual(computeDistanceKm(position, candidate));
    }
  });
  fc.assert(property, { seed: 38 });
});

it('never offers a line without coordinates as the nearest', () => {
  expect(findNearestCentres([buildContact({ lat: undefined, lng: undefined })], GRENOBLE)).toEqual(
    [],
  );
});

it.each([
  [0.012, '12 m'],
  [0.314, '310 m'],
  [0.998, '1,0 km'],
  [1.24, '1,2 km'],
  [9.96, '10 km'],
])('formats %d km as "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm, 'fr')).toBe(expectedText.replace(' ', '\u00A0'));
});

it('gives hemispheres to coordinates, not signs', () => {
  expect(formatCoordinates({ lat: -14.6, lng: -61.07 }, 'fr')).toEqual([
    '14,6000\u00A0S',
    '61,0700\u00A0O',
  ]);
});

it('removes the spaces of a dialled number', () => {
  expect(createCallUrl('+596 596 39 36 00')).toBe('tel:+596596393600');
});

it.each([
  ['ios', 'sms:114&body=a%20%26%20b'],
  ['android', 'sms:114?body=a%20%26%20b'],
])('prefills an SMS on %s', (platform, expectedUrl) => {
  expect(createSmsUrl('114', 'a & b', platform)).toBe(expectedUrl);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=45.1889,5.7245'],
  ['android', 'geo:0,0?q=45.1889,5.7245(Office%20OFII)'],
])('opens the map app on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl({ ...GRENOBLE, name: 'Office (OFII)' }, platform)).toBe(expectedUrl);
});
