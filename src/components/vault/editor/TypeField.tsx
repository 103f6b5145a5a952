import {
  VAULT_DOCUMENT_TYPES,
  type VaultDocumentType,
} from '@parvis/contract/procedures/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../../constants/i18n/vault';
import { spacing } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/use-layout';
import { useStrings } from '../../../hooks/use-strings';
import { AppText } from '../../ui/AppText';
import { ChoiceTile } from '../../ui/ChoiceTile';
import { IconSquare } from '../../ui/IconSquare';
import { TYPE_APPEARANCES } from '../document-appearance';

interface TypeFieldProps {
  label: string;
  value: VaultDocumentType | null;
  onChange: (type: VaultDocumentType) => void;
}

export function TypeField({ label, value, onChange }: TypeFieldProps): ReactElement {
  const { types } = useStrings(vaultStrings);
  const isCompact = useIsCompact();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {VAULT_DOCUMENT_TYPES.map((type) => (
        <ChoiceTile
          key={type}
          label={types[type]}
          isChecked={type === value}
          onPress={() => onChange(type)}
          style={[styles.tile, isCompact && styles.wideTile]}
        >
          <IconSquare {...TYPE_APPEARANCES[type]} />
          <AppText variant="tile" isCentered>
            {types[type]}
          </AppText>
        </ChoiceTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: '45%' },
});
