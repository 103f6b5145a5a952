import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that follows `toValue` with a spring, or at once under reduced motion. */
export function useSpring(toValue: number, initialValue = toValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const targetRef = useRef(initialValue);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) value.setValue(toValue);
    else if (toValue !== targetRef.current) {
      Animated.spring(value, {
        toValue,
        stiffness: 320,
        damping: 30,
        useNativeDriver: true,
      }).start();
    }
    targetRef.current = toValue;
  }, [value, toValue, isMotionReduced]);
  return value;
}
