import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { spacing } from '../constants/theme';
import { useReducedMotion } from './use-reduced-motion';

export interface FieldScroll<Name> {
  scrollRef: RefObject<ScrollView | null>;
  /** Call it from the `onLayout` of the view that holds the field. */
  recordLayout(name: Name, event: LayoutChangeEvent): void;
  /** For fields that are not direct children of the scroll view: their parent's `onLayout`. */
  recordParentLayout(event: LayoutChangeEvent): void;
  /** The focused field is scrolled to once the keyboard is open. */
  recordFocus(name: Name): void;
  scrollToField(name: Name): void;
}

/** Brings a form's fields to the top of its scroll view, clear of the keyboard. */
export function useFieldScroll<Name>(): FieldScroll<Name> {
  const scrollRef = useRef<ScrollView>(null);
  const parentOffsetRef = useRef(0);
  const offsetsRef = useRef(new Map<Name, number>());
  const focusedNameRef = useRef<Name>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToField(name: Name): void {
    const offset = parentOffsetRef.current + (offsetsRef.current.get(name) ?? 0);
    scrollRef.current?.scrollTo({
      y: Math.max(0, offset - spacing.sm),
      animated: !isMotionReduced,
    });
  }

  const scrollToFocusedField = useEffectEvent(() => {
    if (focusedNameRef.current !== null) scrollToField(focusedNameRef.current);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedField());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    recordLayout: (name, event) => void offsetsRef.current.set(name, event.nativeEvent.layout.y),
    recordParentLayout(event) {
      parentOffsetRef.current = event.nativeEvent.layout.y;
    },
    recordFocus(name) {
      focusedNameRef.current = name;
      if (Keyboard.isVisible()) scrollToField(name);
    },
    scrollToField,
  };
}
