import { z } from 'zod';

export const textSchema = z.string().trim().min(1);
export const webUrlSchema = z.url({ protocol: /^https?$/ });
/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();
/** An instant with any offset and optional seconds, converted to the form of `instantSchema`. */
export const offsetInstantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Expected a time with its offset, such as 2027-01-11T18:00+01:00',
  })
  .transform((instant) => new Date(instant).toISOString());
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const languageSchema = z.enum(['fr', 'en']);

export type Language = z.infer<typeof languageSchema>;
