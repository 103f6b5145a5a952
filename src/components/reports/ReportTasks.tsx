export function ReportTasks(): null {
  return null;
}
