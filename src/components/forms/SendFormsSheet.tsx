import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { formsEmailStrings } from '../../constants/i18n/forms-email';
import { useStrings } from '../../hooks/use-strings';
import { Sheet } from '../ui/Sheet';
import { EmailContents } from './email/EmailContents';
import { EmailForm } from './email/EmailForm';

interface SendFormsSheetProps {
  procedure: Procedure;
  resolved: ResolvedProcedure;
  onClose: () => void;
}

export function SendFormsSheet({
  procedure,
  resolved,
  onClose,
}: SendFormsSheetProps): ReactElement {
  const strings = useStrings(formsEmailStrings);
  const subtitle = resolved.forms.length > 0 ? strings.subtitle : strings.subtitleWithoutForms;
  return (
    <Sheet title={strings.title} subtitle={subtitle} onClose={onClose}>
      <EmailForm procedureId={procedure.id} caseAnswers={resolved.caseAnswers} onSent={onClose}>
        <EmailContents resolved={resolved} />
      </EmailForm>
    </Sheet>
  );
}
