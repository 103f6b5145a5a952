export function ProceduresScreen(): null {
  return null;
}
