import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { newsStrings } from '../../constants/i18n/news';
import { spacing } from '../../constants/theme';
import type { NewsListQuery } from '../../hooks/news/use-news-list';
import { useStrings } from '../../hooks/use-strings';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function OlderArticlesFooter({ query }: { query: NewsListQuery }): ReactElement {
  const { older } = useStrings(newsStrings);
  const { retry } = useStrings(commonStrings);
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={older.loading}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.hasNextPage) {
    return (
      <AppText variant="detail" color="textMuted" isCentered style={styles.footer}>
        {older.end}
      </AppText>
    );
  }
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && (
        <AppText variant="detail" color="textMuted" isCentered>
          {older.failed}
        </AppText>
      )}
      <Button
        variant="tinted"
        label={query.isFetchNextPageError ? retry : older.load}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.md, gap: spacing.md } });
