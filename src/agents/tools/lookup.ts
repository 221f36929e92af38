import { z } from 'zod';

import { findElementsByName, getNameKey, isSameName } from '../../model/identity';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element, Model, View, ViewNode } from '../../model/records';
import { ELEMENT_TYPES, type ElementType } from '../../notation/elementTypes';
import { findViewsByName, formatElement, formatViewReference, quoteText } from '../modelText';
import { createKeywordSchema, ToolError } from './tool';
import type { PendingBatch } from './pendingBatch';

const MAX_CANDIDATE_COUNT = 5;
const MIN_SIMILARITY = 0.4;
/** The form in which prompts and results list a record, such as `Node "Server"`. */
const LISTED_RECORD_PATTERN = /^(?:(\w+) )?"(.+?)"(?: \(named .*\))?$/;

export const ELEMENT_REFERENCE = z.string().describe('Element name, Type:name or id');
export const VIEW_REFERENCE = z.string().describe('View name. Default: the current view');
export const ELEMENT_TYPE_SCHEMA = createKeywordSchema(ELEMENT_TYPES);
/** A plain string, because each use of `ELEMENT_TYPE_SCHEMA` adds about 300 tokens to the prompt. */
export const ELEMENT_TYPE_NAME = z.string().describe('An element type, such as BusinessProcess');

export function resolveElementType(name: string): ElementType {
  const type = ELEMENT_TYPE_SCHEMA.safeParse(name).data;
  if (type) return type;
  throw new ToolError(`${quoteText(name)} is no element type. Types: ${ELEMENT_TYPES.join(', ')}.`);
}

export function isNone(text: string): boolean {
  return isSameName(text, 'none');
}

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
  const sameNameElements = findElementsByName(model, reference);
  if (sameNameElements.length > 0) return sameNameElements;
  const [, listedType, listedReference] = LISTED_RECORD_PATTERN.exec(reference) ?? [];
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

function findViews(model: Model, reference: string): View[] {
  const identified = model.views.get(reference);
  const matches = identified ? [identified] : findViewsByName(model, reference);
  const [, , listedReference] = LISTED_RECORD_PATTERN.exec(reference) ?? [];
  return matches.length === 0 && listedReference ? findViews(model, listedReference) : matches;
}

/** The view with the name or id `reference`, or without one the current view. */
export function resolveView({ model, viewId }: PendingBatch, reference = viewId): View {
  const matches = findViews(model, reference);
  const [match] = matches;
  if (match && matches.length === 1) return match;
  const quoted = quoteText(reference);
  if (!match) throw new ToolError(`No view is named ${quoted}. describe_model lists the views.`);
  const candidates = matches.map((view) => formatViewReference(model, view));
  throw new ToolError(`${quoted} is ambiguous: ${candidates.join(', ')}.`);
}

/** The element's nodes on `view`, of which there is at least one. */
export function resolveNodes(batch: PendingBatch, reference: string, view: View): ViewNode[] {
  const nodes = batch.findNodes(resolveElement(batch.model, reference).id, view.id);
  if (nodes.length > 0) return nodes;
  throw new ToolError(
    `${quoteText(reference)} is not on view ${formatViewReference(batch.model, view)}.`,
  );
}
