import type { RequestHandler } from 'express';
import { z, type ZodType } from 'zod';
import { renderErrorPage } from './provider-pages';

const randomValueSchema = z.string().min(32);

/** The parameters that FranceConnect v2 accepts; oidc-provider alone would ignore any other. */
export const authorizationQuerySchema = z.strictObject({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  scope: z.string(),
  acr_values: z.literal('eidas1'),
  state: randomValueSchema,
  nonce: randomValueSchema,
  prompt: z.literal('login consent').optional(),
  claims: z.string().optional(),
});

export const logoutQuerySchema = z.strictObject({
  id_token_hint: z.string(),
  state: randomValueSchema,
  post_logout_redirect_uri: z.url({ protocol: /^https?$/ }),
  client_id: z.string().optional(),
});

export function requireQuery(schema: ZodType): RequestHandler {
  return (request, response, next) => {
    const { error } = schema.safeParse(request.query);
    if (error) response.status(400).send(renderErrorPage(z.prettifyError(error)));
    else next();
  };
}
