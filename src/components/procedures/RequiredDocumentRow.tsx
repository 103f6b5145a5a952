import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { procedureStrings } from '../../constants/i18n/procedures';
import { spacing } from '../../constants/theme';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { VaultMatchChip } from '../vault/VaultMatchChip';

interface RequiredDocumentRowProps {
  document: RequiredDocument;
  isDone: boolean;
  onToggle: () => void;
}

export function RequiredDocumentRow({
  document,
  isDone,
  onToggle,
}: RequiredDocumentRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const { obtainOnline } = useStrings(procedureStrings);
  const { openWebPage } = useLinks();
  const { label, detail, url, vaultTypes } = document;
  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isDone}
        title={label}
        subtitle={detail}
        trailingIcon={null}
        onPress={onToggle}
        style={styles.checkbox}
        leading={
          <Icon
            name={isDone ? 'check-circle' : 'radio-button-unchecked'}
            color={isDone ? tones.green.foreground : colors.inputBorder}
            size={28}
          />
        }
      >
        {vaultTypes && <VaultMatchChip vaultTypes={vaultTypes} />}
      </ListRow>
      {url && (
        <IconButton
          icon="open-in-new"
          variant="plain"
          label={obtainOnline(label)}
          onPress={() => openWebPage(url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  checkbox: { flex: 1, paddingRight: spacing.xs },
});
