import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/i18n/common';
import { radii, sizes, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { registerOpenSheet } from '../../stores/sheet-store';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Rendered through a portal: keep an input's state in a child, or its cursor lags. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** The library's own background and handle are screen reader stops with English labels. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet above the tab bar, open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { close } = useStrings(commonStrings);
  const dismissSheet = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => registerOpenSheet(), []);

  // A notification or a deep link can open another screen under the sheet.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => dismissSheet()), [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismissSheet());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <GestureHandlerRootView
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.sm}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={isCompact ? styles.stackedHeader : styles.header}>
                <View
                  style={[styles.titles, isCompact ? styles.stackedTitles : styles.inlineTitles]}
                >
                  <AppText variant={isCompact ? 'section' : 'heading'} role="heading">
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="detail" color="textMuted">
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton icon="close" label={close} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.hero, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    margin: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter + spacing.xs },
  header: { flexDirection: 'row', gap: spacing.sm },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  titles: { justifyContent: 'center', gap: 2 },
  inlineTitles: { flex: 1 },
  stackedTitles: { alignSelf: 'stretch' },
}));
