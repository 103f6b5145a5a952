import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useSpring } from '../../hooks/use-spring';
import { createStylesHook } from '../../hooks/use-theme';

/** The share of an item's width that does not depend on its label, in characters. */
const PADDING_WEIGHT = 5;

/** The `flex` of an item over a `SlidingPill`: a longer label gets a wider item. */
export function getLabelFlex(label: string): number {
  return label.length + PADDING_WEIGHT;
}

function sumFlex(labels: string[]): number {
  return labels.reduce((total, label) => total + getLabelFlex(label), 0);
}

/** The highlight behind item `index` of a row with these `labels`; fills its parent. */
export function SlidingPill({ index, labels }: { index: number; labels: string[] }): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const totalFlex = sumFlex(labels);
  const startRatio = useSpring(sumFlex(labels.slice(0, index)) / totalFlex);
  const translateX = startRatio.interpolate({ inputRange: [0, 1], outputRange: [0, trackWidth] });
  const widthPercent = (100 * getLabelFlex(labels[index] ?? '')) / totalFlex;
  return (
    <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Animated.View
        style={[styles.pill, { width: `${widthPercent}%`, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
