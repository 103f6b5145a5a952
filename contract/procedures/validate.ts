import { resolveProcedure } from './resolve';
import { procedureSchema } from './schema';
import type { CaseAnswers, Conditional, Procedure, Question } from './schema';

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findReferenceErrors({ when = [], unless = [] }: Conditional, scope: Question[]): string[] {
  return [...when, ...unless].flatMap(Object.entries).flatMap(([questionId, optionIds]) => {
    const question = scope.find(({ id }) => id === questionId);
    if (!question) return [`condition names unknown or later question "${questionId}"`];
    return (optionIds as string[])
      .filter((optionId) => !question.options.some(({ id }) => id === optionId))
      .map((optionId) => `condition names unknown option "${questionId}.${optionId}"`);
  });
}

/** Every state that answering the questions in order passes through, the empty one included. */
function listAnswerCombinations(
  procedure: Procedure,
  caseAnswers: CaseAnswers = {},
): CaseAnswers[] {
  const { questions } = resolveProcedure(procedure, caseAnswers);
  const nextQuestion = questions.find(({ id }) => !(id in caseAnswers));
  if (!nextQuestion) return [caseAnswers];
  return [
    caseAnswers,
    ...nextQuestion.options.flatMap(({ id }) =>
      listAnswerCombinations(procedure, { ...caseAnswers, [nextQuestion.id]: id }),
    ),
  ];
}

function findResolutionErrors(procedure: Procedure): string[] {
  const unreachableDocuments = new Set(procedure.requiredDocs);
  for (const caseAnswers of listAnswerCombinations(procedure)) {
    const { requiredDocs, forms, fee } = resolveProcedure(procedure, caseAnswers);
    const context = `for caseAnswers ${JSON.stringify(caseAnswers)}`;
    const [duplicate] = [
      ...findDuplicates(requiredDocs.map(({ id }) => id)),
      ...findDuplicates(requiredDocs.map(({ label }) => label)),
      ...findDuplicates(forms.map(({ code }) => code)),
    ];
    if (requiredDocs.length === 0) return [`requiredDocs is empty ${context}`];
    if (duplicate) return [`"${duplicate}" is listed twice ${context}`];
    if (procedure.fees.length > 0 && !fee) return [`no fee applies ${context}`];
    requiredDocs.forEach((document) => unreachableDocuments.delete(document));
  }
  return [...unreachableDocuments].map(({ id }) => `document "${id}" applies to no answers`);
}

function findProcedureErrors(procedure: Procedure): string[] {
  const parsed = procedureSchema.safeParse(procedure);
  if (!parsed.success) {
    return parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  }
  const { questions, requiredDocs, fees, steps, notices, forms, onlineOptions } = procedure;
  const items = [...requiredDocs, ...fees, ...steps, ...notices, ...forms, ...onlineOptions];
  const referenceErrors = [
    ...findDuplicates(questions.map(({ id }) => id)).map((id) => `duplicate question "${id}"`),
    ...questions.flatMap((item, index) => findReferenceErrors(item, questions.slice(0, index))),
    ...items.flatMap((item) => findReferenceErrors(item, questions)),
  ];
  return referenceErrors.length > 0 ? referenceErrors : findResolutionErrors(procedure);
}

/** One message per defect, prefixed with the procedure id. Empty if `procedures` is valid. */
export function findCatalogueErrors(procedures: Procedure[]): string[] {
  return [
    ...findDuplicates(procedures.map(({ id }) => id)).map((id) => `${id}: duplicate id`),
    ...procedures.flatMap((procedure) =>
      findProcedureErrors(procedure).map((message) => `${procedure.id}: ${message}`),
    ),
  ];
}
