import { ZodError } from 'zod';

import { logError } from '../logging/log';
import type { LlmFailure } from '../services/modelClient';

/** Carries an expected failure up to `captureFailure`. It never leaves this module's clients. */
export class FailureError extends Error {
  constructor(
    readonly failure: LlmFailure,
    /** Absent unless a response with this HTTP status was the cause. */
    readonly status?: number,
  ) {
    super(`model request failed with code ${failure.code}`);
  }
}

export type Outcome<Value> = ({ isOk: true } & Value) | { isOk: false; failure: LlmFailure };

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function toFailure(error: unknown): LlmFailure {
  if (error instanceof FailureError) return error.failure;
  if (error instanceof ZodError) return { code: 'malformedReply' };
  return { code: 'providerError', detail: getErrorMessage(error) };
}

/** Runs `task` and turns whatever it throws into a result. */
export async function captureFailure<Value extends object>(
  task: () => Promise<Value>,
): Promise<Outcome<Value>> {
  try {
    return { isOk: true, ...(await task()) };
  } catch (error) {
    if (!(error instanceof FailureError)) logError('A model call failed', error);
    return { isOk: false, failure: toFailure(error) };
  }
}
