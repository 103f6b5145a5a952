import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from '../use-reduced-motion';

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  handleSectionLayout(event: LayoutChangeEvent): void;
  /** Scrolls to the section once its new content is laid out. */
  revealSection(): void;
}

const LAYOUT_DELAY_MS = 100;

/** Brings a section to the top of its scroll view, also when the keyboard opens. */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffset = useRef(0);
  const isMotionReduced = useReducedMotion();

  const revealSection = useCallback(() => {
    // The scroll offset is clamped to the content's height, which the pending render increases.
    setTimeout(
      () => scrollRef.current?.scrollTo({ y: sectionOffset.current, animated: !isMotionReduced }),
      LAYOUT_DELAY_MS,
    );
  }, [isMotionReduced]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealSection);
    return () => subscription.remove();
  }, [revealSection]);

  function handleSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    sectionOffset.current = nativeEvent.layout.y;
  }

  return { scrollRef, handleSectionLayout, revealSection };
}
