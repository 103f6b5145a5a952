import { getArticleChannel, getChannelScope } from '@parvis/contract/news/channel';
import type { ReactElement } from 'react';
import { ArticleContent } from '../../components/news/ArticleContent';
import { NewsSkeleton } from '../../components/news/NewsSkeleton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { LoadErrorState } from '../../components/ui/LoadErrorState';
import { Screen } from '../../components/ui/Screen';
import { commonStrings } from '../../constants/i18n/common';
import { newsStrings } from '../../constants/i18n/news';
import { useArticle } from '../../hooks/news/use-article';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>): ReactElement {
  const { articleId } = route.params;
  const strings = useStrings(newsStrings).article;
  const { share } = useStrings(commonStrings);
  const { openWebPage, shareText } = useLinks();
  const { article, isError, refetchArticle } = useArticle(articleId);

  if (article === undefined) {
    return (
      <Screen>
        {isError ? <LoadErrorState onRetry={refetchArticle} /> : <NewsSkeleton rowCount={0} />}
      </Screen>
    );
  }
  if (article === null) {
    const scope = getChannelScope(getArticleChannel(articleId));
    return (
      <Screen>
        <EmptyState
          icons={['unpublished', 'newspaper', 'link-off']}
          tone="grey"
          title={strings.missingTitle}
          text={strings.missingText}
          action={{ label: strings.showNews, onPress: () => navigation.popTo('News', { scope }) }}
        />
      </Screen>
    );
  }

  const deepLink = `parvis://news/${article.id}`;
  const shareMessage = `${article.title}\n${article.url}\n\n${strings.shareLink(deepLink)}`;
  return (
    <Screen
      headerAction={
        <IconButton icon="ios-share" label={share} onPress={() => shareText(shareMessage)} />
      }
      footer={
        <Button
          icon="open-in-new"
          label={strings.openSource}
          onPress={() => openWebPage(article.url)}
        />
      }
    >
      <ArticleContent article={article} />
    </Screen>
  );
}
