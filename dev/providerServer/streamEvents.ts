import type { ScriptedResponse } from './dialect';

const FRAGMENT_PATTERN = /.{1,5}/gsu;

/** `text` in fragments of about a token. */
export function splitIntoFragments(text: string): string[] {
  return text.match(FRAGMENT_PATTERN) ?? [];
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
