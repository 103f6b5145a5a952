import type { NewsItem } from '@parvis/contract/news/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useArticleCard } from '../../hooks/news/use-article-card';
import { useIsCompact } from '../../hooks/use-layout';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ArticleCover } from './ArticleCover';

export const THUMBNAIL_SIZE = 80;

/** An article's row. Very large text takes the thumbnail's width. */
export function ArticleCard({ article, now }: { article: NewsItem; now: Date }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { date, isUnread, label, openArticle } = useArticleCard(article, now);
  return (
    <Card label={label} onPress={openArticle} style={styles.card}>
      {!isCompact && <ArticleCover article={article} iconSize={36} style={styles.thumbnail} />}
      <View style={styles.body}>
        <View style={styles.overline}>
          <AppText variant="overline" color="primary" style={styles.date}>
            {date}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {article.title}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  body: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
