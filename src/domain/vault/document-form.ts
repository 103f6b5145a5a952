import { VAULT_DOCUMENT_TYPES } from '@parvis/contract/procedures/constants';
import { z } from 'zod';
import {
  DEFAULT_REMIND_DAYS,
  MAX_LABEL_LENGTH,
  MAX_NUMBER_LENGTH,
  MAX_REMIND_DAYS,
  type VaultDocument,
} from './document';

/** New photos are base64 strings, so that the form can compare and serialise its values. */
const imageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stored') }),
  z.object({ kind: z.literal('new'), base64: z.string(), thumbnailBase64: z.string() }),
]);

export const documentFormSchema = z.object({
  type: z.enum(VAULT_DOCUMENT_TYPES).nullable().pipe(z.enum(VAULT_DOCUMENT_TYPES)),
  front: imageSchema.nullable().pipe(imageSchema),
  back: imageSchema.nullable(),
  label: z.string().trim().max(MAX_LABEL_LENGTH),
  number: z
    .string()
    .trim()
    .max(MAX_NUMBER_LENGTH)
    .transform((number) => number || null),
  expiresOn: z.iso.date().nullable(),
  remindDaysBefore: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().max(MAX_REMIND_DAYS)),
});

export type ImageInput = z.infer<typeof imageSchema>;
export type DocumentFormValues = z.input<typeof documentFormSchema>;
export type DocumentInput = z.output<typeof documentFormSchema>;

/** The images of a document whose key is lost cannot be retained, so they start empty. */
export function createFormValues(document: VaultDocument | null): DocumentFormValues {
  const hasReadableImages = document !== null && document.problem !== 'key_lost';
  return {
    type: document?.type ?? null,
    front: hasReadableImages ? { kind: 'stored' } : null,
    back: hasReadableImages && document.back ? { kind: 'stored' } : null,
    label: document?.label ?? '',
    number: document?.number ?? '',
    expiresOn: document?.expiresOn ?? null,
    remindDaysBefore: String(document?.remindDaysBefore ?? DEFAULT_REMIND_DAYS),
  };
}
