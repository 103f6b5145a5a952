import type { NewsItem } from '@parvis/contract/news/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newsStrings } from '../../constants/i18n/news';
import { radii, spacing } from '../../constants/theme';
import { useMarkAsRead } from '../../hooks/news/use-read-state';
import { useIsCompact } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatHostName } from '../../utils/app-urls';
import { formatRelativeDateTime } from '../../utils/format-date';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ArticleCover } from './ArticleCover';

/** A longer title is set in the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 80;

/** Marks `article` as read. */
export function ArticleContent({ article }: { article: NewsItem }): ReactElement {
  const strings = useStrings(newsStrings).article;
  const publicationTime = formatRelativeDateTime(article.publishedAt, useNow(), useLanguage());
  const isTitleLarge = !useIsCompact() && article.title.length <= MAX_LARGE_TITLE_LENGTH;
  useMarkAsRead(article.id);

  return (
    <>
      <ArticleCover article={article} iconSize={72} style={styles.cover} />
      <View style={styles.heading}>
        <AppText variant="overline" color="primary">
          {strings.scopes[article.scope]}
        </AppText>
        <AppText variant={isTitleLarge ? 'title' : 'heading'} role="heading" selectable>
          {article.title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {strings.publishedAt(publicationTime)}
        </AppText>
      </View>
      {article.summary ? (
        <AppText selectable style={styles.summary}>
          {article.summary}
        </AppText>
      ) : null}
      <ListGroup>
        <ListRow icon="language" title={strings.source} subtitle={formatHostName(article.url)} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: radii.card },
  heading: { gap: spacing.sm, paddingTop: spacing.xs },
  summary: { paddingBottom: spacing.sm },
});
