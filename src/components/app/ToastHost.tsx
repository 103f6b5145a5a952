import { useEffect, type ReactElement } from 'react';
import { Animated, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsCompact, useTabBarOffset } from '../../hooks/use-layout';
import { useServices } from '../../hooks/use-session';
import { useSpring } from '../../hooks/use-spring';
import { createStylesHook } from '../../hooks/use-theme';
import { useSheetStore } from '../../stores/sheet-store';
import { hideToast, useToastStore, type ToastMessage } from '../../stores/toast-store';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TOAST_DURATION_MS = 4500;

/** The toast is dark in both themes. */
const TOAST_ICONS = {
  success: { name: 'check-circle', color: darkTheme.tones.green.foreground },
  error: { name: 'error', color: darkTheme.tones.red.foreground },
  info: { name: 'info', color: darkTheme.tones.blue.foreground },
} as const;

function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const opacity = useSpring(1, 0);
  const top = useSafeAreaInsets().top + spacing.sm;
  const bottom = useTabBarOffset() + sizes.tabBarHeight + spacing.md;
  const hasOpenSheet = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  // At the bottom, it would cover a sheet's controls, or a footer that large text has enlarged.
  const isAtTop = useIsCompact() || hasOpenSheet;
  useAnnouncement(toast.text);

  useEffect(() => {
    if (toast.kind === 'success') system.playSuccessHaptic();
    // The keyboard would cover the toast, and a failure must not go unseen.
    if (toast.kind === 'error') Keyboard.dismiss();
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, system]);

  return (
    <Animated.View style={[styles.toast, isAtTop ? { top } : { bottom }, { opacity }]}>
      <Icon {...TOAST_ICONS[toast.kind]} />
      <AppText variant="bodyStrong" color="onToast" role="alert" style={styles.text}>
        {toast.text}
      </AppText>
    </Animated.View>
  );
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  return toast && <Toast toast={toast} />;
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  toast: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  text: { flex: 1, minWidth: 0 },
}));
