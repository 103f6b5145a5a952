import { getArticleChannel, getChannelScope } from '@parvis/contract/news/channel';
import type { NewsItem } from '@parvis/contract/news/schema';
import { useQuery } from '@tanstack/react-query';
import { fetchArticle } from '../../services/news/news-api';
import { useSession } from '../use-session';
import { useNewsChannel } from './use-news-channel';
import { useNewsList } from './use-news-list';

const LIST_STALE_TIME_MS = 60_000;

interface ArticleState {
  /** Undefined until it is loaded, and null if it is not published. */
  article: NewsItem | null | undefined;
  isError: boolean;
  refetchArticle(): void;
}

/** Reads the saved list, and requests only an article that it lacks, as a deep link's may be. */
export function useArticle(articleId: string): ArticleState {
  const { api } = useSession();
  const channel = useNewsChannel(getChannelScope(getArticleChannel(articleId)));
  const list = useNewsList(channel, { staleTime: LIST_STALE_TIME_MS });
  const savedArticle = list.data?.articles.find(({ id }) => id === articleId);
  const query = useQuery({
    queryKey: ['news', 'article', articleId],
    queryFn: () => fetchArticle(api, articleId),
    enabled: list.isEnabled && !savedArticle,
    gcTime: 0,
  });
  return {
    article: savedArticle ?? query.data,
    isError: query.isError,
    refetchArticle: () => void query.refetch(),
  };
}
