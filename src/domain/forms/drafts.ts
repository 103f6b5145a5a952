import type { FormDefinition, FormSection, FormValues } from '@parvis/contract/forms/definition';
import { isSectionComplete } from './validation';
import { getFieldValue, listFields, listVisibleSections } from './visibility';

/** The step after the last section. */
export const REVIEW_STEP_ID = 'review';

export interface FormDraft {
  id: string;
  formCode: string;
  /** As typed, valid or not. Ids that the definition no longer has are kept and ignored. */
  fields: FormValues;
  /** The id of the section that was open last, or `REVIEW_STEP_ID`. */
  stepId: string;
  updatedAt: string;
}

/** `values`, with the default of each field that they lack. */
export function addDefaultValues(definition: FormDefinition, values: FormValues): FormValues {
  const entries = listFields(definition).map((field) => [field.id, getFieldValue(field, values)]);
  return { ...values, ...Object.fromEntries(entries) };
}

export function listStepIds(definition: FormDefinition, values: FormValues): string[] {
  return [...listVisibleSections(definition, values).map(({ id }) => id), REVIEW_STEP_ID];
}

/** A step that the definition no longer has gives 0. */
export function getStepIndex(
  definition: FormDefinition,
  draft: Pick<FormDraft, 'fields' | 'stepId'>,
): number {
  return Math.max(0, listStepIds(definition, draft.fields).indexOf(draft.stepId));
}

export function findIncompleteSection(
  definition: FormDefinition,
  values: FormValues,
  now: Date,
): FormSection | undefined {
  return listVisibleSections(definition, values).find(
    (section) => !isSectionComplete(section, values, now),
  );
}

export function getDraftSummary(definition: FormDefinition, draft: FormDraft): string {
  return definition.summaryFieldIds
    .map((fieldId) => draft.fields[fieldId]?.trim())
    .filter(Boolean)
    .join(' ');
}
