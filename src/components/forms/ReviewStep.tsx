import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/i18n/common';
import { formStrings } from '../../constants/i18n/forms';
import { findIncompleteSection } from '../../domain/forms/drafts';
import { listVisibleSections } from '../../domain/forms/visibility';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { useFormOutput } from '../../hooks/forms/use-form-output';
import { useStrings } from '../../hooks/use-strings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OutputStatus } from './OutputStatus';
import { PdfButtons } from './PdfButtons';
import { SectionSummary } from './SectionSummary';
import { StepScreen } from './StepScreen';

export function ReviewStep({ editor }: { editor: DraftEditor }): ReactElement {
  const { definition, store } = editor;
  const { review, preview, leave } = useStrings(formStrings);
  const { retry } = useStrings(commonStrings);
  const fields = useStore(store, ({ draft }) => draft.fields);
  const { reviseSection } = store.getState();
  const now = new Date();
  const sections = listVisibleSections(definition, fields);
  const incompleteSection = findIncompleteSection(definition, fields, now);
  const output = useFormOutput(definition, fields, !incompleteSection);

  function renderFooter(): ReactElement {
    if (incompleteSection) {
      return <Button label={review.complete} onPress={() => reviseSection(incompleteSection.id)} />;
    }
    if (output.isPending || output.data?.status === 'filled') {
      return <PdfButtons file={output.data?.file} openLabel={preview} />;
    }
    if (output.data?.status === 'mismatched') {
      return <Button variant="tinted" label={leave} onPress={editor.leaveForm} />;
    }
    const refetchOutput = (): void => void output.refetch();
    return (
      <Button icon="refresh" label={retry} isBusy={output.isFetching} onPress={refetchOutput} />
    );
  }

  return (
    <StepScreen editor={editor} title={review.title} footer={renderFooter()}>
      {incompleteSection ? (
        <Notice
          tone="orange"
          icon="edit-note"
          title={review.incompleteTitle}
          text={review.incompleteText}
        />
      ) : (
        <OutputStatus definition={definition} output={output.data} hasFailed={output.isError} />
      )}
      {sections.map((section) => (
        <SectionSummary
          key={section.id}
          section={section}
          values={fields}
          now={now}
          onEdit={() => reviseSection(section.id)}
        />
      ))}
    </StepScreen>
  );
}
