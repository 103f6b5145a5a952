import { CONTACT_KINDS, NATIONAL_PHONES } from '@parvis/contract/emergency/constants';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { z, type ZodType } from 'zod';
import { computeSha256 } from '../shared/hash';
import { normalizePhone } from '../shared/phone';

const MAX_TEXT_LENGTH = 150;
const ID_LENGTH = 12;

/** Decimal degrees with a point or a comma. An empty cell gives undefined. */
function createDegreesSchema(maxDegrees: number): ZodType<number | undefined, string> {
  const message = `Expected decimal degrees (WGS 84) from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string()
    .regex(/^([+-]?\d+([.,]\d+)?)?$/, message)
    .transform((text) => (text === '' ? undefined : Number(text.replace(',', '.'))))
    .refine((degrees = 0) => Math.abs(degrees) <= maxDegrees, message);
}

const cellsSchema = z
  .object({
    kind: z.string().toLowerCase().pipe(z.enum(CONTACT_KINDS)),
    name: z.string().min(1, 'Expected a name').max(MAX_TEXT_LENGTH),
    phone: z
      .string()
      .refine(
        (text) => text === '' || normalizePhone(text) !== null,
        'Expected a phone number, or an empty cell if there is no public line',
      ),
    address: z.string().max(MAX_TEXT_LENGTH),
    lat: createDegreesSchema(90),
    lng: createDegreesSchema(180),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    message: 'Expected both lat and lng, or neither',
  })
  .refine(({ phone, lat }) => phone !== '' || lat !== undefined, {
    message: 'Expected a phone number, coordinates, or both',
  });

export const CONTACT_COLUMNS = cellsSchema.keyof().options;

/** The trimmed cells of one row, by column name. */
export const contactRowSchema = cellsSchema.transform((row): EmergencyContact => {
  const { kind, name, lat, lng } = row;
  const phone = normalizePhone(row.phone) ?? NATIONAL_PHONES[kind];
  return {
    id: computeSha256(JSON.stringify([kind, name, lat, lng])).slice(0, ID_LENGTH),
    kind,
    name,
    address: row.address || undefined,
    phone,
    hasPublicLine: phone !== NATIONAL_PHONES[kind],
    lat,
    lng,
    national: false,
  };
});
