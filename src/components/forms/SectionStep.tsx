import type { FormField, FormSection, FormValues } from '@parvis/contract/forms/definition';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { useSectionForm } from '../../hooks/forms/use-section-form';
import { useFieldScroll } from '../../hooks/use-field-scroll';
import { Card } from '../ui/Card';
import { CheckboxInput, ChoiceInput } from './ChoiceInputs';
import { ReuseOffer } from './ReuseOffer';
import { SectionFooter } from './SectionFooter';
import { StepScreen } from './StepScreen';
import { TextValueInput } from './TextValueInput';

interface SectionStepProps {
  editor: DraftEditor;
  section: FormSection;
}

function isTextField(field: FormField | undefined): boolean {
  return field !== undefined && field.type !== 'choice' && field.type !== 'checkbox';
}

export function SectionStep({ editor, section }: SectionStepProps): ReactElement {
  const { form, fields } = useSectionForm(editor, section.id);
  const { scrollRef, recordLayout, recordParentLayout, recordFocus, scrollToField } =
    useFieldScroll<string>();

  function scrollToFirstError(errors: FieldErrors<FormValues>): void {
    const invalidField = fields.find(({ id }) => id in errors);
    if (invalidField) scrollToField(invalidField.id);
  }

  function openNextStep(): void {
    Keyboard.dismiss();
    // A second tap may land after the first one has left this step.
    const state = editor.store.getState();
    if (state.draft.stepId === section.id) state.openNextStep();
  }

  function submitSection(): void {
    void form.handleSubmit(openNextStep, scrollToFirstError)();
  }

  function renderInput(field: FormField, nextField: FormField | undefined): ReactElement {
    if (field.type === 'choice') return <ChoiceInput form={form} field={field} />;
    if (field.type === 'checkbox') return <CheckboxInput form={form} field={field} />;
    const nextFieldId = isTextField(nextField) ? nextField?.id : undefined;
    return (
      <TextValueInput
        form={form}
        field={field}
        nextFieldId={nextFieldId}
        onFocus={() => recordFocus(field.id)}
      />
    );
  }

  return (
    <StepScreen
      editor={editor}
      title={section.title}
      description={section.description}
      scrollRef={scrollRef}
      footer={<SectionFooter editor={editor} onContinue={submitSection} />}
    >
      {section.subject && <ReuseOffer editor={editor} subject={section.subject} form={form} />}
      <View onLayout={recordParentLayout}>
        <Card style={styles.card}>
          {fields.map((field, index) => (
            <View key={field.id} onLayout={(event) => recordLayout(field.id, event)}>
              {renderInput(field, fields[index + 1])}
            </View>
          ))}
        </Card>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
