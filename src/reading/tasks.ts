import type { Checkpoint } from './checkpoint';

/** A synchronous computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

const ELEMENTS_PER_SLICE = 20;

/** Like `Array.prototype.map`, but yields between slices of `elements`. */
export function* mapInSlices<Element, Result>(
  elements: Element[],
  transform: (element: Element, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < elements.length; index++) {
    results.push(transform(elements[index]!, index));
    if (results.length % ELEMENTS_PER_SLICE === 0) {
      yield;
    }
  }
  return results;
}

/** Runs `task` to completion, awaiting `checkpoint` wherever it yields. */
export async function runTask<Result>(
  task: Task<Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await checkpoint();
    step = task.next();
  }
  return step.value;
}
