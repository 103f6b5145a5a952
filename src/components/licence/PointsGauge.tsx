import { MAX_POINTS } from '@parvis/contract/licence/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';

/** Decorative: the text beside it gives the balance. */
export function PointsGauge({ points }: { points: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gauge} aria-hidden>
      {Array.from({ length: MAX_POINTS }, (_, index) => (
        <View key={index} style={[styles.segment, index < points ? styles.filled : styles.empty]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gauge: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 10, borderRadius: radii.pill },
  filled: { backgroundColor: colors.heroAccent },
  empty: { backgroundColor: colors.onHero, opacity: 0.22 },
}));
