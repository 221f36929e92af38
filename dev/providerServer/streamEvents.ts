import type { ScriptedResponse } from './dialect';

const MIN_FRAGMENT_LENGTH = 5;
const MAX_FRAGMENT_COUNT = 1000;

/** `text` in fragments of about a token, or in MAX_FRAGMENT_COUNT longer ones. */
export function splitIntoFragments(text: string): string[] {
  const length = Math.max(MIN_FRAGMENT_LENGTH, Math.ceil(text.length / MAX_FRAGMENT_COUNT));
  return text.match(new RegExp(`.{1,${length}}`, 'gsu')) ?? [];
}

/** Server-sent events. An event that has a `type` is named after it, and a string is sent as it is. */
export function formatEventStream(events: readonly (object | string)[]): ScriptedResponse {
  const texts = events.map((event) => {
    if (typeof event === 'string') return `data: ${event}\n\n`;
    const nameLine = 'type' in event ? `event: ${String(event.type)}\n` : '';
    return `${nameLine}data: ${JSON.stringify(event)}\n\n`;
  });
  return { status: 200, headers: { 'content-type': 'text/event-stream' }, body: texts.join('') };
}

export function formatLineStream(events: readonly object[]): ScriptedResponse {
  const body = events.map((event) => `${JSON.stringify(event)}\n`).join('');
  return { status: 200, headers: { 'content-type': 'application/x-ndjson' }, body };
}
