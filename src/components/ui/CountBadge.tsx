import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertColors, radii, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';

const MAX_COUNT = 9;

/** Sits on its parent's top-right corner. The parent's accessible name must state `count`. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <AppText allowFontScaling={false} style={{ ...typography.chip, color: alertColors.red.text }}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: alertColors.red.background,
  },
});
