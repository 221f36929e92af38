import isEqual from 'fast-deep-equal';

import type { RecordChange, RecordDiff } from '../model/history/diff';
import { getElementDisplayName } from '../model/queries/queries';
import { formatCount, formatNameList } from '../model/wording/wording';
import { getAddedRecords, type Arrangement } from './tools/workspace';

const ALGORITHM_LABELS = { layered: 'Layered', nested: 'Nested', grid: 'Grid' };

interface Phrase {
  verb: string;
  object: string;
  /** Shown when the phrase is the batch's only one. */
  detail?: string;
}

function splitChanges<Item>(changes: readonly RecordChange<Item>[]) {
  return {
    added: getAddedRecords(changes),
    updated: changes.flatMap(({ before, after }) => (before && after) || []),
    removed: changes.flatMap(({ before, after }) => (!after && before) || []),
  };
}

function createPhrase(verb: string, count: number, noun: string, detail?: string): Phrase[] {
  return count > 0 ? [{ verb, object: formatCount(count, noun), detail }] : [];
}

function getModelPhrases(diff: RecordDiff): Phrase[] {
  const elements = splitChanges(diff.elements);
  const relationships = splitChanges(diff.relationships);
  const verbsByKind = [
    ['added', 'Created'],
    ['removed', 'Deleted'],
    ['updated', 'Updated'],
  ] as const;
  return verbsByKind.flatMap(([kind, verb]) => [
    ...createPhrase(
      verb,
      elements[kind].length,
      'element',
      formatNameList(elements[kind].map(getElementDisplayName)),
    ),
    ...createPhrase(
      verb,
      relationships[kind].length,
      'relationship',
      formatNameList([...new Set(relationships[kind].map(({ type }) => type))]),
    ),
  ]);
}

/** Nodes that came or went with their element are covered by the element's phrase. */
function getViewPhrases(diff: RecordDiff): Phrase[] {
  const changedElementIds = new Set(diff.elements.map(({ id }) => id));
  const { added, removed } = splitChanges(diff.nodes);
  const [shownCount, hiddenCount] = [added, removed].map(
    (nodes) =>
      nodes.filter(({ elementId }) => elementId && !changedElementIds.has(elementId)).length,
  );
  const coloredCount = diff.nodes.filter(
    ({ before, after }) => before && after && !isEqual(before.style, after.style),
  ).length;
  return [
    ...splitChanges(diff.views).added.map(({ name }) => ({
      verb: 'Created',
      object: `the view “${name}”`,
    })),
    ...createPhrase('Showed', shownCount ?? 0, 'element', 'Already in the model'),
    ...createPhrase('Hid', hiddenCount ?? 0, 'element', 'Still in the model'),
    ...createPhrase('Coloured', coloredCount, 'element'),
    ...createPhrase('Added', added.filter(({ kind }) => kind === 'note').length, 'note'),
  ];
}

function getArrangementPhrase({ algorithm, elementCount }: Arrangement): Phrase {
  const detail = `${ALGORITHM_LABELS[algorithm]} · ${formatCount(elementCount, 'element')}`;
  return { verb: 'Arranged', object: 'the view', detail };
}

/** The two lines of a tool card, such as "Created 3 elements" and "and 5 relationships". */
export function summarizeBatch(
  diff: RecordDiff,
  arrangement?: Arrangement,
): { title: string; detail: string } {
  const phrases = [
    ...getModelPhrases(diff),
    ...getViewPhrases(diff),
    ...(arrangement ? [getArrangementPhrase(arrangement)] : []),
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
