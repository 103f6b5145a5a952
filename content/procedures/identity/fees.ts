import type { Condition, Fee, RequiredDocument } from '@parvis/contract/procedures/schema';
import { isPassportRenewal } from './application';
import type { Application } from './application';
import { TAX_STAMP_URL } from './links';

const FREE_RENEWAL: Condition = { renewalReason: ['name_change', 'full', 'error'] };

const freeRenewalFee: Fee = {
  amountEur: 0,
  detail: 'Sans timbre fiscal, mais le nouveau passeport garde la date d’expiration de l’ancien.',
  when: [FREE_RENEWAL],
};

const PASSPORT_FEES: Record<Application['audience'], Fee[]> = {
  adult: [{ amountEur: 86, detail: 'À régler par timbre fiscal.' }],
  minor: [
    { amountEur: 17, detail: 'Timbre fiscal, jusqu’à 14 ans.', when: [{ childAge: ['under_15'] }] },
    { amountEur: 42, detail: 'Timbre fiscal, de 15 à 17 ans.', when: [{ childAge: ['from_15'] }] },
    { amountEur: null, detail: '17 € jusqu’à 14 ans, 42 € de 15 à 17 ans.' },
  ],
};

const ID_CARD_FEES: Record<Application['reason'], Fee> = {
  first: { amountEur: 0, detail: 'La première carte est gratuite.' },
  renewal: {
    amountEur: 0,
    detail: 'Gratuit si vous présentez l’ancienne carte. Perdue ou volée, elle coûte 25 €.',
  },
  lost: { amountEur: 25, detail: 'À régler par timbre fiscal.' },
  stolen: { amountEur: 25, detail: 'À régler par timbre fiscal.' },
};

const taxStamp: RequiredDocument = {
  id: 'tax-stamp',
  label: 'Timbre fiscal',
  detail: 'À acheter en ligne ou dans un bureau de tabac agréé',
  url: TAX_STAMP_URL,
};

const childTaxStamps: RequiredDocument[] = [
  { ...taxStamp, label: 'Timbre fiscal de 17 €', when: [{ childAge: ['under_15'] }] },
  { ...taxStamp, label: 'Timbre fiscal de 42 €', when: [{ childAge: ['from_15'] }] },
  {
    ...taxStamp,
    detail: '17 € jusqu’à 14 ans, 42 € de 15 à 17 ans',
    unless: [{ childAge: ['under_15', 'from_15'] }],
  },
];

export function requiresTaxStamp({ documentType, reason }: Application): boolean {
  return documentType === 'passport' || reason === 'lost' || reason === 'stolen';
}

/** The answers that waive the tax stamp, or undefined if `application` has none. */
export function listFeeWaivers(application: Application): Condition[] | undefined {
  return isPassportRenewal(application) ? [FREE_RENEWAL] : undefined;
}

export function listFees(application: Application): Fee[] {
  if (application.documentType === 'id_card') return [ID_CARD_FEES[application.reason]];
  const fees = PASSPORT_FEES[application.audience];
  return isPassportRenewal(application) ? [freeRenewalFee, ...fees] : fees;
}

export function listTaxStamps(application: Application): RequiredDocument[] {
  if (!requiresTaxStamp(application)) return [];
  if (application.documentType === 'id_card') {
    return [{ ...taxStamp, label: 'Timbre fiscal de 25 €' }];
  }
  const stamps =
    application.audience === 'adult'
      ? [{ ...taxStamp, label: 'Timbre fiscal de 86 €' }]
      : childTaxStamps;
  if (!isPassportRenewal(application)) return stamps;
  return stamps.map((stamp) => ({ ...stamp, unless: [...(stamp.unless ?? []), FREE_RENEWAL] }));
}
