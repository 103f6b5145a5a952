import { z } from 'zod';
import { departmentCodeSchema } from '../departments';
import { instantSchema } from '../primitives';
import { ALERT_CATEGORIES } from './constants';
import { alertSchema } from './schema';

export const pushDeviceSchema = z.object({
  token: z.string().regex(/^[\x21-\x7E]{8,1024}$/, 'Expected 8 to 1024 visible ASCII characters'),
  platform: z.enum(['ios', 'android']),
});

export const pushRegistrationSchema = pushDeviceSchema.extend({
  departmentCode: departmentCodeSchema,
  categories: z.array(z.enum(ALERT_CATEGORIES)).min(1).max(ALERT_CATEGORIES.length),
});

export const pushRegistrationResponseSchema = z.object({
  expiresAt: instantSchema,
  /** False while the server has no push gateway. */
  isDeliveryAvailable: z.boolean(),
});

export const pushRemovalResponseSchema = z.object({ isRegistered: z.literal(false) });

/** The data of a push. FCM accepts only string values. */
export const pushDataSchema = z.object({
  alertId: alertSchema.shape.id,
  departmentCode: alertSchema.shape.departmentCode,
  category: alertSchema.shape.category,
  severity: alertSchema.shape.severity,
  url: z.string().startsWith('parvis://alerts/'),
});

export type PushDevice = z.infer<typeof pushDeviceSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type PushRegistrationResponse = z.infer<typeof pushRegistrationResponseSchema>;
