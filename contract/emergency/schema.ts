import { z } from 'zod';
import { latitudeSchema, longitudeSchema, textSchema } from '../primitives';
import { CONTACT_KINDS } from './constants';

/** A department's centre, or a local phone line if it has no coordinates. */
const emergencyContactSchema = z.object({
  id: textSchema,
  kind: z.enum(CONTACT_KINDS),
  name: textSchema,
  address: textSchema.optional(),
  phone: textSchema,
  /** False if `phone` is the national number of `kind`. */
  hasPublicLine: z.boolean(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  /** National numbers are bundled with the app, never served. */
  national: z.literal(false),
});

export const emergencyContactListSchema = z.array(emergencyContactSchema);

export type EmergencyContact = z.infer<typeof emergencyContactSchema>;
