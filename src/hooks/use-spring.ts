import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that follows `toValue` with a spring, or at once under reduced motion. */
export function useSpring(toValue: number, initialValue = toValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return value.setValue(toValue);
    const animation = Animated.spring(value, {
      toValue,
      stiffness: 320,
      damping: 30,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, isMotionReduced]);
  return value;
}
