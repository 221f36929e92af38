import type { LlmFailure } from './modelClient';

export interface FailureDescription {
  title: string;
  detail?: string;
}

export function describeLlmFailure(failure: LlmFailure): FailureDescription {
  switch (failure.code) {
    case 'keyRejected':
      return { title: 'Key rejected', detail: 'Check the API key under AI provider.' };
    case 'keyMissing':
      return {
        title: 'No API key on this device',
        detail: 'Keys are not part of a backup. Enter yours again under AI provider.',
      };
    case 'rateLimited':
      return { title: 'Rate limited', detail: 'The provider asks for a pause between requests.' };
    case 'noCredit':
      return {
        title: 'No credit left',
        detail: 'The account is out of credit or has reached its usage limit.',
      };
    case 'overloaded':
      return { title: 'The provider is busy', detail: 'Try again in a moment.' };
    case 'modelLoading':
      return { title: 'The AI model is still loading', detail: 'Try again in a moment.' };
    case 'serverError':
      return { title: 'The provider had a problem', detail: failure.detail };
    case 'accessDenied':
      return {
        title: 'The server refused access',
        detail:
          'Check that the server, and any proxy in front of it, accepts this device and its key.',
      };
    case 'timeout':
      return { title: 'Timed out', detail: 'The AI model did not answer in time.' };
    case 'offline':
      return { title: 'Offline – use a local or on-device model' };
    case 'serverUnreachable':
      return {
        title: `Can't reach server at ${failure.baseUrl}`,
        detail:
          'Check that it is running and accepts other devices, and that Lintel may use the local network.',
      };
    case 'modelNotFound':
      return {
        title: 'AI model not found',
        detail: `“${failure.model}” is not available. Choose another under AI provider.`,
      };
    case 'toolsUnsupported':
      return {
        title: "This AI model can't use the modelling tools",
        detail: 'Choose a model that supports tool calling.',
      };
    case 'contextFull':
      return {
        title: 'Too much for this AI model',
        detail: 'Ask for less at once, or choose a model with a larger context.',
      };
    case 'truncated':
      return {
        title: 'The reply was cut off',
        detail: 'None of it was applied. Ask for less at once.',
      };
    case 'refused':
      return { title: 'The AI model declined this request', detail: 'Try wording it differently.' };
    case 'emptyReply':
      return { title: 'The AI model sent an empty reply' };
    case 'malformedReply':
      return { title: "The reply couldn't be read", detail: 'None of it was applied.' };
    case 'replyTooLarge':
      return {
        title: 'The reply is too large',
        detail: 'None of it was applied. Ask for less at once.',
      };
    case 'providerChanged':
      return {
        title: 'Stopped',
        detail: 'You changed or removed the AI provider, so it gets nothing more.',
      };
    case 'cancelled':
      return { title: 'Stopped' };
    case 'providerError':
      return { title: 'The request failed', detail: failure.detail };
  }
}
