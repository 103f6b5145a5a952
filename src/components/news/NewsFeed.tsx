import { getChannelScope, type NewsChannel } from '@parvis/contract/news/channel';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { newsStrings } from '../../constants/i18n/news';
import { useNewsList } from '../../hooks/news/use-news-list';
import { useContentPadding } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import { AppRefreshControl } from '../ui/AppRefreshControl';
import { EmptyState } from '../ui/EmptyState';
import { LoadErrorState } from '../ui/LoadErrorState';
import { ArticleList } from './ArticleList';
import { ArticleSearchResults } from './ArticleSearchResults';
import { NewsSkeleton } from './NewsSkeleton';
import { NewsSyncNotice } from './NewsSyncNotice';

const POLL_INTERVAL_MS = 30_000;

interface NewsFeedProps {
  channel: NewsChannel;
  searchText: string;
  onCloseSearch: () => void;
}

/** One channel's articles, in every state. */
export function NewsFeed({ channel, searchText, onCloseSearch }: NewsFeedProps): ReactElement {
  const { empty } = useStrings(newsStrings);
  const contentPadding = useContentPadding();
  const isFocused = useIsFocused();
  const query = useNewsList(channel, {
    staleTime: 0,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
  const { data } = query;

  if (data && searchText.trim()) {
    return (
      <ArticleSearchResults
        articles={data.articles}
        searchText={searchText}
        onClose={onCloseSearch}
      />
    );
  }
  if (data?.articles.length) {
    return <ArticleList articles={data.articles} query={query} />;
  }
  return (
    <ScrollView
      contentContainerStyle={[styles.state, contentPadding]}
      refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
    >
      {data && <NewsSyncNotice query={query} />}
      {query.isLoading && <NewsSkeleton rowCount={3} />}
      {query.isLoadingError && <LoadErrorState onRetry={() => void query.refetch()} />}
      {data && (
        <EmptyState
          icons={['newspaper', 'campaign', 'schedule']}
          title={empty.title}
          text={empty[getChannelScope(channel)]}
          action={{
            label: empty.refresh,
            icon: 'refresh',
            variant: 'tinted',
            isBusy: query.isFetching,
            onPress: () => void query.refetch(),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
