import fc from 'fast-check';
import { suggestEmail } from '../../../src/domain/forms/email-suggestion';

it.each([
  ['gmial.com', 'gmail.com'],
  ['gmail.con', 'gmail.com'],
  ['gmailcom', 'gmail.com'],
  ['gmail.fr', 'gmail.com'],
  ['GMAI.COM', 'gmail.com'],
  ['hotmial.fr', 'hotmail.fr'],
  ['orage.fr', 'orange.fr'],
  ['wanado.fr', 'wanadoo.fr'],
  ['lapost.net', 'laposte.net'],
])('corrects %s to %s', (domain, expectedDomain) => {
  expect(suggestEmail(`camille@${domain}`)).toBe(`camille@${expectedDomain}`);
});

it.each([
  'camille@gmail.com',
  'camille@free.fr',
  'camille@hotmail.be',
  'camille@edf.fr',
  'camille@isere.gouv.fr',
  'camille@gm',
  'camille',
  '@gmial.com',
  'a@example.org, b@gmial.com',
])('suggests nothing for %s', (input) => {
  expect(suggestEmail(input)).toBeNull();
});

it('keeps the local part as typed', () => {
  expect(suggestEmail(' N’Diaye+cni@gmai.com ')).toBe('N’Diaye+cni@gmail.com');
});

it('never corrects its own suggestion', () => {
  const domainArbitrary = fc.stringMatching(/^[gh]?[amil]{3,5}\.[cofrm]{2,3}$/);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), domainArbitrary, (localPart, domain) => {
      expect(suggestEmail(suggestEmail(`${localPart}@${domain}`) ?? '')).toBeNull();
    }),
    { seed: 3, numRuns: 1000 },
  );
});
