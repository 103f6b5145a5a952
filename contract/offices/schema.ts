import { z } from 'zod';
import { departmentCodeSchema } from '../departments';
import {
  dateSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
  webUrlSchema,
} from '../primitives';
import { OFFICE_SERVICES } from '../procedures/constants';

export const officeIdSchema = z
  .string()
  .regex(/^[a-zA-Z0-9][\w-]{0,99}$/, 'Expected letters, digits, hyphens and underscores');

const clockTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time such as 08:30');

/** In the department's time zone. `open` is included and `close` is not. */
export const openingPeriodSchema = z
  .object({ weekday: z.int().min(1).max(7), open: clockTimeSchema, close: clockTimeSchema })
  .refine(({ open, close }) => open < close, 'Expected the opening time before the closing time');

/** A null field is unknown. */
const officeSchema = z.object({
  id: officeIdSchema,
  departmentCode: departmentCodeSchema,
  name: textSchema,
  address: textSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  services: z.array(z.enum(OFFICE_SERVICES)),
  /** Empty if unknown. */
  hours: z.array(openingPeriodSchema),
  hoursNote: textSchema.nullable(),
  /** The coming public holidays. */
  closedDates: z.array(dateSchema),
  accessibility: textSchema.nullable(),
  phone: textSchema.nullable(),
  websiteUrl: webUrlSchema.nullable(),
  bookingUrl: webUrlSchema.nullable(),
  waitMinutes: z.int().nonnegative().nullable(),
  waitUpdatedAt: instantSchema.nullable(),
});

export const officeListSchema = z.array(officeSchema);

export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;
export type Office = z.infer<typeof officeSchema>;
