import type { ReactElement } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import { usePdfExport } from '../../hooks/forms/use-pdf-export';
import { useStrings } from '../../hooks/use-strings';
import type { PdfAction } from '../../services/forms/export-pdf';
import type { PdfFile } from '../../services/forms/pdf-files';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from './ButtonRow';

interface PdfButtonsProps {
  /** Undefined while it loads. */
  file: PdfFile | undefined;
  openLabel: string;
}

export function PdfButtons({ file, openLabel }: PdfButtonsProps): ReactElement {
  const strings = useStrings(formStrings).pdf;
  const { pendingAction, startExport } = usePdfExport();

  function getActionProps(action: PdfAction, label: string): ButtonProps {
    return {
      label,
      isBusy: pendingAction === action,
      isDisabled: !file,
      onPress: () => void (file && startExport(action, () => file)),
    };
  }

  return (
    <>
      <ButtonRow
        buttons={[
          { ...getActionProps('open', openLabel), variant: 'tinted', icon: 'visibility' },
          { ...getActionProps('share', strings.share), variant: 'tinted', icon: 'ios-share' },
        ]}
      />
      <Button {...getActionProps('print', strings.print)} icon="print" />
    </>
  );
}
