import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { formStrings } from '../../constants/i18n/forms';
import { useBlankPdfFile } from '../../hooks/forms/use-blank-form';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import { ApiError } from '../../services/api/api-error';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { PdfButtons } from './PdfButtons';

function BlankFormActions({ form }: { form: ProcedureForm }): ReactElement {
  const strings = useStrings(formStrings).pdf;
  const { retry } = useStrings(commonStrings);
  const { openWebPage } = useLinks();
  const { data: file, error, refetch } = useBlankPdfFile(form.code);
  if (file || !error) {
    return (
      <>
        {file ? (
          <Notice tone="green" icon="offline-pin" text={strings.stored} />
        ) : (
          <Notice tone="grey" icon="downloading" text={strings.downloading} />
        )}
        <PdfButtons file={file} openLabel={strings.open} />
      </>
    );
  }

  const isPublished = !(error instanceof ApiError && error.details.status === 404);
  return (
    <>
      <Notice
        tone="orange"
        icon="cloud-off"
        title={isPublished ? strings.downloadFailedTitle : strings.notPublishedTitle}
        text={isPublished ? strings.downloadFailedText : strings.notPublishedText}
      />
      {isPublished && <Button icon="refresh" label={retry} onPress={() => void refetch()} />}
      <Button
        variant={isPublished ? 'tinted' : 'primary'}
        icon="open-in-new"
        label={strings.officialSite}
        onPress={() => openWebPage(form.url)}
      />
    </>
  );
}

interface BlankFormSheetProps {
  form: ProcedureForm;
  onClose: () => void;
}

export function BlankFormSheet({ form, onClose }: BlankFormSheetProps): ReactElement {
  const { blankPdf } = useStrings(formStrings);
  return (
    <Sheet title={form.title} subtitle={`${blankPdf} · Cerfa ${form.code}`} onClose={onClose}>
      <BlankFormActions form={form} />
    </Sheet>
  );
}
