import {
  VAULT_DOCUMENT_TYPES,
  type VaultDocumentType,
} from '@parvis/contract/procedures/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { vaultStrings } from '../../../constants/i18n/vault';
import { radii, spacing } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/use-layout';
import { useStrings } from '../../../hooks/use-strings';
import { createStylesHook, useTheme } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconSquare } from '../../ui/IconSquare';
import { Touchable } from '../../ui/Touchable';
import { TYPE_APPEARANCES } from '../document-appearance';

interface TypeFieldProps {
  label: string;
  value: VaultDocumentType | null;
  onChange: (type: VaultDocumentType) => void;
}

export function TypeField({ label, value, onChange }: TypeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { types } = useStrings(vaultStrings);
  const isCompact = useIsCompact();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {VAULT_DOCUMENT_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={types[type]}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.tile, isCompact && styles.wideTile, type === value && styles.selected]}
        >
          <IconSquare {...TYPE_APPEARANCES[type]} />
          <AppText variant="tile" isCentered>
            {types[type]}
          </AppText>
          {type === value && (
            <View style={styles.check}>
              <Icon name="check-circle" color={colors.primary} size={18} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  wideTile: { flexBasis: '45%' },
  selected: { borderColor: colors.primary },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
