import { textSchema, webUrlSchema } from '@parvis/contract/primitives';
import { OFFICE_SERVICES } from '@parvis/contract/procedures/constants';
import { z, type ZodType } from 'zod';
import { allowNone } from '../cli/options';
import { normalizePhone } from '../shared/phone';
import { parseHours } from './hours';

const MAX_WAIT_MINUTES = 600;
const MAX_NOTE_LENGTH = 500;

function createCommaListSchema<Item extends string>(items: readonly Item[]): ZodType<Item[]> {
  return z
    .string()
    .transform((text) => [...new Set(text.split(',').map((item) => item.trim()))])
    .pipe(z.array(z.enum(items)));
}

const noteSchema = textSchema.max(MAX_NOTE_LENGTH);

const phoneSchema = z
  .string()
  .transform(normalizePhone)
  .pipe(z.string('Expected a phone number such as 04 76 60 34 00'));

/** `parseHours` throws an error that names the faulty range. */
const hoursSchema = z.string().transform(parseHours);

const overridesSchema = z.object({
  bookingUrl: allowNone(webUrlSchema),
  accessibility: allowNone(noteSchema),
  services: allowNone(createCommaListSchema(OFFICE_SERVICES)).transform((list) => list ?? []),
  phone: allowNone(phoneSchema),
  hours: allowNone(hoursSchema).transform((periods) => periods ?? []),
  hoursNote: allowNone(noteSchema),
});

export const OVERRIDABLE_FIELDS = overridesSchema.keyof().options;

export const updateOptionsSchema = overridesSchema
  .extend({ reset: createCommaListSchema(OVERRIDABLE_FIELDS) })
  .partial()
  .refine((options) => Object.keys(options).length > 0, 'Expected at least one option');

export const waitArgumentsSchema = z.object({
  minutes: allowNone(
    z
      .string()
      .regex(/^\d+$/, 'Expected a whole number of minutes, or none')
      .transform(Number)
      .pipe(z.number().max(MAX_WAIT_MINUTES)),
  ),
});
