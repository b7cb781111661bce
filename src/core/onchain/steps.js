import { createYielder } from '../scheduling.js';

// Long computations are generators that `yield` between small steps. The same code then runs to
// completion for a caller that needs the result at once, or in time slices behind a live screen.

const SORT_RUN_LENGTH = 256;

// One time slice for all computations: several short ones in a row block as long as a long one.
export const yieldIfDue = createYielder();

/** Runs the generator `steps` without a pause and returns its result. */
export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs the generator `steps` in time slices and resolves with its result. */
export async function runInSlices(steps) {
  for (;;) {
    await yieldIfDue();
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Calls `visit` for each element of `items`, in steps of `stepSize` elements. */
export function* forEachInSteps(items, visit, stepSize = 64) {
  let visitedCount = 0;
  for (const item of items) {
    visit(item);
    visitedCount += 1;
    if (visitedCount % stepSize === 0) yield;
  }
}

/** A merge sort in steps. Returns a new array. */
export function* sortInSteps(items, compare) {
  if (items.length <= SORT_RUN_LENGTH) {
    yield;
    return [...items].sort(compare);
  }
  const middleIndex = Math.floor(items.length / 2);
  const left = yield* sortInSteps(items.slice(0, middleIndex), compare);
  const right = yield* sortInSteps(items.slice(middleIndex), compare);
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compare(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++] : right[rightIndex++]);
    if (merged.length % (4 * SORT_RUN_LENGTH) === 0) yield;
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
