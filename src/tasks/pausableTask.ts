/** A computation that can pause. It yields its progress, from 0 to 1. */
export type PausableTask<Result = void> = Generator<number, Result, void>;

export interface TaskControls {
  signal?: AbortSignal;
  /** Called only when the task outlasts one time slice. */
  onProgress?(fraction: number): void;
}

const TIME_SLICE_MS = 30;
const ITEMS_PER_STEP = 200;

/** Runs `task` as the part from `start` to `end` of a longer task. */
export function* runSubtask<Result>(
  task: PausableTask<Result>,
  start: number,
  end: number,
): PausableTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Calls `visit` for each item, and pauses after every ITEMS_PER_STEP of them. */
export function* visitInTask<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): PausableTask {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    yield start / items.length;
    for (const item of items.slice(start, start + ITEMS_PER_STEP)) visit(item);
  }
}

/** Like `items.map(convert)`, with the pauses of `visitInTask`. */
export function* mapInTask<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): PausableTask<Result[]> {
  const results: Result[] = [];
  yield* visitInTask(items, (item) => results.push(convert(item)));
  return results;
}

export function runTask<Result>(task: PausableTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** React Native's AbortSignal lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('signal was aborted');
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop between time slices. Resolves with undefined once `signal` aborts. */
export function runTaskInSlices<Result>(task: PausableTask<Result>): Promise<Result>;
export function runTaskInSlices<Result>(
  task: PausableTask<Result>,
  controls: TaskControls,
): Promise<Result | undefined>;
export async function runTaskInSlices<Result>(
  task: PausableTask<Result>,
  { signal, onProgress }: TaskControls = {},
): Promise<Result | undefined> {
  while (!signal?.aborted) {
    const sliceEnd = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldToEventLoop();
  }
  return undefined;
}
