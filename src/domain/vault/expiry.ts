import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import { countDaysUntil } from '../calendar-date';
import type { VaultRecord } from './document';

type Expirable = Pick<VaultRecord, 'expiresOn' | 'remindDaysBefore'>;

export type ExpiryStatus = 'expired' | 'expires_today' | 'expires_soon' | 'valid' | 'no_expiry';

const URGENCY_ORDER: ExpiryStatus[] = [
  'expired',
  'expires_today',
  'expires_soon',
  'valid',
  'no_expiry',
];

export function getExpiryStatus(
  { expiresOn, remindDaysBefore }: Expirable,
  now: Date,
): ExpiryStatus {
  if (expiresOn === null) return 'no_expiry';
  const dayCount = countDaysUntil(expiresOn, now);
  if (dayCount < 0) return 'expired';
  if (dayCount === 0) return 'expires_today';
  return dayCount <= remindDaysBefore ? 'expires_soon' : 'valid';
}

/** By status, then by how close the expiry date is to `now`. Ties retain their order. */
export function sortByUrgency<Item extends Expirable>(documents: Item[], now: Date): Item[] {
  return documents
    .map((document) => ({
      document,
      rank: URGENCY_ORDER.indexOf(getExpiryStatus(document, now)),
      distance: document.expiresOn ? Math.abs(countDaysUntil(document.expiresOn, now)) : 0,
    }))
    .sort((first, second) => first.rank - second.rank || first.distance - second.distance)
    .map(({ document }) => document);
}

/** The document of one of `types` that best serves a checklist item: an unexpired one if any. */
export function findChecklistMatch<Item extends Expirable & Pick<VaultRecord, 'type'>>(
  documents: Item[],
  types: VaultDocumentType[],
  now: Date,
): Item | undefined {
  const matches = sortByUrgency(
    documents.filter(({ type }) => types.includes(type)),
    now,
  );
  const unexpiredMatches = matches.filter((match) => getExpiryStatus(match, now) !== 'expired');
  return unexpiredMatches.at(-1) ?? matches[0];
}
