import type {
  FieldCondition,
  FormDefinition,
  FormField,
  FormSection,
  FormValues,
} from '@parvis/contract/forms/definition';

export function listFields(definition: FormDefinition): FormField[] {
  return definition.sections.flatMap((section) => section.fields);
}

export function getFieldValue(field: FormField, values: FormValues): string {
  return values[field.id] ?? field.defaultValue ?? '';
}

/**
 * The sections and fields whose conditions hold. A hidden field keeps its value in the draft,
 * in case the answer changes back, but satisfies no condition.
 */
export function listVisibleSections(definition: FormDefinition, values: FormValues): FormSection[] {
  const visibleValues = new Map<string, string | undefined>();
  const isSatisfied = (condition: FieldCondition = {}): boolean =>
    Object.entries(condition).every(([fieldId, acceptedValues]) =>
      acceptedValues.some((value) => value === visibleValues.get(fieldId)),
    );

  const sections: FormSection[] = [];
  for (const section of definition.sections) {
    if (!isSatisfied(section.when)) continue;
    const fields: FormField[] = [];
    for (const field of section.fields) {
      if (!isSatisfied(field.when)) continue;
      fields.push(field);
      visibleValues.set(field.id, getFieldValue(field, values));
    }
    sections.push({ ...section, fields });
  }
  return sections;
}

export function listVisibleFields(
  definition: FormDefinition,
  sectionId: string,
  values: FormValues,
): FormField[] {
  return listVisibleSections(definition, values).find(({ id }) => id === sectionId)?.fields ?? [];
}
