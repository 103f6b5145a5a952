import type { Procedure } from '@parvis/contract/procedures/schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { procedureStrings } from '../../constants/i18n/procedures';
import type { Checklist } from '../../hooks/procedures/use-checklist';
import { useStrings } from '../../hooks/use-strings';
import { ProcedureForms } from '../forms/ProcedureForms';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';
import { RequiredDocumentRow } from './RequiredDocumentRow';
import { ProcedureNotes } from './ProcedureNotes';
import { SituationCard } from './SituationCard';

interface DocumentsTabProps {
  procedure: Procedure;
  checklist: Checklist;
}

export function DocumentsTab({ procedure, checklist }: DocumentsTabProps): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(procedureStrings);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { resolved, progress, doneDocs } = checklist;
  const progressLabel = strings.progress(progress.doneCount, progress.totalCount);

  function confirmReset(): void {
    checklist.resetChecklist();
    setIsResetOpen(false);
  }

  return (
    <>
      {resolved.questions.length > 0 && (
        <SituationCard
          resolved={resolved}
          onPress={() => navigation.navigate('ProcedureQuestions', { procedureId: procedure.id })}
        />
      )}
      <SectionHeader title={strings.documents} detail={progressLabel} />
      <ProgressBar value={progress.doneCount} max={progress.totalCount} label={progressLabel} />
      <ListGroup>
        {resolved.requiredDocs.map((document) => (
          <RequiredDocumentRow
            key={document.id}
            document={document}
            isDone={doneDocs.includes(document.id)}
            onToggle={() => checklist.toggleDocument(document.id)}
          />
        ))}
      </ListGroup>
      {progress.isComplete && (
        <Notice
          icon="verified"
          tone="green"
          title={strings.completeTitle}
          text={strings.completeText}
        />
      )}
      {resolved.forms.length > 0 && <ProcedureForms forms={resolved.forms} />}
      <ProcedureNotes procedure={procedure} resolved={resolved} />
      {progress.isStarted && (
        <Button
          variant="text"
          icon="restart-alt"
          label={strings.reset}
          onPress={() => setIsResetOpen(true)}
        />
      )}
      {isResetOpen && (
        <ConfirmSheet
          title={strings.resetTitle}
          text={strings.resetText}
          confirm={{ label: strings.resetConfirm, variant: 'danger', onPress: confirmReset }}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </>
  );
}
