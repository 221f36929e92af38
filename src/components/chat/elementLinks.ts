import type { Model } from '../../model/records';
import type { SpanSplitter } from './markdownBlocks';

/** A shorter name would match inside ordinary sentences. */
const MIN_NAME_LENGTH = 2;

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

/** Returns the function that splits a span of `text` at the elements' names, as they are spelled. */
export function createElementLinker(model: Model, text: string): SpanSplitter {
  const idsByName = new Map<string, string>();
  for (const element of model.elements.values()) {
    const name = element.name.trim();
    if (name.length >= MIN_NAME_LENGTH && !idsByName.has(name) && text.includes(name))
      idsByName.set(name, element.id);
  }
  if (idsByName.size === 0) return (span) => [span];

  const longestFirst = [...idsByName.keys()].sort((first, second) => second.length - first.length);
  const names = longestFirst.map(escapePattern).join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(${names})(?![\\p{L}\\p{N}])`, 'u');
  return (span) =>
    span.text
      .split(pattern)
      .filter((part) => part !== '')
      .map((part) => ({ ...span, text: part, elementId: idsByName.get(part) }));
}
