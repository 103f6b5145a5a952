import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { Button, type ButtonProps } from '../ui/Button';

/** Buttons side by side, which wrap when their labels need the room. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isCompact ? undefined : button.icon}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
