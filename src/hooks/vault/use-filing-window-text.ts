import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import type { VaultRecord } from '../../domain/vault/document';
import { getFilingWindow } from '../../domain/vault/renewal';
import { formatLongDate } from '../../utils/format-date';
import { useLanguage, useStrings } from '../use-strings';

/** Null unless `record` is a residence permit with an expiry date. */
export function useFilingWindowText(record: VaultRecord, now: Date): string | null {
  const language = useLanguage();
  const strings = useStrings(vaultRenewalStrings).filingWindow;
  const filingWindow = getFilingWindow(record, now);
  if (!filingWindow) return null;
  const opensOn = formatLongDate(filingWindow.opensOn, language);
  const closesOn = formatLongDate(filingWindow.closesOn, language);
  return `${strings[filingWindow.status](opensOn, closesOn)} ${strings.caveat}`;
}
