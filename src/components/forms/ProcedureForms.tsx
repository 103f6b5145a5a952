import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import type { ReactElement } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import { useFormDrafts } from '../../hooks/forms/use-drafts';
import { useStrings } from '../../hooks/use-strings';
import { SectionHeader } from '../ui/SectionHeader';
import { FormCard } from './FormCard';

export function ProcedureForms({ forms }: { forms: ProcedureForm[] }): ReactElement {
  const { sectionTitle } = useStrings(formStrings);
  const drafts = useFormDrafts();
  return (
    <>
      <SectionHeader title={sectionTitle} />
      {forms.map((form) => (
        <FormCard
          key={form.code}
          form={form}
          drafts={drafts.filter(({ formCode }) => formCode === form.code)}
        />
      ))}
    </>
  );
}
