import type { ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import type { VaultDocument } from '../../domain/vault/document';
import { getExpiryStatus } from '../../domain/vault/expiry';
import { useStrings } from '../../hooks/use-strings';
import { Chip, ChipRow } from '../ui/Chip';
import { STATUS_APPEARANCES } from './document-appearance';

export function StatusChips({
  document,
  now,
}: {
  document: VaultDocument;
  now: Date;
}): ReactElement {
  const { statuses, problems } = useStrings(vaultStrings);
  const status = getExpiryStatus(document, now);
  return (
    <ChipRow>
      <Chip label={statuses[status]} {...STATUS_APPEARANCES[status]} />
      {document.problem && (
        <Chip label={problems[document.problem].chip} tone="red" icon="broken-image" />
      )}
    </ChipRow>
  );
}
