import type { Procedure } from '@parvis/contract/procedures/schema';
import { useState, type ReactElement } from 'react';
import { SendFormsSheet } from '../../components/forms/SendFormsSheet';
import { ProcedureOffices } from '../../components/offices/ProcedureOffices';
import { DocumentsTab } from '../../components/procedures/DocumentsTab';
import { OnlineOptions } from '../../components/procedures/OnlineOptions';
import { ProcedureHeading } from '../../components/procedures/ProcedureHeading';
import { ProcedureNotFound } from '../../components/procedures/ProcedureNotFound';
import { StepList } from '../../components/procedures/StepList';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { commonStrings } from '../../constants/i18n/common';
import { procedureStrings } from '../../constants/i18n/procedures';
import { formatChecklistText } from '../../domain/procedures/checklist-text';
import { useChecklist } from '../../hooks/procedures/use-checklist';
import { useProcedure } from '../../hooks/procedures/use-procedures';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

const TAB_NAMES = ['documents', 'steps', 'offices'] as const;

function ProcedureDetail({ procedure }: { procedure: Procedure }): ReactElement {
  const strings = useStrings(procedureStrings);
  const { share } = useStrings(commonStrings);
  const { shareText } = useLinks();
  const checklist = useChecklist(procedure);
  const { resolved, doneDocs } = checklist;
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('documents');
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  return (
    <Screen
      scrolledTitle={procedure.title}
      headerAction={
        <IconButton
          icon="ios-share"
          label={share}
          onPress={() => shareText(formatChecklistText(procedure, resolved, doneDocs))}
        />
      }
      footer={
        <Button icon="mail" label={strings.sendByEmail} onPress={() => setIsEmailOpen(true)} />
      }
    >
      <ProcedureHeading procedure={procedure} fee={resolved.fee} />
      <SegmentedControl
        options={TAB_NAMES.map((value) => ({ value, label: strings.tabs[value] }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'documents' && <DocumentsTab procedure={procedure} checklist={checklist} />}
      {tab === 'steps' && <StepList steps={resolved.steps} />}
      {tab !== 'documents' && <OnlineOptions options={resolved.onlineOptions} />}
      {tab === 'offices' && <ProcedureOffices procedure={procedure} />}
      {isEmailOpen && (
        <SendFormsSheet
          procedure={procedure}
          resolved={resolved}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ProcedureDetailScreen({ route }: ScreenProps<'ProcedureDetail'>): ReactElement {
  const procedure = useProcedure(route.params.procedureId);
  return procedure ? (
    <ProcedureDetail key={procedure.id} procedure={procedure} />
  ) : (
    <ProcedureNotFound />
  );
}
