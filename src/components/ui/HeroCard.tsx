import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';

/** The brand-coloured card. Its text uses the `onHero` and `onHeroMuted` colours. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.circle} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -100,
    right: -66,
    width: 220,
    height: 220,
    borderRadius: radii.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
}));
