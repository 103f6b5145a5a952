import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** One address. Surrounding spaces and case are ignored, and a typographic apostrophe is plain. */
export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .regex(/^[^\r\n]*$/)
  .transform((address) => address.trim().toLowerCase().replaceAll('’', "'"))
  .pipe(z.email());
