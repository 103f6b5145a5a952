import type { VaultDocumentType } from '@parvis/contract/procedures/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import { spacing } from '../../constants/theme';
import { findChecklistMatch, getExpiryStatus } from '../../domain/vault/expiry';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { useVaultRecords } from '../../hooks/vault/use-documents';
import { formatNumericDate } from '../../utils/format-date';
import { Chip } from '../ui/Chip';

interface VaultMatchChipProps {
  vaultTypes: VaultDocumentType[];
}

/** Renders nothing if no document matches, or while the vault is locked. */
export function VaultMatchChip({ vaultTypes }: VaultMatchChipProps): ReactElement | null {
  const { typeNouns } = useStrings(vaultStrings);
  const { match } = useStrings(vaultRenewalStrings);
  const now = useNow();
  const record = findChecklistMatch(useVaultRecords(), vaultTypes, now);
  if (!record) return null;
  const typeNoun = typeNouns[record.type];
  const expiredOn = getExpiryStatus(record, now) === 'expired' ? record.expiresOn : null;

  return (
    <View style={styles.container}>
      {expiredOn ? (
        <Chip
          tone="red"
          icon="error"
          label={match.expired(typeNoun, formatNumericDate(expiredOn))}
        />
      ) : (
        <Chip tone="violet" icon="badge" label={match.present(typeNoun)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } });
