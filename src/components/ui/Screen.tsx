import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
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

/** About the height of a heading. */
const SCROLLED_OFFSET = 40;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  children: ReactNode;
  /** Shown beside the back button. */
  title?: string;
  /** Replaces `title` once the content, which starts with the same heading, has scrolled. */
  scrolledTitle?: string;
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
  scrolledTitle,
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
  const [isScrolled, setIsScrolled] = useState(false);
  const headerTitle = (isScrolled && scrolledTitle) || title;
  const isHeaderVisible = hasHeader ?? !isTabScreen;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}
    >
      {isHeaderVisible && (
        <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
          <IconButton icon="arrow-back" label={back} onPress={() => navigation.goBack()} />
          <View style={styles.title}>
            {headerTitle ? (
              <AppText variant="bodyStrong" role="heading" numberOfLines={title ? 2 : 1}>
                {headerTitle}
              </AppText>
            ) : null}
          </View>
          {headerAction}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(isHeaderVisible && nativeEvent.contentOffset.y > SCROLLED_OFFSET)
          }
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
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
    paddingBottom: spacing.md - 1,
    borderBottomWidth: 1,
    borderBottomColor: 'transparent',
  },
  scrolledHeader: { borderBottomColor: colors.border },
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
