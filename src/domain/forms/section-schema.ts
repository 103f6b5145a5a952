import type { FormDefinition, FormValues } from '@parvis/contract/forms/definition';
import { z } from 'zod';
import { parseField, type FieldProblem } from './validation';
import { listVisibleFields } from './visibility';

/** Checks the visible fields of one section, among the values of the whole form. */
export function createSectionSchema(
  definition: FormDefinition,
  sectionId: string,
  now: Date,
  describeProblem: (problem: FieldProblem) => string,
): z.ZodType<FormValues, FormValues> {
  return z.record(z.string(), z.string()).superRefine((values, context) => {
    for (const field of listVisibleFields(definition, sectionId, values)) {
      const { problem } = parseField(field, values, now);
      if (!problem) continue;
      context.addIssue({ code: 'custom', path: [field.id], message: describeProblem(problem) });
    }
  });
}
