import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { useServices } from './use-session';

const COMPACT_WIDTH = 290;
const NARROW_WINDOW_WIDTH = 360;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

/** The window width divided by the font scale: how much text fits on a line. */
export function useTextWidth(): number {
  return useWindowDimensions().width / useServices().system.getFontScale();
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
