import { Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import type { Coordinates } from '../../domain/distance';
import { useServices } from '../../hooks/use-session';
import { createStylesHook, useTheme } from '../../hooks/use-theme';

interface MapCardProps {
  pin: Coordinates;
  /** What the map shows, for screen readers. */
  label: string;
  height?: number;
  onPinChange?: (pin: Coordinates) => void;
}

export function MapCard({ pin, label, height = 150, onPinChange }: MapCardProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { Map } = useServices();
  return (
    <View accessible role="img" aria-label={label} style={[styles.card, { height }]}>
      <Suspense>
        <Map pin={pin} pinColor={colors.primary} isDark={isDark} onPinChange={onPinChange} />
      </Suspense>
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: tones.grey.tint },
}));
