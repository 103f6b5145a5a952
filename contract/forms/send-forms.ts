import { z } from 'zod';
import { emailSchema } from '../email';
import { languageSchema } from '../primitives';
import { caseAnswersSchema, procedureSchema } from '../procedures/schema';

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

/** The app's timeout for one attempt. It exceeds the server's SMTP timeout. */
export const SEND_FORMS_TIMEOUT_MS = 20_000;

/** The code of a 503 whose e-mail may have been delivered. Its key never sends another. */
export const DELIVERY_UNCONFIRMED_CODE = 'delivery_unconfirmed';

export const sendFormsRequestSchema = z.object({
  procedureId: procedureSchema.shape.id,
  email: emailSchema,
  caseAnswers: caseAnswersSchema.default({}),
  language: languageSchema.default('fr'),
});

export const sendFormsResponseSchema = z.object({ status: z.literal('sent') });

export type SendFormsRequest = z.infer<typeof sendFormsRequestSchema>;
export type SendFormsResponse = z.infer<typeof sendFormsResponseSchema>;
