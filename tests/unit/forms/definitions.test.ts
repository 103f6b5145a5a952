import { findProcedureForm, FORM_DEFINITIONS } from '@parvis/content/forms/catalogue';
import { CHECKED } from '@parvis/contract/forms/definition';
import { createSampleValues, SAMPLE_NOW } from '../../../dev/forms/sample-values';
import { findIncompleteSection, REVIEW_STEP_ID } from '../../../src/domain/forms/drafts';
import { findUnprintableCharacter } from '../../../src/domain/forms/printable-characters';
import { listFields } from '../../../src/domain/forms/visibility';

function listPossibleValues(field) {
  return field?.type === 'checkbox' ? ['', CHECKED] : Object.keys(field?.options ?? {});
}

describe.each(FORM_DEFINITIONS)('the definition of Cerfa $code', (definition) => {
  const { code, version, sections, placements } = definition;
  const fields = listFields(definition);
  const fieldIds = fields.map(({ id }) => id);
  const placedFieldIds = placements.flatMap((placement) => placement.fieldIds);

  test('has the version that the procedures name', () => {
    expect(findProcedureForm(code)).toMatchObject({ version });
  });

  test('has unique field ids', () => {
    expect([...new Set(fieldIds)]).toEqual(fieldIds);
  });

  test('has unique step ids', () => {
    const stepIds = [...sections.map(({ id }) => id), REVIEW_STEP_ID];

    expect([...new Set(stepIds)]).toEqual(stepIds);
  });

  test('prints and summarises only fields that exist', () => {
    const usedFieldIds = [...placedFieldIds, ...definition.summaryFieldIds];

    expect(usedFieldIds.filter((id) => !fieldIds.includes(id))).toEqual([]);
  });

  test('asks for nothing that is neither printed nor a condition', () => {
    const conditionFieldIds = [...sections, ...fields].flatMap(({ when = {} }) =>
      Object.keys(when),
    );
    const usedFieldIds = [...placedFieldIds, ...conditionFieldIds];

    expect(fieldIds.filter((id) => !usedFieldIds.includes(id))).toEqual([]);
  });

  test('has conditions only on the possible values of earlier fields', () => {
    const items = sections.flatMap((section) => [section, ...section.fields]);

    items.forEach((item, index) => {
      for (const [fieldId, values] of Object.entries(item.when ?? {})) {
        const field = items.slice(0, index).find(({ id, type }) => type && id === fieldId);
        expect(listPossibleValues(field)).toEqual(expect.arrayContaining(values));
      }
    });
  });

  test('ticks boxes only for values that their field can have', () => {
    for (const { fieldIds: ids, value } of placements.filter(({ kind }) => kind === 'mark')) {
      expect(listPossibleValues(fields.find(({ id }) => id === ids[0]))).toContain(value);
    }
  });

  test('has labels that the answer sheet can print', () => {
    expect(findUnprintableCharacter(JSON.stringify([definition.title, sections]))).toBeUndefined();
  });

  test('can be completed', () => {
    const values = createSampleValues(definition);

    expect(findIncompleteSection(definition, values, SAMPLE_NOW)).toBeUndefined();
  });
});
