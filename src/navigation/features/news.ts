import type { NewsScope } from '@parvis/contract/news/channel';
import { ArticleScreen } from '../../screens/news/ArticleScreen';
import { NewsScreen } from '../../screens/news/NewsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type NewsParamList = {
  /** A deep link can omit `scope`. */
  News: { scope: NewsScope } | undefined;
  Article: { articleId: string };
};

export const newsScreens: ScreenDefinitions<NewsParamList> = {
  News: { getComponent: () => NewsScreen, path: 'news' },
  Article: { getComponent: () => ArticleScreen, path: 'news/:articleId' },
};
