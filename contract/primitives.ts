import { z } from 'zod';

export const textSchema = z.string().trim().min(1);
export const webUrlSchema = z.url({ protocol: /^https?$/ });
/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const languageSchema = z.enum(['fr', 'en']);

export type Language = z.infer<typeof languageSchema>;
