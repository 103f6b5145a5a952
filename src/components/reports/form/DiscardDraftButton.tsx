import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { commonStrings } from '../../../constants/i18n/common';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import { isDraftEmpty } from '../../../domain/reports/report';
import type { ReportFormMethods } from '../../../hooks/reports/use-report-form';
import { useStrings } from '../../../hooks/use-strings';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';

interface DiscardDraftButtonProps {
  form: ReportFormMethods;
  onDiscard: () => void;
}

/** Appears once the draft holds something. */
export function DiscardDraftButton({
  form,
  onDiscard,
}: DiscardDraftButtonProps): ReactElement | null {
  const { draft } = useStrings(reportFormStrings);
  const common = useStrings(commonStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = useWatch({ control: form.control, compute: isDraftEmpty });
  if (isEmpty) return null;

  function confirmDiscard(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={draft.discard}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={draft.confirmTitle}
          text={draft.confirmText}
          confirm={{ label: common.delete, variant: 'danger', onPress: confirmDiscard }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
