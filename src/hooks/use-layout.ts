import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

const COMPACT_WIDTH = 290;
const NARROW_WINDOW_WIDTH = 360;

/** One subscription to the window for the whole app, where each list row would have its own. */
export const WindowContext = createContext({ width: 390, fontScale: 1 });

export function useIsNarrow(): boolean {
  return use(WindowContext).width < NARROW_WINDOW_WIDTH;
}

/** The window width divided by the font scale: how much text fits on a line. */
export function useTextWidth(): number {
  const { width, fontScale } = use(WindowContext);
  return width / fontScale;
}

/** Whether the text is so large for the window that side-by-side layouts must stack. */
export function useIsCompact(): boolean {
  return useTextWidth() < COMPACT_WIDTH;
}

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.tabBarMargin);
}

/** The padding of a scroll view's content, clear of the tab bar and the home indicator. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const tabBarHeight = useIsTabScreen() ? sizes.tabBarHeight : 0;
  return {
    paddingHorizontal: sizes.gutter,
    paddingBottom: useTabBarOffset() + tabBarHeight + spacing.lg,
  };
}
