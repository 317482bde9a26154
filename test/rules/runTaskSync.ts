import type { Task } from '../../src/reading/tasks';

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
