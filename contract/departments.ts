import { z } from 'zod';
import { textSchema, webUrlSchema } from './primitives';

/** Accepts `2a` for `2A` and `1` for `01`. */
export const departmentCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^(\d{1,3}|2[AB])$/, 'Expected a department code such as 38, 2A or 974')
  .transform((code) => code.padStart(2, '0'));

const departmentSchema = z.object({
  code: departmentCodeSchema,
  name: textSchema,
  active: z.boolean(),
  websiteUrl: webUrlSchema,
  newsFeedId: textSchema,
  /** IANA name. */
  timeZone: textSchema,
});

export const departmentListSchema = z.array(departmentSchema).min(1);

export const departmentQuerySchema = z.object({ departmentCode: departmentCodeSchema });

export type Department = z.infer<typeof departmentSchema>;
