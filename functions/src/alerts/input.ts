import {
  ALERT_CATEGORIES,
  ALERT_HAZARDS,
  ALERT_SEVERITIES,
} from '@parvis/contract/alerts/constants';
import { departmentCodeSchema } from '@parvis/contract/departments';
import { offsetInstantSchema, textSchema } from '@parvis/contract/primitives';
import { z } from 'zod';
import { allowNone } from '../cli/options';

const contentSchema = z.object({
  category: z.enum(ALERT_CATEGORIES),
  severity: z.enum(ALERT_SEVERITIES),
  hazard: z.enum(ALERT_HAZARDS).optional(),
  title: textSchema.max(80),
  body: textSchema.max(2000),
  area: textSchema.max(120),
  advice: z.array(textSchema.max(200)).max(8).optional(),
  // The offset is required: the operator's computer may not be in the department's time zone.
  startsAt: offsetInstantSchema.optional(),
  endsAt: offsetInstantSchema.optional(),
});

export const newAlertSchema = contentSchema.extend({ department: departmentCodeSchema });

/** The category is fixed: a change would alter the recipients of a delivery in progress. */
export const alertChangesSchema = contentSchema
  .omit({ category: true })
  .partial()
  .extend({ endsAt: allowNone(offsetInstantSchema).optional() })
  .refine((changes) => Object.keys(changes).length > 0, 'Expected at least one change');

export type NewAlert = z.infer<typeof newAlertSchema>;
export type AlertChanges = z.infer<typeof alertChangesSchema>;
