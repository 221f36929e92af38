import { z } from 'zod';

import { findElementsByName, getNameKey, isSameName } from '../../model/identity';
import { getElementDisplayName, getSortedViews } from '../../model/queries/queries';
import type { Element, Model, View } from '../../model/records';
import { formatElement, quoteText } from '../modelText';
import { ToolError } from './tool';
import type { Workspace } from './workspace';

const MAX_CANDIDATE_COUNT = 5;
const MIN_SIMILARITY = 0.4;
/** The form in which prompts and results list an element, such as `Node "Server"`. */
const LISTED_ELEMENT_PATTERN = /^(?:(\w+) )?"(.+?)"(?: \(named .*\))?$/;

export const ELEMENT_REFERENCE = z.string().describe('Element name, Type:name or id');
export const VIEW_REFERENCE = z.string().describe('View name. Default: the current view');

function getBigrams(text: string): Set<string> {
  const name = getNameKey(text);
  return new Set(Array.from(name.slice(1), (_, index) => name.slice(index, index + 2)));
}

/** Ranks by the Sørensen-Dice coefficient, which tolerates typos and extra words. */
function findSimilarElements(model: Model, name: string): Element[] {
  const bigrams = getBigrams(name);
  return [...model.elements.values()]
    .map((element) => {
      const otherBigrams = getBigrams(getElementDisplayName(element));
      const sharedCount = [...bigrams].filter((bigram) => otherBigrams.has(bigram)).length;
      return { element, similarity: (2 * sharedCount) / (bigrams.size + otherBigrams.size) };
    })
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ element }) => element);
}

function findMatches(model: Model, reference: string): readonly Element[] {
  const identified = model.elements.get(reference);
  if (identified) return [identified];
  const namesakes = findElementsByName(model, reference);
  if (namesakes.length > 0) return namesakes;
  const [, listedType, listedReference] = LISTED_ELEMENT_PATTERN.exec(reference) ?? [];
  if (listedReference) {
    const matches = findMatches(model, listedReference);
    return matches.filter(({ type }) => !listedType || type === listedType);
  }
  const [typeName, ...nameParts] = reference.split(':');
  return findElementsByName(model, nameParts.join(':')).filter(({ type }) => type === typeName);
}

function formatCandidates(model: Model, elements: readonly Element[]): string {
  return elements
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((element) => formatElement(model, element))
    .join(', ');
}

/** Throws a ToolError that lists the candidates when `reference` does not identify one element. */
export function resolveElement(model: Model, reference: string): Element {
  const matches = findMatches(model, reference);
  const [match] = matches;
  if (match && matches.length === 1) return match;
  const quoted = quoteText(reference);
  if (match) throw new ToolError(`${quoted} is ambiguous: ${formatCandidates(model, matches)}.`);

  const nearMatches = formatCandidates(model, findSimilarElements(model, reference));
  throw new ToolError(
    `No element is named ${quoted}.${nearMatches && ` Near matches: ${nearMatches}.`}`,
  );
}

export function findViewByName(model: Model, name: string): View | undefined {
  return getSortedViews(model).find((view) => isSameName(view.name, name));
}

/** The named view, or without a name the working view. */
export function resolveView({ model, viewId }: Workspace, name: string | undefined): View {
  const view = name ? findViewByName(model, name) : model.views.get(viewId);
  if (view) return view;
  throw new ToolError(`No view is named ${quoteText(name ?? '')}. describe_model lists the views.`);
}
