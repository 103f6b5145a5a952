import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/i18n/common';
import { sizes, spacing } from '../../constants/theme';
import { useContentPadding, useIsTabScreen } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { AppRefreshControl } from './AppRefreshControl';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  children: ReactNode;
  /** Shown beside the back button. */
  title?: string;
  headerAction?: ReactNode;
  /** Defaults to true, except on a tab. */
  hasHeader?: boolean;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False if `children` is an `AppList`, which scrolls itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  title,
  headerAction,
  hasHeader,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const isTabScreen = useIsTabScreen();
  const { back } = useStrings(commonStrings);

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}
    >
      {(hasHeader ?? !isTabScreen) && (
        <View style={styles.header}>
          <IconButton icon="arrow-back" label={back} onPress={() => navigation.goBack()} />
          <View style={styles.title}>
            {title ? (
              <AppText variant="bodyStrong" role="heading" numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
          </View>
          {headerAction}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentPadding]}
          refreshControl={onRefresh && <AppRefreshControl onRefresh={onRefresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  list: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
