import type { Model } from '../model/records';
import { ELEMENT_DEFINITIONS } from '../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../notation/relationshipTypes';

/** Apple recommends at most 100 contextual strings. */
const MAX_HINT_COUNT = 100;
const MAX_NAME_COUNT = 30;

/** The phrases that a recognizer should prefer: the newest element names, then the notation. */
export function getRecognitionHints(model: Model): string[] {
  const hints = new Set([
    ...[...model.elements.values()].slice(-MAX_NAME_COUNT).map(({ name }) => name),
    ...Object.values(RELATIONSHIP_DEFINITIONS).map(({ phrase }) => phrase),
    ...Object.values(ELEMENT_DEFINITIONS).map(({ label }) => label.toLowerCase()),
  ]);
  return [...hints].filter(Boolean).slice(0, MAX_HINT_COUNT);
}
