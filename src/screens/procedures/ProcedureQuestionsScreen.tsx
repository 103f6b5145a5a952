import type { Procedure } from '@parvis/contract/procedures/schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProcedureNotFound } from '../../components/procedures/ProcedureNotFound';
import { QuestionCard } from '../../components/procedures/QuestionCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { procedureStrings } from '../../constants/i18n/procedures';
import { useChecklist } from '../../hooks/procedures/use-checklist';
import { useProcedure } from '../../hooks/procedures/use-procedures';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

function ProcedureQuestions({ procedure }: { procedure: Procedure }): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(procedureStrings);
  const { resolved, answerQuestion } = useChecklist(procedure);
  const { questions, caseAnswers, unansweredCount, requiredDocs } = resolved;

  return (
    <Screen
      title={procedure.title}
      footer={
        <>
          {unansweredCount > 0 && (
            <AppText variant="detail" color="textMuted" isCentered>
              {strings.unanswered(unansweredCount)}
            </AppText>
          )}
          <Button
            variant={unansweredCount > 0 ? 'tinted' : 'primary'}
            label={strings.showDocuments(requiredDocs.length)}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <AppText variant="title" role="heading">
        {strings.situation}
      </AppText>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={caseAnswers[question.id]}
          onAnswer={(optionId) => answerQuestion(question.id, optionId)}
        />
      ))}
      <Notice icon="lock" text={strings.answersStayLocal} />
    </Screen>
  );
}

export function ProcedureQuestionsScreen({
  route,
}: ScreenProps<'ProcedureQuestions'>): ReactElement {
  const procedure = useProcedure(route.params.procedureId);
  return procedure ? <ProcedureQuestions procedure={procedure} /> : <ProcedureNotFound />;
}
