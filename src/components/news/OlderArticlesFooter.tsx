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
  const { hasNextPage, isError, isFetching } = query;

  if (hasNextPage && (isFetching || !isError)) {
    return (
      <ActivityIndicator color={colors.primary} aria-label={older.loading} style={styles.footer} />
    );
  }
  return (
    <View style={styles.footer}>
      <AppText variant="detail" color="textMuted" isCentered>
        {hasNextPage ? older.failed : older.end}
      </AppText>
      {hasNextPage && (
        <Button
          variant="tinted"
          icon="refresh"
          label={retry}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.md, gap: spacing.md } });
