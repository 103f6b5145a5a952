import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useSpring } from '../../hooks/use-spring';
import { createStylesHook } from '../../hooks/use-theme';

/** The highlight behind item `index` of `count` equally wide siblings; fills its parent. */
export function SlidingPill({ index, count }: { index: number; count: number }): ReactElement {
  const styles = useStyles();
  const position = useSpring(index);
  const [trackWidth, setTrackWidth] = useState(0);
  const translateX = position.interpolate({
    inputRange: [0, count],
    outputRange: [0, trackWidth],
  });
  return (
    <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Animated.View
        style={[styles.pill, { width: `${100 / count}%`, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
