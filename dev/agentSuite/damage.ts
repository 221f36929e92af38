import isEqual from 'fast-deep-equal';

import { pickBounds } from '../../src/geometry/bounds';
import { runChecks } from '../../src/model/checks/runChecks';
import { getRemovedRecords, getUpdatedIds } from '../../src/model/editing/consequences';
import { compareModels } from '../../src/model/history/diff';
import { getViewNodes } from '../../src/model/queries/queries';
import type { Element, Model } from '../../src/model/records';

type ChangeKind =
  | 'elementDeleted'
  | 'elementRewritten'
  | 'relationshipDeleted'
  | 'viewDeleted'
  | 'viewEmptied'
  | 'viewFilled'
  | 'viewRearranged'
  | 'findingAdded';

/** By kind of change: the names of the elements or views that the request lets change, or all. */
export type PermittedChanges = Partial<Record<ChangeKind, readonly string[] | 'all'>>;

const ERROR_RULES = ['invalid-relationship', 'mixed-junction', 'duplicate-element'];

function hasLostText(before: Element, after: Element): boolean {
  return (
    before.name !== after.name ||
    before.type !== after.type ||
    !after.description.includes(before.description.trim()) ||
    before.properties.some(({ name, value }) =>
      after.properties.every((other) => other.name !== name || other.value !== value),
    )
  );
}

function listErrorIds(model: Model): string[] {
  return runChecks(model)
    .filter(({ rule }) => ERROR_RULES.includes(rule))
    .map(({ rule, recordIds }) => `${rule} ${[...recordIds].sort()[0]}`);
}

function listChanges(before: Model, after: Model): Record<ChangeKind, (string | undefined)[]> {
  const diff = compareModels(before, after);
  const getViewName = ({ viewId }: { viewId: string }) => before.views.get(viewId)?.name;
  const movedIds = getUpdatedIds(diff.nodes, (a, b) => !isEqual(pickBounds(a), pickBounds(b)));
  const previousErrorIds = listErrorIds(before);
  return {
    elementDeleted: getRemovedRecords(diff.elements).map(({ name }) => name),
    elementRewritten: getUpdatedIds(diff.elements, hasLostText).map(
      (id) => before.elements.get(id)?.name,
    ),
    relationshipDeleted: getRemovedRecords(diff.relationships).map(({ type }) => type),
    viewDeleted: getRemovedRecords(diff.views).map(({ name }) => name),
    viewEmptied: getRemovedRecords(diff.nodes)
      .filter(({ viewId }) => after.views.has(viewId))
      .map(getViewName),
    viewFilled: diff.nodes
      .flatMap((change) => (!change.before && change.after) || [])
      .filter(({ viewId, elementId }) => elementId && getViewNodes(before, viewId).length > 0)
      .map(getViewName),
    viewRearranged: movedIds.flatMap((id) => before.nodes.get(id) ?? []).map(getViewName),
    findingAdded: listErrorIds(after).filter((id) => !previousErrorIds.includes(id)),
  };
}

/** The losses, and the changes to the user's views, that `permitted` does not list. */
export function findDamage(
  before: Model,
  after: Model,
  permitted: PermittedChanges = {},
): string[] {
  return Object.entries(listChanges(before, after)).flatMap(([kind, names]) => {
    const permittedNames = permitted[kind as ChangeKind] ?? [];
    return [...new Set(names)]
      .filter((name) => permittedNames !== 'all' && !permittedNames.some((other) => other === name))
      .map((name) => `${kind}: ${name}`);
  });
}
