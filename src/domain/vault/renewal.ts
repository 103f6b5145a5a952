import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import { addMonths, getCalendarDate } from '../calendar-date';
import type { VaultRecord } from './document';
import { getExpiryStatus, sortByUrgency } from './expiry';

type Renewable = Pick<VaultRecord, 'type' | 'expiresOn' | 'remindDaysBefore'>;

export type RenewalOption =
  | { id: 'adult' | 'minor' | 'student' | 'family' | 'employee' | 'resident'; procedureId: string }
  | { id: 'medical'; procedureId: string }
  | { id: 'licenceOnline' | 'otherPermit'; url: string };

/** The vault records neither the holder's age nor the kind of permit, so the resident chooses. */
export const RENEWAL_OPTIONS: Record<VaultDocumentType, RenewalOption[]> = {
  passport: [
    { id: 'adult', procedureId: 'passport-adult-renewal' },
    { id: 'minor', procedureId: 'passport-minor-renewal' },
  ],
  id_card: [
    { id: 'adult', procedureId: 'identity-card-adult-renewal' },
    { id: 'minor', procedureId: 'identity-card-minor-renewal' },
  ],
  driving_licence: [
    { id: 'licenceOnline', url: 'https://permisdeconduire.ants.gouv.fr/' },
    { id: 'medical', procedureId: 'driving-licence-medical-check' },
  ],
  residence_permit: [
    { id: 'student', procedureId: 'residence-permit-student' },
    { id: 'employee', procedureId: 'residence-permit-employee' },
    { id: 'family', procedureId: 'residence-permit-private-family-life' },
    { id: 'resident', procedureId: 'resident-card' },
    {
      id: 'otherPermit',
      url: 'https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/',
    },
  ],
  hunting_licence: [],
  other: [],
};

export interface FilingWindow {
  opensOn: string;
  closesOn: string;
  status: 'upcoming' | 'open' | 'closed';
}

/** A residence permit's renewal is filed 4 to 2 months before it expires. */
export function getFilingWindow({ type, expiresOn }: Renewable, now: Date): FilingWindow | null {
  if (type !== 'residence_permit' || expiresOn === null) return null;
  const today = getCalendarDate(now);
  const dates = { opensOn: addMonths(expiresOn, -4), closesOn: addMonths(expiresOn, -2) };
  if (today < dates.opensOn) return { ...dates, status: 'upcoming' };
  return { ...dates, status: today <= dates.closesOn ? 'open' : 'closed' };
}

/** A filing window can open before the reminder's lead time starts. */
export function isRenewalDue(document: Renewable, now: Date): boolean {
  const status = getExpiryStatus(document, now);
  if (status === 'no_expiry') return false;
  if (status !== 'valid') return true;
  const filingWindow = getFilingWindow(document, now);
  return filingWindow !== null && filingWindow.status !== 'upcoming';
}

/** Prefers a document that can still be renewed before it expires. */
export function findNextRenewal<Item extends Renewable>(
  documents: Item[],
  now: Date,
): Item | undefined {
  const dueDocuments = sortByUrgency(
    documents.filter((document) => isRenewalDue(document, now)),
    now,
  );
  const unexpiredDocument = dueDocuments.find((item) => getExpiryStatus(item, now) !== 'expired');
  return unexpiredDocument ?? dueDocuments[0];
}
