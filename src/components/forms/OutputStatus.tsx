import { findProcedureForm } from '@parvis/content/forms/catalogue';
import { formatFormReference, type FormDefinition } from '@parvis/contract/forms/definition';
import { useState, type ReactElement } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import { useStrings } from '../../hooks/use-strings';
import type { FormOutput } from '../../services/forms/pdf-files';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BlankFormSheet } from './BlankFormSheet';
import { PdfButtons } from './PdfButtons';

interface OutputStatusProps {
  definition: FormDefinition;
  /** Undefined while the PDF is being made. */
  output: FormOutput | undefined;
  hasFailed: boolean;
}

/** Says whether the form is filled; if it is not, offers the blank form and the answer sheet. */
export function OutputStatus({ definition, output, hasFailed }: OutputStatusProps): ReactElement {
  const { review, pdf, blankPdf } = useStrings(formStrings);
  const [openSheet, setOpenSheet] = useState<'blankForm' | 'answerSheet' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!output && hasFailed) {
    return <Notice tone="red" icon="error" title={review.failedTitle} text={review.failedText} />;
  }
  if (!output || output.status === 'filled') {
    return (
      <Notice
        tone={output ? 'green' : 'grey'}
        icon={output ? 'check-circle' : 'hourglass-top'}
        title={output ? review.readyTitle : review.preparing}
        text={definition.instructions}
      />
    );
  }

  const isMismatched = output.status === 'mismatched';
  const form = findProcedureForm(definition.code);
  return (
    <>
      <Notice
        tone="orange"
        icon={isMismatched ? 'update' : 'cloud-off'}
        title={isMismatched ? review.mismatchedTitle : review.unavailableTitle}
        text={isMismatched ? review.mismatchedText : review.unavailableText}
      />
      <ListGroup>
        <ListRow
          icon="picture-as-pdf"
          tone="red"
          title={blankPdf}
          subtitle={definition.title}
          onPress={() => setOpenSheet('blankForm')}
        />
        <ListRow
          icon="list-alt"
          tone="green"
          title={review.answerSheet}
          subtitle={review.answerSheetDetail}
          onPress={() => setOpenSheet('answerSheet')}
        />
      </ListGroup>
      {openSheet === 'blankForm' && form && <BlankFormSheet form={form} onClose={closeSheet} />}
      {openSheet === 'answerSheet' && (
        <Sheet
          title={review.answerSheet}
          subtitle={`Cerfa ${formatFormReference(definition)}`}
          onClose={closeSheet}
        >
          <PdfButtons file={output.file} openLabel={pdf.open} />
        </Sheet>
      )}
    </>
  );
}
