import type { FormDefinition, FormSubject, FormValues } from '@parvis/contract/forms/definition';
import { normalizeText } from '@parvis/contract/text';
import type { FormDraft } from './drafts';
import { getPrintedValues } from './validation';
import { getFieldValue, listFields } from './visibility';

const MAX_SUGGESTION_COUNT = 3;

const LABEL_KEYS = {
  person: { title: ['firstNames', 'lastName', 'companyName'], detail: ['street', 'city'] },
  vehicle: { title: ['plate'], detail: ['make', 'model'] },
};

export interface ReuseSuggestion {
  title: string;
  detail: string;
  /** Keyed by field id without the subject's prefix. */
  values: FormValues;
}

function createSuggestion({ kind, prefix }: FormSubject, formValues: FormValues): ReuseSuggestion {
  const values = Object.fromEntries(
    Object.entries(formValues)
      .filter(([fieldId]) => fieldId.startsWith(`${prefix}_`))
      .map(([fieldId, value]) => [fieldId.slice(prefix.length + 1), value]),
  );
  const joinValues = (keys: string[], separator: string): string =>
    keys.flatMap((key) => values[key] ?? []).join(separator);
  const { title, detail } = LABEL_KEYS[kind];
  return { title: joinValues(title, ' '), detail: joinValues(detail, ', '), values };
}

/** The distinct people or vehicles of `drafts`, which are ordered from the most recent. */
export function listReuseSuggestions(
  kind: FormSubject['kind'],
  drafts: FormDraft[],
  definitions: FormDefinition[],
  now: Date,
): ReuseSuggestion[] {
  const suggestionsByTitle = new Map<string, ReuseSuggestion>();
  for (const draft of drafts) {
    const definition = definitions.find(({ code }) => code === draft.formCode);
    if (!definition) continue;
    const values = getPrintedValues(definition, draft.fields, now);
    for (const { subject } of definition.sections) {
      if (subject?.kind !== kind) continue;
      const suggestion = createSuggestion(subject, values);
      const key = normalizeText(suggestion.title);
      // A recent draft that stops at the name must not hide an older one that has the address.
      if (key && !suggestionsByTitle.get(key)?.detail) suggestionsByTitle.set(key, suggestion);
    }
  }
  return [...suggestionsByTitle.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** Whether nothing has been typed about `subject` yet. */
export function isSubjectBlank(
  definition: FormDefinition,
  { prefix }: FormSubject,
  values: FormValues,
): boolean {
  return listFields(definition)
    .filter(({ id }) => id.startsWith(`${prefix}_`))
    .every((field) => getFieldValue(field, values) === (field.defaultValue ?? ''));
}

/** The values of `suggestion` that `definition` has a field for, keyed by that field's id. */
export function getReusedValues(
  definition: FormDefinition,
  { prefix }: FormSubject,
  suggestion: ReuseSuggestion,
): FormValues {
  const fieldIds = new Set(listFields(definition).map(({ id }) => id));
  return Object.fromEntries(
    Object.entries(suggestion.values)
      .map(([key, value]) => [`${prefix}_${key}`, value] as const)
      .filter(([fieldId]) => fieldIds.has(fieldId)),
  );
}
