export function ProcedureDetailScreen(): null {
  return null;
}
