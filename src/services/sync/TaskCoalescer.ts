/**
 * Runs one task per key at a time. Requests that arrive during a run share a
 * single further run, so each caller's result is newer than its request.
 */
export class TaskCoalescer {
  private readonly runningTasks = new Map<string, Promise<void>>();
  private readonly waitingTasks = new Map<string, Promise<void>>();

  runTask(key: string, task: () => Promise<void>): Promise<void> {
    const waitingTask = this.waitingTasks.get(key);
    if (waitingTask) {
      return waitingTask;
    }
    const runningTask = this.runningTasks.get(key);
    if (!runningTask) {
      return this.startTask(key, task);
    }
    const startNextTask = (): Promise<void> => {
      this.waitingTasks.delete(key);
      return this.startTask(key, task);
    };
    const nextTask = runningTask.then(startNextTask, startNextTask);
    this.waitingTasks.set(key, nextTask);
    return nextTask;
  }

  private startTask(key: string, task: () => Promise<void>): Promise<void> {
    const runningTask = task().finally(() => this.runningTasks.delete(key));
    this.runningTasks.set(key, runningTask);
    return runningTask;
  }
}
