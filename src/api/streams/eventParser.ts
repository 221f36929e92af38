import { createParser } from 'eventsource-parser';

/** Chat Completions ends its stream with this, which is not JSON. */
const END_MARKER = '[DONE]';

type DataListener = (data: string) => void;

function createLineParser(onLine: DataListener): (text: string) => void {
  let unfinishedLine = '';
  return (text) => {
    const [first = '', ...others] = text.split('\n');
    const lines = [unfinishedLine + first, ...others];
    unfinishedLine = lines.pop() ?? '';
    for (const line of lines) if (line.trim() !== '') onLine(line);
  };
}

/**
 * Returns the function that takes a streamed body's text as it arrives, and passes each event's data
 * on. Undefined when `contentType` is no stream, as from a server that ignores the request for one.
 */
export function createEventParser(
  contentType: string,
  onData: DataListener,
): ((text: string) => void) | undefined {
  if (contentType.includes('application/x-ndjson')) return createLineParser(onData);
  if (!contentType.includes('text/event-stream')) return undefined;
  const parser = createParser({
    onEvent({ data }) {
      if (data !== '' && data !== END_MARKER) onData(data);
    },
  });
  return (text) => parser.feed(text);
}
