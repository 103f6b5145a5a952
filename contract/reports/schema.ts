import { z } from 'zod';
import { departmentCodeSchema } from '../departments';
import { instantSchema, latitudeSchema, longitudeSchema, textSchema } from '../primitives';
import {
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
  REPORT_CATEGORIES,
  SERVER_STATUSES,
} from './constants';
import { countCharacters } from './rules';

export const localIdSchema = z.uuid().toLowerCase();

const descriptionSchema = z
  .string()
  .trim()
  .refine((text) => {
    const characterCount = countCharacters(text);
    return characterCount >= MIN_DESCRIPTION_LENGTH && characterCount <= MAX_DESCRIPTION_LENGTH;
  }, `Expected ${MIN_DESCRIPTION_LENGTH} to ${MAX_DESCRIPTION_LENGTH} characters`);

const addressSchema = z
  .string()
  .trim()
  .max(MAX_ADDRESS_LENGTH)
  .nullish()
  .transform((address) => address || null);

/** What the resident enters. The form and the server both validate with it. */
export const reportContentSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES),
    description: descriptionSchema,
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    address: addressSchema,
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'Expected both lat and lng, or neither',
  })
  .refine(({ lat, address }) => lat !== null || address !== null, {
    path: ['address'],
    error: 'Expected coordinates or an address',
    // Runs despite an invalid category, so that the form shows every error at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

export const reportSubmissionSchema = reportContentSchema.safeExtend({
  localId: localIdSchema,
  departmentCode: departmentCodeSchema,
  /** When the resident submitted it, by the phone's clock: a queued report can arrive days later. */
  createdAt: instantSchema.nullable().default(null),
  photoBase64: z.string().nullable().default(null),
});

export const reportReceiptSchema = z.object({
  serverId: textSchema,
  status: z.literal('received'),
  receivedAt: instantSchema,
});

const reportProgressSchema = z.object({
  localId: localIdSchema,
  status: z.enum(SERVER_STATUSES),
  forwardedAt: instantSchema.nullable(),
  forwardedTo: z.string().nullable(),
  resolvedAt: instantSchema.nullable(),
  /** The operator's message to the resident on closing or rejecting. */
  resolutionNote: z.string().nullable(),
});

export const reportProgressListSchema = z.array(reportProgressSchema);

export type ReportContent = z.infer<typeof reportContentSchema>;
export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
export type ReportProgress = z.infer<typeof reportProgressSchema>;
