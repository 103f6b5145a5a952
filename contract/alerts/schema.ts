import { z } from 'zod';
import { departmentCodeSchema } from '../departments';
import { instantSchema, textSchema } from '../primitives';
import { ALERT_CATEGORIES, ALERT_HAZARDS, ALERT_SEVERITIES } from './constants';

export const alertIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/, 'Expected an alert id');

export const alertSchema = z.object({
  id: alertIdSchema,
  departmentCode: departmentCodeSchema,
  category: z.enum(ALERT_CATEGORIES),
  severity: z.enum(ALERT_SEVERITIES),
  /** A hazard added after this release must not make the whole list invalid. */
  hazard: z.enum(ALERT_HAZARDS).nullable().catch(null),
  title: textSchema,
  body: textSchema,
  area: textSchema,
  advice: z.array(textSchema),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});

export const alertListSchema = z.array(alertSchema);

export type Alert = z.infer<typeof alertSchema>;
