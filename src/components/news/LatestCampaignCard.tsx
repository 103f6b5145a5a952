import { NATIONAL_CHANNEL } from '@parvis/contract/news/channel';
import { useIsRestoring } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { newsStrings } from '../../constants/i18n/news';
import { useNewsList } from '../../hooks/news/use-news-list';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { SectionHeader } from '../ui/SectionHeader';
import { ArticleCard } from './ArticleCard';

const STALE_TIME_MS = 60_000;

/** Shares the campaign list's query, so that list is already loaded when its tile is pressed. */
function LatestArticle(): ReactElement | null {
  const { latestCampaign } = useStrings(newsStrings);
  const now = useNow();
  const article = useNewsList(NATIONAL_CHANNEL, { staleTime: STALE_TIME_MS }).data?.articles[0];
  if (!article) return null;
  return (
    <>
      <SectionHeader title={latestCampaign} />
      <ArticleCard article={article} now={now} />
    </>
  );
}

/** Below the fold, so it waits for the end of the launch. */
export function LatestCampaignCard(): ReactElement | null {
  return useIsRestoring() ? null : <LatestArticle />;
}
