/** Runs `tasks` in order, one per idle period. Returns a function that cancels the rest. */
export function scheduleIdleTasks(tasks: (() => unknown)[]): () => void {
  let callbackId: number | undefined;

  function scheduleTask(index: number): void {
    const task = tasks[index];
    if (!task) return;
    callbackId = requestIdleCallback(() => {
      task();
      scheduleTask(index + 1);
    });
  }

  scheduleTask(0);
  return () => {
    if (callbackId !== undefined) cancelIdleCallback(callbackId);
  };
}
