import escapeHtml from 'escape-html';
import express, { type Express } from 'express';
import { generateRssFeed } from 'feedsmith';
import type { StandInMode } from '../stand-in';
import { drawCover } from './draw-cover';
import type { SampleArticle } from './sample-articles';

export interface PublishedArticle extends Omit<SampleArticle, 'ageHours'> {
  publishedAt: Date;
}

export interface SampleFeed {
  id: string;
  title: string;
  articles: PublishedArticle[];
}

function renderParagraphs({ paragraphs }: PublishedArticle): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

function renderFeed({ title, articles }: SampleFeed, siteUrl: string): string {
  return generateRssFeed({
    title,
    description: title,
    link: siteUrl,
    items: articles.map((article) => ({
      title: article.title,
      link: `${siteUrl}/articles/${article.slug}`,
      description: renderParagraphs(article),
      pubDate: article.publishedAt,
      enclosures: article.cover && [
        { url: `${siteUrl}/covers/${article.slug}.jpg`, type: 'image/jpeg', length: 0 },
      ],
    })),
  });
}

function renderArticlePage(article: PublishedArticle): string {
  const title = escapeHtml(article.title);
  return `<!doctype html><html lang="fr"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${title}</title>
    <body style="max-width: 40em; margin: auto; padding: 1em; font: 1.1em/1.5 system-ui">
    <h1>${title}</h1>${renderParagraphs(article)}<p><em>Article fictif, pour le développement.</em>`;
}

/** A publisher's site: feeds with ETags, covers and article pages. The mode applies to feeds. */
export function createFeedApp(
  feeds: SampleFeed[],
  siteUrl: string,
  getMode: () => StandInMode,
): Express {
  const findArticle = (slug: string): PublishedArticle | undefined =>
    feeds.flatMap(({ articles }) => articles).find((article) => article.slug === slug);

  return express()
    .get('/feeds/:id.xml', (request, response, next) => {
      const feed = feeds.find(({ id }) => id === request.params.id);
      if (!feed) return next();
      // The slow mode never responds, so that the client times out.
      if (getMode() === 'slow') return;
      if (getMode() === 'fail') response.status(503).send('<html><h1>Maintenance</h1></html>');
      else response.type('application/rss+xml').send(renderFeed(feed, siteUrl));
    })
    .get('/covers/:slug.jpg', async (request, response, next) => {
      const cover = findArticle(request.params.slug)?.cover;
      if (!cover) return next();
      response.set({ 'Cache-Control': 'max-age=86400', 'Access-Control-Allow-Origin': '*' });
      response.type('jpeg').send(await drawCover(cover));
    })
    .get('/articles/:slug', (request, response, next) => {
      const article = findArticle(request.params.slug);
      if (!article) return next();
      response.send(renderArticlePage(article));
    });
}
