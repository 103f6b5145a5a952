import type { FormDefinition } from '@parvis/contract/forms/definition';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FormDraft } from '../../domain/forms/drafts';
import { useBlankFormDownload } from '../../hooks/forms/use-blank-form';
import { useDraftEditor } from '../../hooks/forms/use-draft-editor';
import { ReviewStep } from './ReviewStep';
import { SectionStep } from './SectionStep';

interface FormEditorProps {
  definition: FormDefinition;
  /** Undefined for a new form. */
  savedDraft: FormDraft | undefined;
  drafts: FormDraft[];
}

export function FormEditor({ definition, savedDraft, drafts }: FormEditorProps): ReactElement {
  const editor = useDraftEditor(definition, savedDraft, drafts);
  const stepId = useStore(editor.store, ({ draft }) => draft.stepId);
  useBlankFormDownload(definition.code);
  const section = definition.sections.find(({ id }) => id === stepId);
  return section ? (
    <SectionStep key={section.id} editor={editor} section={section} />
  ) : (
    <ReviewStep editor={editor} />
  );
}
