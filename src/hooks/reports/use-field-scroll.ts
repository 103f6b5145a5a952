import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { spacing } from '../../constants/theme';
import { useReducedMotion } from '../use-reduced-motion';

interface FieldScroll<Name> {
  scrollRef: RefObject<ScrollView | null>;
  /** Call it from the `onLayout` of a direct child of the scroll view. */
  recordLayout(name: Name, event: LayoutChangeEvent): void;
  /** The focused field is brought to the top when the keyboard has opened. */
  recordFocus(name: Name): void;
  scrollToField(name: Name): void;
}

export function useFieldScroll<Name>(): FieldScroll<Name> {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Name, number>());
  const focusedNameRef = useRef<Name>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToField(name: Name): void {
    const y = Math.max(0, (offsetsRef.current.get(name) ?? 0) - spacing.sm);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  const revealFocusedField = useEffectEvent(() => {
    if (focusedNameRef.current !== null) scrollToField(focusedNameRef.current);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealFocusedField());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    recordLayout: (name, event) => void offsetsRef.current.set(name, event.nativeEvent.layout.y),
    recordFocus(name) {
      focusedNameRef.current = name;
      if (Keyboard.isVisible()) scrollToField(name);
    },
    scrollToField,
  };
}
