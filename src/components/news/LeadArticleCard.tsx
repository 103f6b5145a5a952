import type { NewsItem } from '@parvis/contract/news/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newsStrings } from '../../constants/i18n/news';
import { radii, spacing } from '../../constants/theme';
import { useArticleCard } from '../../hooks/news/use-article-card';
import { useStrings } from '../../hooks/use-strings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ArticleCover } from './ArticleCover';

export function LeadArticleCard({ article, now }: { article: NewsItem; now: Date }): ReactElement {
  const { unreadBadge } = useStrings(newsStrings);
  const { date, isUnread, label, openArticle } = useArticleCard(article, now);
  const [firstParagraph] = article.summary.split('\n');
  return (
    <Card label={label} onPress={openArticle} style={styles.card}>
      <ArticleCover article={article} iconSize={72} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.overline}>
          <AppText variant="overline" color="primary">
            {date}
          </AppText>
          {isUnread && <Chip label={unreadBadge} />}
        </View>
        <AppText variant="heading" numberOfLines={5}>
          {article.title}
        </AppText>
        {firstParagraph ? (
          <AppText variant="detail" color="textMuted" numberOfLines={3}>
            {firstParagraph}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { aspectRatio: 2, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.xs },
  overline: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
