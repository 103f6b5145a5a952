import { z } from 'zod';
import { departmentCodeSchema } from '../departments';
import { instantSchema, offsetInstantSchema, textSchema, webUrlSchema } from '../primitives';
import { NATIONAL_CHANNEL, NEWS_SCOPES } from './channel';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export const newsItemSchema = z.object({
  id: textSchema,
  scope: z.enum(NEWS_SCOPES),
  title: textSchema,
  summary: z.string(),
  imageUrl: webUrlSchema.nullable(),
  publishedAt: instantSchema,
  url: webUrlSchema,
});

export const newsListSchema = z.array(newsItemSchema);

export const articleIdSchema = z
  .string()
  .regex(/^[0-9A-Za-z]{1,8}-[0-9a-f]{1,64}$/, 'Expected an article id such as national-3f9a…');

/** Parses `{ scope, departmentCode }` into a `NewsChannel`. */
export const newsChannelSchema = z
  .discriminatedUnion('scope', [
    z.object({ scope: z.literal('national') }),
    z.object({ scope: z.literal('department'), departmentCode: departmentCodeSchema }),
  ])
  .transform((query) => (query.scope === 'national' ? NATIONAL_CHANNEL : query.departmentCode));

/** `before` and `beforeId` are the `publishedAt` and `id` of the previous page's last article. */
export const newsPageQuerySchema = z
  .object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    before: offsetInstantSchema.optional(),
    beforeId: articleIdSchema.optional(),
  })
  .refine(({ before, beforeId }) => before || !beforeId, {
    path: ['before'],
    message: 'Required with beforeId',
  });

export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsPageQuery = z.infer<typeof newsPageQuerySchema>;
