import fc from 'fast-check';

import { EXPORT_FORMATS, MODEL_FORMATS } from '../../src/exchange/exportFormats';
import { prepareMerge } from '../../src/exchange/merging/prepareMerge';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { findDifferences } from '../../src/model/comparison/differences';
import { applyDiff, invertDiff } from '../../src/model/history/diff';
import { applyMerge } from '../../src/model/merge/applyMerge';
import { planMerge } from '../../src/model/merge/planMerge';
import {
  findRecordsWithInvalidParent,
  findDanglingReferences,
} from '../../src/model/queries/integrity';
import { getConceptId } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { describeChange } from '../../src/model/wording/changeWording';
import { describeConflict } from '../../src/model/wording/conflictWording';
import { commandFactoryArbitrary } from './commandArbitrary';
import { importOrThrow } from './exchangeFiles';

const editsArbitrary = fc.array(commandFactoryArbitrary, { maxLength: 12, size: 'max' });

/** Applies the edits one by one. New records get the ids `${idPrefix}-0` and so on. */
export function applyEdits(model: Model, edits, idPrefix: string): Model {
  return edits.reduce(
    (edited, createCommand, index) =>
      applyCommands(edited, [createCommand(edited, `${idPrefix}-${index}`)], 'pro').model,
    model,
  );
}

/** Accepts every change, and keeps our side of every conflict. */
function mergeModels(base: Model, ours: Model, theirs: Model): Model {
  const plan = planMerge({ base, ours, theirs });
  return applyMerge(plan, plan.changes).model;
}

/** Includes the absolute positions, which findDifferences measures from the parent. */
function listMismatches(first: Model, second: Model) {
  const displacedIds = [...first.nodes.values()]
    .filter(({ id, x, y }) => second.nodes.get(id)?.x !== x || second.nodes.get(id)?.y !== y)
    .map(({ id }) => id);
  return [...findDifferences(first, second), ...displacedIds];
}

function listFaults(model: Model) {
  const mismatchedConnections = [...model.connections.values()].filter((connection) => {
    const relationship = model.relationships.get(connection.relationshipId);
    return (
      relationship &&
      (getConceptId(model, connection.sourceId) !== relationship.sourceId ||
        getConceptId(model, connection.targetId) !== relationship.targetId)
    );
  });
  return [
    ...findDanglingReferences(model),
    ...findRecordsWithInvalidParent(model.nodes, (parent, child) => parent.viewId === child.viewId),
    ...mismatchedConnections,
    ...(model.views.size === 0 ? ['no view'] : []),
  ];
}

/** Each law returns its violations for one base, two edited copies and a list of random choices. */
export const MERGE_LAWS = {
  'merging an unchanged file changes nothing': ({ base, ours }) => {
    const { changes, conflicts } = planMerge({ base, ours, theirs: base });
    return [...changes, ...conflicts];
  },

  'with no local edits the result equals the file': ({ base, theirs }) =>
    listMismatches(mergeModels(base, base, theirs), theirs),

  'edits without a conflict give the same model in either order': ({ base, ours, theirs }) => {
    fc.pre(planMerge({ base, ours, theirs }).conflicts.length === 0);
    return listMismatches(mergeModels(base, ours, theirs), mergeModels(base, theirs, ours));
  },

  'a second merge of the same file changes nothing': ({ base, ours, theirs }) => {
    const merged = mergeModels(base, ours, theirs);
    return listMismatches(mergeModels(theirs, merged, theirs), merged);
  },

  'Undo restores the exact model': ({ base, ours, theirs }) => {
    const content = mergeModels(base, ours, theirs);
    const { model, diff } = applyCommands(ours, [{ type: 'replaceContent', content }], 'pro');
    const undone = applyDiff(model, invertDiff(diff));
    return [
      ...listMismatches(model, content),
      ...[...ours.nodes.values()].filter((node) => undone.nodes.get(node.id) !== node),
      ...findDifferences(undone, ours),
    ];
  },

  'any choice of changes and conflicts gives a sound model': ({ base, ours, theirs, choices }) => {
    const plan = planMerge({ base, ours, theirs });
    const accepted = [...plan.changes, ...plan.conflicts].filter(
      (_, index) => choices[index % choices.length],
    );
    return listFaults(applyMerge(plan, accepted).model);
  },

  'no local element, relationship or view is lost by default': ({ base, ours, theirs }) => {
    const plan = planMerge({ base, ours, theirs });
    const { model: merged, convertedIds } = applyMerge(plan, plan.changes);
    // A relationship that becomes an association is merged with an equivalent one.
    fc.pre(convertedIds.length === 0);
    return findDifferences(base, ours).filter(
      ({ table, kind, id }) =>
        ['elements', 'relationships', 'views'].includes(table) &&
        kind !== 'deleted' &&
        !merged[table].has(id),
    );
  },

  'no local connection is lost by default without a warning': ({ base, ours, theirs }) => {
    const plan = planMerge({ base, ours, theirs });
    const { model: merged, convertedIds, removedConnections } = applyMerge(plan, plan.changes);
    fc.pre(convertedIds.length + removedConnections.length === 0);
    return [...ours.connections.keys()].filter(
      (id) => !base.connections.has(id) && !merged.connections.has(id),
    );
  },

  'without a base nothing is deleted': ({ ours, theirs }) => {
    const plan = planMerge({ ours, theirs });
    return findDifferences(ours, applyMerge(plan, plan.changes).model).filter(
      ({ kind }) => kind === 'deleted',
    );
  },

  'every change and conflict has a wording': ({ base, ours, theirs }) => {
    const plan = planMerge({ base, ours, theirs });
    return [
      ...plan.changes.filter((change) => describeChange(ours, theirs, change).detail === ''),
      ...plan.conflicts.filter((conflict) => describeConflict(plan, conflict).detail === ''),
    ];
  },
};

/** Throws with the smallest edits of `base` that violate `law`. */
export function assertMergeLaw(law, base: Model, runCount: number): void {
  const choicesArbitrary = fc.array(fc.boolean(), { minLength: 1, size: 'medium' });
  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, choicesArbitrary, (local, incoming, choices) => {
      const ours = applyEdits(base, local, 'ours');
      const violations = law({ base, ours, theirs: applyEdits(base, incoming, 'theirs'), choices });
      if (violations.length > 0) throw new Error(`violations: ${JSON.stringify(violations)}`);
    }),
    { seed: 20270110, numRuns: runCount },
  );
}

/** `model` with other orders of its records, views, nodes, connections and properties. */
function shuffleOrders(model: Model, seed: number): Model {
  const shuffleItems = (items) =>
    fc.sample(fc.shuffledSubarray([...items], { minLength: items.length }), {
      seed,
      numRuns: 1,
    })[0];
  const shuffleTable = (table, getOrderFields = (_index) => ({})) =>
    new Map(
      shuffleItems([...table.values()]).map((record, index) => {
        const properties = record.properties && [...record.properties].reverse();
        return [record.id, { ...record, properties, ...getOrderFields(index) }];
      }),
    );
  const { canvas } = model;
  return {
    ...model,
    canvas: { ...canvas, propertyDefinitions: shuffleItems(canvas.propertyDefinitions) },
    elements: shuffleTable(model.elements),
    relationships: shuffleTable(model.relationships),
    folders: shuffleTable(model.folders),
    specializations: shuffleTable(model.specializations),
    views: shuffleTable(model.views, (sortIndex) => ({ sortIndex })),
    nodes: shuffleTable(model.nodes, (zIndex) => ({ zIndex })),
    connections: shuffleTable(model.connections, (zIndex) => ({ zIndex })),
  };
}

/** Throws unless the imported `base`, updated from `file`, exports the same bytes as `file` in each format. */
export function assertSameExport(base: Model, file): void {
  const { plan } = prepareMerge(base, file, [{ model: base, origin: 'import' }]);
  const content = applyMerge(plan, plan.changes).model;
  const { model } = applyCommands(base, [{ type: 'replaceContent', content }], 'pro');
  for (const format of MODEL_FORMATS) {
    // Without the images, an Archi export is text and has no timestamp.
    const listLines = (source) =>
      EXPORT_FORMATS[format].exportModel({ ...source, images: new Map() }).split('\n');
    const [lines, expectedLines] = [listLines(model), listLines(file.model)];
    const index = expectedLines.findIndex((line, lineIndex) => line !== lines[lineIndex]);
    if (index >= 0)
      throw new Error(
        `${format} line ${index + 1} is ${lines[index]}, expected ${expectedLines[index]}`,
      );
  }
}

/** The law of assertSameExport, for files with random edits and orders. */
export function assertExportLaw(base: Model, runCount: number): void {
  const { exportModel } = EXPORT_FORMATS[base.canvas.originalFormat];
  fc.assert(
    fc.property(editsArbitrary, fc.nat(), (edits, seed) => {
      const edited = shuffleOrders(applyEdits(base, edits, 'theirs'), seed);
      // Folders are optional in an exchange file, so a file without any deletes none.
      fc.pre(edited.folders.size > 0 || base.folders.size === 0);
      assertSameExport(base, importOrThrow(exportModel(edited)));
    }),
    { seed: 20270110, numRuns: runCount, endOnFailure: true },
  );
}
