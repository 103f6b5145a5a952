export const NEWS_SCOPES = ['department', 'national'] as const;

export type NewsScope = (typeof NEWS_SCOPES)[number];

/** Names one list of articles: `national`, or a department code. */
export type NewsChannel = string;

export const NATIONAL_CHANNEL: NewsChannel = 'national';

export function getChannelScope(channel: NewsChannel): NewsScope {
  return channel === NATIONAL_CHANNEL ? 'national' : 'department';
}

/** An article id is `CHANNEL-HASH`. */
export function getArticleChannel(articleId: string): NewsChannel {
  return articleId.split('-')[0] ?? '';
}
