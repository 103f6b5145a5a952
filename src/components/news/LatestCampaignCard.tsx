import { NATIONAL_CHANNEL } from '@parvis/contract/news/channel';
import type { ReactElement } from 'react';
import { newsStrings } from '../../constants/i18n/news';
import { useNewsList } from '../../hooks/news/use-news-list';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { SectionHeader } from '../ui/SectionHeader';
import { ArticleCard } from './ArticleCard';

const STALE_TIME_MS = 60_000;

/** Shares the campaign list's query, so that list is already loaded when its tile is pressed. */
export function LatestCampaignCard(): ReactElement | null {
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
