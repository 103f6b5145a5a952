import { z } from 'zod';
import { instantSchema, webUrlSchema } from '../primitives';
import { EXAM_RESULTS, MAX_POINTS, PRODUCTION_STATUSES } from './constants';
import { findNephProblem, NEPH_LENGTH, normalizeNeph } from './neph';

const hex256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected 64 hexadecimal characters');

export const lookupRequestSchema = z.object({
  nephNumber: z
    .string()
    .refine((input) => !findNephProblem(input), `Expected ${NEPH_LENGTH} letters or digits`)
    .transform(normalizeNeph),
});

export const licenceStatusSchema = z.object({
  examResult: z.enum(EXAM_RESULTS).nullable(),
  productionStatus: z.enum(PRODUCTION_STATUSES).nullable(),
  checkedAt: instantSchema,
});

export const signInRequestSchema = z.object({
  /** The SHA-256 of the verifier. */
  challenge: hex256Schema,
  returnUrl: z.url({ normalize: true }),
});

export const signInResponseSchema = z.object({ authorizationUrl: webUrlSchema });

export const tokenRequestSchema = z.object({ returnCode: hex256Schema, verifier: hex256Schema });

export const tokenResponseSchema = z.object({ customToken: z.string().min(1) });

export const pointsBalanceSchema = z.object({
  points: z.int().min(0).max(MAX_POINTS),
  checkedAt: instantSchema,
});

export type LicenceStatus = z.infer<typeof licenceStatusSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type PointsBalance = z.infer<typeof pointsBalanceSchema>;
