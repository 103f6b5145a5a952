import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { vaultEditorStrings } from '../../../constants/i18n/vault-editor';
import { DOCUMENT_SIDES } from '../../../domain/vault/document';
import { useFieldScroll } from '../../../hooks/use-field-scroll';
import { useStrings } from '../../../hooks/use-strings';
import { useDocumentEditor } from '../../../hooks/vault/use-document-editor';
import type { EditorSource } from '../../../hooks/vault/use-editor-source';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FieldError } from '../../ui/FieldError';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { VaultGate } from '../VaultGate';
import { DetailFields, type DetailFieldName } from './DetailFields';
import { SideField } from './SideField';
import { TypeField } from './TypeField';

export function DocumentEditor({ source }: { source: EditorSource }): ReactElement {
  const strings = useStrings(vaultEditorStrings);
  const editor = useDocumentEditor(source);
  const fieldScroll = useFieldScroll<DetailFieldName>();
  const { scrollRef } = fieldScroll;
  const { form, discardRequest } = editor;

  function submitForm(): void {
    void form.handleSubmit(editor.saveDocument, (errors) => {
      // The form focuses an invalid text input by itself; these two fields are at the top.
      if (errors.type || errors.front) scrollRef.current?.scrollTo({ y: 0 });
    })();
  }

  return (
    <>
      <VaultGate>
        <Screen
          title={source.document ? strings.editTitle : strings.addTitle}
          scrollRef={scrollRef}
          footer={<Button label={strings.save} isBusy={editor.isSaving} onPress={submitForm} />}
        >
          <SectionHeader title={strings.sections.type} />
          <Controller
            control={form.control}
            name="type"
            render={({ field: { value, onChange }, fieldState }) => (
              <>
                <TypeField label={strings.sections.type} value={value} onChange={onChange} />
                <FieldError message={fieldState.error && strings.errors.type} />
              </>
            )}
          />
          <SectionHeader title={strings.sections.photos} />
          {DOCUMENT_SIDES.map((side) => (
            <SideField key={side} editor={editor} record={source.document} side={side} />
          ))}
          <SectionHeader title={strings.sections.details} />
          <DetailFields form={form} fieldScroll={fieldScroll} />
        </Screen>
      </VaultGate>
      {/* Outside the gate: it reveals nothing, and Back on the lock screen needs it too. */}
      {discardRequest && (
        <ConfirmSheet
          title={strings.discard.title}
          text={strings.discard.text}
          confirm={{
            variant: 'danger',
            label: strings.discard.action,
            onPress: discardRequest.confirm,
          }}
          onClose={discardRequest.cancel}
        />
      )}
    </>
  );
}
