import type { Language } from '../primitives';
import type { Fee } from './schema';

const FEE_LABELS = {
  fr: { free: 'Gratuit', variable: 'Tarif selon le cas' },
  en: { free: 'Free', variable: 'Fee varies' },
};

/** `86 €`, `13,76 €`, or a word for a free or variable fee. */
export function formatFee({ amountEur }: Fee, language: Language): string {
  if (amountEur === null) return FEE_LABELS[language].variable;
  if (amountEur === 0) return FEE_LABELS[language].free;
  const amount = amountEur.toFixed(Number.isInteger(amountEur) ? 0 : 2);
  return language === 'fr' ? `${amount.replace('.', ',')}\u00A0€` : `€${amount}`;
}
