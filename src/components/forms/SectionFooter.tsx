import type { ReactElement } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import type { DraftEditor } from '../../hooks/forms/use-draft-editor';
import { usePdfExport } from '../../hooks/forms/use-pdf-export';
import { useSession } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { createFormOutput, type PdfFile } from '../../services/forms/pdf-files';
import { showToast } from '../../stores/toast-store';
import { ButtonRow } from './ButtonRow';

interface SectionFooterProps {
  editor: DraftEditor;
  onContinue: () => void;
}

export function SectionFooter({ editor, onContinue }: SectionFooterProps): ReactElement {
  const strings = useStrings(formStrings);
  const session = useSession();
  const { pendingAction, startExport } = usePdfExport();

  async function createPreview(): Promise<PdfFile> {
    const { fields } = editor.store.getState().draft;
    const output = await createFormOutput(session, editor.definition, fields, new Date());
    if (output.status !== 'filled') showToast(strings.pdf.showsAnswerSheet, 'info');
    return output.file;
  }

  return (
    <ButtonRow
      buttons={[
        {
          label: strings.preview,
          variant: 'tinted',
          icon: 'visibility',
          isBusy: pendingAction !== null,
          onPress: () => void startExport('open', createPreview),
        },
        { label: strings.next, onPress: onContinue },
      ]}
    />
  );
}
