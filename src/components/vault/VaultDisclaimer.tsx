import type { ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import { useStrings } from '../../hooks/use-strings';
import { Notice } from '../ui/Notice';

export function VaultDisclaimer(): ReactElement {
  const { localOnly, notAnOriginal } = useStrings(vaultStrings);
  return <Notice icon="phonelink-lock" tone="grey" text={`${localOnly} ${notAnOriginal}`} />;
}
