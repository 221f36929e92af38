import isEqual from 'fast-deep-equal';

import { pickBounds } from '../geometry/bounds';
import type { Command } from '../model/commands/command';
import { getRemovedRecords, getUpdatedIds } from '../model/editing/consequences';
import { getChanges, type RecordChange, type RecordDiff } from '../model/history/diff';
import { getElementDisplayName, getViewDisplayName } from '../model/queries/queries';
import { getTable, TABLE_NAMES, type Element, type Model, type View } from '../model/records';
import { formatCount, formatNameList } from '../model/wording/wording';
import { getAddedRecords, type AppliedLayout } from './tools/pendingBatch';

const ALGORITHM_LABELS = {
  layered: 'Layered',
  nested: 'Nested',
  grid: 'Grid',
  connectors: 'Connectors',
};

interface Phrase {
  verb: string;
  object: string;
  /** Shown when the phrase is the batch's only one. */
  detail?: string;
}

function getUpdatedRecords<Item>(changes: readonly RecordChange<Item>[]): Item[] {
  return changes.flatMap(({ before, after }) => (before && after) || []);
}

function createPhrase(verb: string, count: number, noun: string, detail?: string): Phrase[] {
  return count > 0 ? [{ verb, object: formatCount(count, noun), detail }] : [];
}

function createElementPhrase(verb: string, elements: readonly Element[]): Phrase[] {
  const names = formatNameList(elements.map(getElementDisplayName));
  return createPhrase(verb, elements.length, 'element', names);
}

function createRelationshipPhrase(verb: string, records: readonly { type: string }[]): Phrase[] {
  const types = formatNameList([...new Set(records.map(({ type }) => type))]);
  return createPhrase(verb, records.length, 'relationship', types);
}

function quoteNames(names: readonly string[]): string {
  return formatNameList([...new Set(names)].map((name) => `“${name}”`));
}

function createViewPhrase(verb: string, views: readonly View[]): Phrase[] {
  if (views.length === 0) return [];
  const noun = views.length === 1 ? 'view' : 'views';
  return [{ verb, object: `the ${noun} ${quoteNames(views.map(getViewDisplayName))}` }];
}

function getRemovalPhrases(diff: RecordDiff, commands: readonly Command[]): Phrase[] {
  const mergedIds = new Set(
    commands.flatMap((command) => (command.type === 'mergeElements' ? command.duplicateIds : [])),
  );
  const createNamePhrase = (verb: string, isMerged: boolean): Phrase[] => {
    const names = getRemovedRecords(diff.elements)
      .filter(({ id }) => mergedIds.has(id) === isMerged)
      .map(getElementDisplayName);
    return names.length > 0 ? [{ verb, object: quoteNames(names) }] : [];
  };
  return [
    ...createNamePhrase('Deleted', false),
    ...createViewPhrase('Deleted', getRemovedRecords(diff.views)),
    ...createNamePhrase('Merged', true),
    ...createRelationshipPhrase('Deleted', getRemovedRecords(diff.relationships)),
  ];
}

function getModelPhrases(diff: RecordDiff): Phrase[] {
  return [
    ...createElementPhrase('Created', getAddedRecords(diff.elements)),
    ...createRelationshipPhrase('Created', getAddedRecords(diff.relationships)),
    ...createViewPhrase('Created', getAddedRecords(diff.views)),
    ...createPhrase('Created', getAddedRecords(diff.folders).length, 'folder'),
    ...createElementPhrase('Updated', getUpdatedRecords(diff.elements)),
    ...createRelationshipPhrase('Updated', getUpdatedRecords(diff.relationships)),
    ...createViewPhrase('Updated', getUpdatedRecords(diff.views)),
  ];
}

/** Nodes that came or went with their element or view are covered by that record's phrase. */
function getNodePhrases(diff: RecordDiff): Phrase[] {
  const coveredIds = new Set(
    [...getAddedRecords(diff.elements), ...getRemovedRecords(diff.elements)]
      .map(({ id }) => id)
      .concat(getRemovedRecords(diff.views).map(({ id }) => id)),
  );
  const added = getAddedRecords(diff.nodes);
  const [shownCount = 0, hiddenCount = 0] = [added, getRemovedRecords(diff.nodes)].map(
    (nodes) =>
      nodes.filter(
        ({ elementId, viewId }) =>
          elementId && !coveredIds.has(elementId) && !coveredIds.has(viewId),
      ).length,
  );
  const coloredIds = getUpdatedIds(
    diff.nodes,
    (before, after) => !isEqual(before.style, after.style),
  );
  return [
    ...createPhrase('Hid', hiddenCount, 'element', 'Still in the model'),
    ...createPhrase('Showed', shownCount, 'element', 'Already in the model'),
    ...createPhrase('Coloured', coloredIds.length, 'element'),
    ...createPhrase('Added', added.filter(({ kind }) => kind === 'group').length, 'group'),
    ...createPhrase('Added', added.filter(({ kind }) => kind === 'note').length, 'note'),
  ];
}

function getGeometryPhrases(diff: RecordDiff, layout: AppliedLayout | undefined): Phrase[] {
  if (layout) {
    const detail = `${ALGORITHM_LABELS[layout.algorithm]} · ${formatCount(layout.elementCount, 'element')}`;
    return [{ verb: 'Arranged', object: 'the view', detail }];
  }
  const movedIds = getUpdatedIds(
    diff.nodes,
    (before, after) => !isEqual(pickBounds(before), pickBounds(after)),
  );
  return createPhrase('Moved', movedIds.length, 'shape');
}

/** The two lines of a tool card, such as "Created 3 elements" and "and 5 relationships". Removals come first. */
export function summarizeBatch(
  diff: RecordDiff,
  layout?: AppliedLayout,
  commands: readonly Command[] = [],
): { title: string; detail: string } {
  const phrases = [
    ...getRemovalPhrases(diff, commands),
    ...getModelPhrases(diff),
    ...getNodePhrases(diff),
    ...getGeometryPhrases(diff, layout),
  ];
  const [first = { verb: 'Updated', object: 'the view' }, ...others] = phrases;
  const clauses = others.map(({ verb, object }, index) =>
    verb === phrases[index]?.verb ? object : `${verb.toLowerCase()} ${object}`,
  );
  return {
    title: `${first.verb} ${first.object}`,
    detail: clauses.length > 0 ? `and ${clauses.join(', ')}` : (first.detail ?? ''),
  };
}

/** False when `model` holds none of the changes of `diff`, as after the Undo of an earlier batch. */
export function hasRemainingChange(model: Model, diff: RecordDiff): boolean {
  return TABLE_NAMES.some((table) =>
    getChanges(diff, table).some(({ id, before, after }) => {
      const current = getTable(model, table).get(id);
      return after ? current !== undefined && !isEqual(current, before) : current === undefined;
    }),
  );
}
