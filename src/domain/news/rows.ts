import type { NewsItem } from '@parvis/contract/news/schema';
import moment from 'moment';

type NewsPeriod = 'today' | 'week' | 'month' | 'earlier';

export type NewsRow =
  | { type: 'lead' | 'article'; key: string; article: NewsItem }
  | { type: 'period'; key: string; period: NewsPeriod };

/** The first instant of each period, newest first, in the device's time zone. */
function listPeriodStarts(now: Date): [NewsPeriod, number][] {
  const getDayStart = (dayCount: number): number =>
    moment(now).startOf('day').subtract(dayCount, 'days').valueOf();
  return [
    ['today', getDayStart(0)],
    ['week', getDayStart(6)],
    ['month', getDayStart(29)],
  ];
}

/** A heading before the first article of each period. `articles` is sorted newest first. */
export function groupRowsByPeriod(articles: NewsItem[], now: Date): NewsRow[] {
  const periodStarts = listPeriodStarts(now);
  const seenPeriods = new Set<NewsPeriod>();
  const rows: NewsRow[] = [];
  for (const article of articles) {
    const publishedAt = Date.parse(article.publishedAt);
    const period = periodStarts.find(([, start]) => publishedAt >= start)?.[0] ?? 'earlier';
    if (!seenPeriods.has(period)) rows.push({ type: 'period', key: period, period });
    seenPeriods.add(period);
    rows.push({ type: 'article', key: article.id, article });
  }
  return rows;
}

/** The newest article as the lead, then the others by period. */
export function createNewsRows([lead, ...others]: NewsItem[], now: Date): NewsRow[] {
  if (!lead) return [];
  return [{ type: 'lead', key: lead.id, article: lead }, ...groupRowsByPeriod(others, now)];
}
