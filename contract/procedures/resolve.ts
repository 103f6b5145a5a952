import type {
  CaseAnswers,
  Condition,
  Conditional,
  Fee,
  Notice,
  OnlineOption,
  Procedure,
  ProcedureForm,
  Question,
  RequiredDocument,
  Step,
} from './schema';

/** A procedure reduced to what applies to one resident. */
export interface ResolvedProcedure {
  questions: Question[];
  /** The valid answers to `questions`; obsolete and unknown ones are dropped. */
  caseAnswers: CaseAnswers;
  /** The `summary` of each answer, in question order. */
  answerSummaries: string[];
  unansweredCount: number;
  requiredDocs: RequiredDocument[];
  fee: Fee | null;
  steps: Step[];
  notices: Notice[];
  forms: ProcedureForm[];
  onlineOptions: OnlineOption[];
}

function matchesCondition(condition: Condition, caseAnswers: CaseAnswers): boolean {
  return Object.entries(condition).every(([questionId, optionIds]) =>
    optionIds.some((optionId) => optionId === caseAnswers[questionId]),
  );
}

function isApplicable({ when, unless }: Conditional, caseAnswers: CaseAnswers): boolean {
  const isMatch = (condition: Condition): boolean => matchesCondition(condition, caseAnswers);
  return (when?.some(isMatch) ?? true) && !unless?.some(isMatch);
}

export function resolveProcedure(
  procedure: Procedure,
  submittedAnswers: CaseAnswers,
): ResolvedProcedure {
  const questions: Question[] = [];
  const caseAnswers: CaseAnswers = {};
  const answerSummaries: string[] = [];

  for (const question of procedure.questions) {
    if (!isApplicable(question, caseAnswers)) continue;
    questions.push(question);
    const option = question.options.find(({ id }) => id === submittedAnswers[question.id]);
    if (option) {
      caseAnswers[question.id] = option.id;
      answerSummaries.push(option.summary);
    }
  }

  const filterApplicable = <Item extends Conditional>(items: Item[]): Item[] =>
    items.filter((item) => isApplicable(item, caseAnswers));

  return {
    questions,
    caseAnswers,
    answerSummaries,
    unansweredCount: questions.length - answerSummaries.length,
    requiredDocs: filterApplicable(procedure.requiredDocs),
    fee: filterApplicable(procedure.fees)[0] ?? null,
    steps: filterApplicable(procedure.steps),
    notices: filterApplicable(procedure.notices),
    forms: filterApplicable(procedure.forms),
    onlineOptions: filterApplicable(procedure.onlineOptions),
  };
}
