import {
  getArticleChannel,
  NATIONAL_CHANNEL,
  type NewsChannel,
} from '@parvis/contract/news/channel';
import {
  articleIdSchema,
  newsChannelSchema,
  newsPageQuerySchema,
} from '@parvis/contract/news/schema';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getActiveDepartment } from '../departments/repository';
import { parseInput } from '../http/errors';
import { createCachedJsonSender } from '../http/public-response';
import { getArticle, listArticles } from './repository';

export function createNewsRouter(context: ServerContext): Router {
  const sendCachedPage = createCachedJsonSender();
  const sendCachedArticle = createCachedJsonSender();

  async function assertChannelActive(channel: NewsChannel): Promise<void> {
    if (channel !== NATIONAL_CHANNEL) await getActiveDepartment(context, channel);
  }

  return Router()
    .get('/news', (request, response) => {
      const channel = parseInput(newsChannelSchema, request.query);
      const page = parseInput(newsPageQuerySchema, request.query);
      return sendCachedPage(request, response, JSON.stringify([channel, page]), async () => {
        await assertChannelActive(channel);
        return listArticles(context, channel, page);
      });
    })
    .get('/news/:articleId', (request, response) => {
      const articleId = parseInput(articleIdSchema, request.params.articleId);
      return sendCachedArticle(request, response, articleId, async () => {
        await assertChannelActive(getArticleChannel(articleId));
        return getArticle(context, articleId);
      });
    });
}
