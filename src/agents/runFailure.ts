import { describeLlmFailure, type FailureDescription } from '../services/llmFailure';
import type { RunFailure } from './chat';

/** The failure in the user's words. */
export function describeRunFailure(failure: RunFailure): FailureDescription {
  switch (failure.code) {
    case 'interrupted':
      return { title: 'Interrupted', detail: 'Lintel closed before the reply arrived.' };
    case 'proLapsed':
      return { title: 'Stopped', detail: 'The agents need Lintel Pro.' };
    case 'internalError':
      return { title: 'Something went wrong', detail: failure.detail };
    default:
      return describeLlmFailure(failure);
  }
}
