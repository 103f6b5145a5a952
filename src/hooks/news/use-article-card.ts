import type { NewsItem } from '@parvis/contract/news/schema';
import type { Language } from '@parvis/contract/primitives';
import { useNavigation } from '@react-navigation/native';
import { newsStrings } from '../../constants/i18n/news';
import { formatRelativeDateTime, formatRelativeDay } from '../../utils/format-date';
import { useLanguage, useStrings } from '../use-strings';
import { useIsUnread } from './use-read-state';

interface ArticleCardState {
  date: string;
  isUnread: boolean;
  /** The card's accessible name. */
  label: string;
  openArticle(): void;
}

/** `aujourd’hui à 8 h 12`, `hier` or `8 janvier` */
function formatCardDate(publishedAt: string, now: Date, language: Language): string {
  const isToday = new Date(publishedAt).toDateString() === now.toDateString();
  if (isToday) return formatRelativeDateTime(publishedAt, now, language);
  return formatRelativeDay(publishedAt, now, language).replace(/^(le|on) /, '');
}

/** What the lead card and the row card have in common. */
export function useArticleCard(article: NewsItem, now: Date): ArticleCardState {
  const navigation = useNavigation();
  const { unread } = useStrings(newsStrings);
  const isUnread = useIsUnread(article.id);
  const date = formatCardDate(article.publishedAt, now, useLanguage());
  return {
    date,
    isUnread,
    label: [article.title, date, ...(isUnread ? [unread] : [])].join(', '),
    openArticle: () => navigation.navigate('Article', { articleId: article.id }),
  };
}
