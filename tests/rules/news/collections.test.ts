import {
  NEWS_ARTICLE_COLLECTION,
  NEWS_CHANNEL_COLLECTION,
} from '../../../functions/src/news/repository';
import { NEWS_SOURCE_COLLECTION } from '../../../functions/src/news/sources';
import { describeServerOnlyCollections } from '../../support/rules';

describeServerOnlyCollections([
  NEWS_CHANNEL_COLLECTION,
  `${NEWS_CHANNEL_COLLECTION}/national/${NEWS_ARTICLE_COLLECTION}`,
  NEWS_SOURCE_COLLECTION,
]);
