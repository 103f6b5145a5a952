export function ProcedureQuestionsScreen(): null {
  return null;
}
