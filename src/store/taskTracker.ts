export interface TaskTracker {
  /** Returns `task`. Its rejection is not reported as unhandled. */
  track<Result>(task: Promise<Result>): Promise<Result>;
  /** Resolves once every tracked task has settled, including later ones. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const pendingTasks = new Set<Promise<unknown>>();
  return {
    track(task) {
      const removeTask = (): boolean => pendingTasks.delete(settledTask);
      const settledTask = task.then(removeTask, removeTask);
      pendingTasks.add(settledTask);
      return task;
    },
    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await Promise.all([...pendingTasks]);
      }
    },
  };
}

export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(tracker = createTaskTracker()): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tracker.track(lastTask.then(task, task));
    lastTask = result;
    return result;
  };
}
