import { z } from 'zod';

export const INSTALLATION_TOKEN_HEADER = 'X-Installation-Token';

export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
