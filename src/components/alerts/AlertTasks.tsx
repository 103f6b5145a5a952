export function AlertTasks(): null {
  return null;
}
