import { z } from 'zod';
import { dateSchema, textSchema, webUrlSchema } from '../primitives';
import {
  OFFICE_SERVICES,
  PROCEDURE_CATEGORIES,
  PROCEDURE_ICONS,
  VAULT_DOCUMENT_TYPES,
} from './constants';

const idSchema = z.string().regex(/^[a-zA-Z][a-zA-Z0-9_-]{0,63}$/);

export const formCodeSchema = z.string().regex(/^\d{5}$/);
export const caseAnswersSchema = z.record(idSchema, idSchema);

/** Question id to accepted option ids. Holds when each question has one of its listed answers. */
const conditionSchema = z.record(idSchema, z.array(idSchema).min(1));

const conditionalSchema = z.object({
  /** The item applies only if at least one condition holds. */
  when: z.array(conditionSchema).min(1).optional(),
  /** The item does not apply if at least one condition holds. */
  unless: z.array(conditionSchema).min(1).optional(),
});

const questionSchema = conditionalSchema.extend({
  id: idSchema,
  label: textSchema,
  help: textSchema.optional(),
  /** `summary` recalls the answer without its question, in a few words. */
  options: z.array(z.object({ id: idSchema, label: textSchema, summary: textSchema })).min(2),
});

const requiredDocumentSchema = conditionalSchema.extend({
  /** Stored with the resident's ticks, so it never changes once published. */
  id: idSchema,
  label: textSchema,
  detail: textSchema.optional(),
  /** Where the document is obtained online. */
  url: webUrlSchema.optional(),
  /** The resident's own papers, any of which serves as this document. */
  vaultTypes: z.array(z.enum(VAULT_DOCUMENT_TYPES)).min(1).optional(),
});

const feeSchema = conditionalSchema.extend({
  /** 0 is free; null is an amount that depends on the case. */
  amountEur: z.number().nonnegative().nullable(),
  detail: textSchema,
});

const stepSchema = conditionalSchema.extend({ title: textSchema, detail: textSchema });

const noticeSchema = conditionalSchema.extend({ text: textSchema });

const procedureFormSchema = conditionalSchema.extend({
  code: formCodeSchema,
  version: z.string().regex(/^\d{2}$/),
  title: textSchema,
  url: webUrlSchema,
});

const onlineOptionSchema = z.discriminatedUnion('kind', [
  conditionalSchema.extend({
    kind: z.enum(['appointment_web', 'teleprocedure']),
    label: textSchema,
    url: webUrlSchema,
  }),
  conditionalSchema.extend({
    kind: z.literal('appointment_phone'),
    label: textSchema,
    phone: textSchema,
  }),
]);

export const procedureSchema = z.object({
  id: idSchema,
  category: z.enum(PROCEDURE_CATEGORIES),
  title: textSchema,
  summary: textSchema,
  icon: z.enum(PROCEDURE_ICONS),
  audience: z.enum(['adult', 'minor']).optional(),
  /** Everyday names and phrases, for search only. */
  keywords: z.array(textSchema),
  /** Where the file is handed in. `none` is a document that the resident keeps. */
  channel: z.enum(['counter', 'online', 'online_or_counter', 'post', 'none']),
  /** Short facts shown as chips, such as the venue. */
  highlights: z.array(textSchema).max(2),
  /** The deadline or processing delay. */
  timing: textSchema.optional(),
  /** The first fee that applies is charged. Empty if the official text states none. */
  fees: z.array(feeSchema),
  /** Asked in order. A question's conditions name only earlier questions. */
  questions: z.array(questionSchema),
  requiredDocs: z.array(requiredDocumentSchema).min(1),
  steps: z.array(stepSchema).min(1),
  notices: z.array(noticeSchema),
  forms: z.array(procedureFormSchema),
  onlineOptions: z.array(onlineOptionSchema),
  officeServices: z.array(z.enum(OFFICE_SERVICES)),
  /** The rare cases that only the official page covers. */
  omittedCases: textSchema.optional(),
  source: z.object({ url: webUrlSchema, updatedOn: dateSchema }),
});

export const procedureListSchema = z.array(procedureSchema).min(1);

export type CaseAnswers = z.infer<typeof caseAnswersSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type Conditional = z.infer<typeof conditionalSchema>;
export type Question = z.infer<typeof questionSchema>;
export type RequiredDocument = z.infer<typeof requiredDocumentSchema>;
export type Fee = z.infer<typeof feeSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type ProcedureForm = z.infer<typeof procedureFormSchema>;
export type OnlineOption = z.infer<typeof onlineOptionSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
