import {
  EUROPEAN_NUMBER,
  NUMBER_GROUPS,
  PRIMARY_NUMBERS,
} from '@parvis/content/emergency/national-numbers';
import { readFileSync } from 'node:fs';
import { getReferencePath } from '../../support/reference';

it('bundles each official number, with its kind and channel', () => {
  const { numbers } = JSON.parse(readFileSync(getReferencePath('emergency-numbers.json'), 'utf8'));
  const bundledNumbers = [
    EUROPEAN_NUMBER,
    ...PRIMARY_NUMBERS,
    ...NUMBER_GROUPS.flatMap((group) => group.numbers),
  ];

  expect(
    bundledNumbers
      .map(({ phone, kind, channel }) => `${phone.replaceAll(' ', '')} ${kind} ${channel}`)
      .sort(),
  ).toEqual(numbers.map(({ dial, kind, channels }) => `${dial} ${kind} ${channels[0]}`).sort());
});
