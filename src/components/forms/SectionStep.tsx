import type { FormField, FormSection, FormValues } from '@parvis/contract/forms/definition';
import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { useSectionForm } from '../../hooks/forms/use-section-form';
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
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsetRef = useRef(0);
  const fieldOffsetsRef = useRef(new Map<string, number>());

  function scrollToFirstError(errors: FieldErrors<FormValues>): void {
    const invalidField = fields.find(({ id }) => id in errors);
    const fieldOffset = fieldOffsetsRef.current.get(invalidField?.id ?? '') ?? 0;
    scrollRef.current?.scrollTo({
      y: cardOffsetRef.current + fieldOffset - spacing.lg,
      animated: false,
    });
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
    return <TextValueInput form={form} field={field} nextFieldId={nextFieldId} />;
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
      <View onLayout={({ nativeEvent }) => (cardOffsetRef.current = nativeEvent.layout.y)}>
        <Card style={styles.card}>
          {fields.map((field, index) => (
            <View
              key={field.id}
              onLayout={({ nativeEvent }) =>
                fieldOffsetsRef.current.set(field.id, nativeEvent.layout.y)
              }
            >
              {renderInput(field, fields[index + 1])}
            </View>
          ))}
        </Card>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
