import { NATIONAL_CHANNEL, NEWS_SCOPES, type NewsChannel } from '@parvis/contract/news/channel';
import { articleIdSchema, newsPageQuerySchema } from '@parvis/contract/news/schema';
import { offsetInstantSchema, textSchema, webUrlSchema } from '@parvis/contract/primitives';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import type { CommandContext } from '../cli/command-context';
import { parseDepartmentCode } from '../cli/options';
import { parseInput } from '../http/errors';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from './article';
import type { ImportResult } from './import-feeds';
import { listArticles, publishArticle, withdrawArticle, type SaveOutcome } from './repository';
import { getSourceStatus, listSources, type NewsSource, type SourceStatus } from './sources';

const SAVE_OUTCOMES: SaveOutcome[] = ['added', 'updated', 'unchanged', 'withdrawn'];

interface ChannelOptions {
  scope: string;
  department?: string;
}

const publishOptionsSchema = z.object({
  title: textSchema.max(MAX_TITLE_LENGTH),
  summary: z.string().trim().max(MAX_SUMMARY_LENGTH).default(''),
  url: webUrlSchema,
  imageUrl: webUrlSchema.nullable().default(null),
  publishedAt: offsetInstantSchema.nullable().default(null),
});

function addChannelOptions(command: Command): Command {
  return command
    .addOption(new Option('--scope <scope>', 'the list').choices(NEWS_SCOPES).makeOptionMandatory())
    .option('--department <code>', 'required with --scope department');
}

/** Accepts an inactive department, so that its list can be filled before it opens. */
function parseChannel({ scope, department }: ChannelOptions): NewsChannel {
  if ((scope === 'department') !== (department !== undefined)) {
    throw new Error('--department is required with --scope department, and invalid otherwise');
  }
  return scope === 'national' ? NATIONAL_CHANNEL : parseDepartmentCode(department);
}

function formatImportResult({ outcomes, problems }: ImportResult): string {
  const counts = SAVE_OUTCOMES.map(
    (name) => `${outcomes.filter((outcome) => outcome === name).length} ${name}`,
  );
  const summary = `${counts.join(', ')}, ${problems.length} skipped`;
  return [...problems.map((problem) => `Skipped ${problem}`), summary].join('\n');
}

function formatSource(source: NewsSource, { lastSuccess, lastError }: SourceStatus): string {
  const success = lastSuccess && `${lastSuccess.at}, ${lastSuccess.skippedCount} skipped`;
  const error = lastError && `${lastError.at}, ${lastError.message}`;
  return [
    `${source.channel} ${source.feedId} ${source.url ?? '(no URL)'}`,
    `  last success: ${success ?? 'never'}`,
    `  last error: ${error ?? 'none'}`,
  ].join('\n');
}

export function registerNewsCommands(program: Command, context: CommandContext): void {
  const news = program.command('news').description('import, publish and withdraw articles');

  addChannelOptions(news.command('import <file-or-url>'))
    .description('import an RSS or Atom feed')
    .action(async (location: string, options: ChannelOptions) => {
      const channel = parseChannel(options);
      // Imported here, so that no other command evaluates the feed libraries.
      const { importFeed } = await import('./import-feeds');
      context.printLine(formatImportResult(await importFeed(context, channel, location)));
    });

  addChannelOptions(news.command('publish'))
    .description('publish one article, or edit the one published with the same --url')
    .requiredOption('--title <text>')
    .requiredOption('--url <url>', 'the page that "open source" opens')
    .option('--summary <text>')
    .option('--image-url <url>')
    .option('--published-at <instant>', 'ISO 8601 with an offset (default: now)')
    .action(async (options: ChannelOptions) => {
      const channel = parseChannel(options);
      const article = parseInput(publishOptionsSchema, options);
      const articleId = await publishArticle(context, channel, { ...article, key: article.url });
      context.printLine(`Published ${articleId}`);
    });

  news
    .command('withdraw <id>')
    .description('remove an article; later imports do not restore it')
    .action(async (input: string) => {
      const { id, title } = await withdrawArticle(context, parseInput(articleIdSchema, input));
      context.printLine(`Withdrew ${id}: ${title}`);
    });

  addChannelOptions(news.command('list'))
    .description('list the newest articles with their ids')
    .option('--limit <count>', 'at most 100')
    .option('--before <instant>', 'only older articles')
    .action(async (options: ChannelOptions) => {
      const channel = parseChannel(options);
      const page = parseInput(newsPageQuerySchema, options);
      for (const { id, publishedAt, title } of await listArticles(context, channel, page)) {
        context.printLine(`${id} ${publishedAt} ${title}`);
      }
    });

  news
    .command('list-sources')
    .description('show the last success and error of each scheduled feed')
    .action(async () => {
      for (const source of await listSources(context)) {
        context.printLine(formatSource(source, await getSourceStatus(context, source)));
      }
    });
}
