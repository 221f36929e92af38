import { describeError } from './describeError';

export interface LogEntry {
  /** Milliseconds since the epoch. */
  time: number;
  event: string;
  detail: string;
}

/** Accepts only string literals, so that user data cannot be interpolated into `event`. */
type Literal<Text extends string> = string extends Text ? never : Text;

let sink: ((entry: LogEntry) => void) | undefined;

/** The log store registers itself here. Without a sink, as in a script, entries are dropped. */
export function setLogSink(nextSink: typeof sink): void {
  sink = nextSink;
}

/** `event` says what failed, such as 'Saving a canvas failed'. */
export function logError<Text extends string>(event: Literal<Text>, error: unknown): void {
  sink?.({ time: Date.now(), event, detail: describeError(error) });
}

/** For `promise.catch(...)`: logs the rejection and resolves with undefined. */
export function logRejection<Text extends string>(
  event: Literal<Text>,
): (error: unknown) => undefined {
  return (error) => void logError(event, error);
}

/** Logs a problem that is not an exception. */
export function logCounts<Text extends string>(
  event: Literal<Text>,
  counts: Readonly<Record<string, number>>,
): void {
  const detail = Object.entries(counts)
    .map(([name, count]) => `${name}: ${count}`)
    .join(', ');
  sink?.({ time: Date.now(), event, detail });
}
