import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable card, if its text does not serve. */
  label?: string;
  /** Draws a status stripe down the leading edge. */
  stripeColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, stripeColor, style }: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {stripeColor && (
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
    boxShadow: cardShadow,
  },
  stripeMask: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { width: 5, flex: 1 },
}));
