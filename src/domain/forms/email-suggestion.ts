import { run as checkSpelling } from '@zootools/email-spell-checker';

/** The mail providers that residents of France use most. The library's defaults are American. */
const COMMON_DOMAINS = [
  'gmail.com',
  'orange.fr',
  'wanadoo.fr',
  'hotmail.fr',
  'hotmail.com',
  'outlook.fr',
  'outlook.com',
  'live.fr',
  'live.com',
  'yahoo.fr',
  'yahoo.com',
  'ymail.com',
  'free.fr',
  'sfr.fr',
  'neuf.fr',
  'bbox.fr',
  'laposte.net',
  'numericable.fr',
  'icloud.com',
  'proton.me',
  'protonmail.com',
];

/** Providers without a `.fr` domain, a mistake too distant for the spell checker. */
const DOMAIN_CORRECTIONS = new Map([
  ['gmail.fr', 'gmail.com'],
  ['icloud.fr', 'icloud.com'],
]);

/** About one wrong or missing letter. More would flag real domains such as `hotmail.be`. */
const MAX_DISTANCE = 1.5;

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** The spell checker counts swapped letters as two mistakes, which is past `MAX_DISTANCE`. */
function findAnagram(domain: string): string | undefined {
  return COMMON_DOMAINS.find(
    (candidate) => candidate !== domain && sortLetters(candidate) === sortLetters(domain),
  );
}

/** `input` with a mistyped common domain corrected, or null. */
export function suggestEmail(input: string): string | null {
  const [localPart, domain, ...extraParts] = input.trim().split('@');
  if (!localPart || !domain || extraParts.length > 0) return null;
  const suggestedDomain =
    DOMAIN_CORRECTIONS.get(domain.toLowerCase()) ??
    findAnagram(domain.toLowerCase()) ??
    checkSpelling({
      email: input.trim(),
      domains: COMMON_DOMAINS,
      domainThreshold: MAX_DISTANCE,
      secondLevelDomains: [],
      topLevelDomains: [],
    })?.domain;
  return suggestedDomain ? `${localPart}@${suggestedDomain}` : null;
}
