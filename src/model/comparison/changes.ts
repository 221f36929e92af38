import type { Model, ModelRecord } from '../records';
import {
  CANVAS_REFERENCE,
  findDifferences,
  getComparedRecord,
  type Difference,
  type RecordReference,
} from './differences';
import { getPropertyName, type Field } from './fields';

/** The differences that the user sees, and accepts, as one. */
export interface Change {
  /** Unique among the changes of one comparison. */
  key: string;
  /** `layout` holds the geometry and appearance of one view's nodes and connections. */
  kind: 'added' | 'changed' | 'deleted' | 'layout';
  subject: RecordReference;
  /** Of an addition or deletion: the subject's, and those of the records that depend on it. */
  differences: Difference[];
}

export interface ModelPair {
  before: Model;
  after: Model;
}

/** In the order in which an added or deleted record is assigned to a record that it depends on. */
const OWNER_FIELDS = ['viewId', 'elementId', 'relationshipId', 'sourceId', 'targetId'] as const;

const CONTENT_FIELDS: readonly Field[] = [
  'label',
  'description',
  'elementId',
  'referencedViewId',
  'propertyOrder',
];

const KIND_ORDER: readonly Change['kind'][] = ['added', 'changed', 'deleted', 'layout'];

function getOwnerIds(record: object | undefined): string[] {
  const references: Partial<Record<(typeof OWNER_FIELDS)[number], string>> = record ?? {};
  return OWNER_FIELDS.flatMap((field) => references[field] ?? []);
}

/**
 * Groups additions, or deletions, under the record that the others depend on: an element takes its
 * relationships and nodes along. `model` is the one that holds the records.
 */
export function groupDependents(
  model: Model,
  differences: readonly Difference[],
  canOwn: (owner: Difference, dependent: Difference) => boolean = () => true,
): Change[] {
  const differencesById = new Map(differences.map((difference) => [difference.id, difference]));

  function findRoot(difference: Difference): Difference {
    const owner = getOwnerIds(getComparedRecord(model, difference))
      .map((id) => differencesById.get(id))
      .find((candidate) => candidate && canOwn(candidate, difference));
    return owner ? findRoot(owner) : difference;
  }

  return collectChanges(differences, (difference) => {
    const { kind, table, id } = findRoot(difference);
    return { key: `${kind} ${id}`, kind, subject: { table, id } };
  });
}

function hasSameEnds(first: ModelRecord | undefined, second: ModelRecord | undefined): boolean {
  return getOwnerIds(first).join(' ') === getOwnerIds(second).join(' ');
}

/** The change that a changed field belongs to. */
export function assignFieldDifference(
  { before, after }: ModelPair,
  { table, id, field = '' }: Difference,
): Omit<Change, 'differences'> {
  const relationshipId = after.connections.get(id)?.relationshipId;
  const followsRelationship =
    (field === 'ends' || field === 'route') &&
    relationshipId !== undefined &&
    before.relationships.has(relationshipId) &&
    !hasSameEnds(before.relationships.get(relationshipId), after.relationships.get(relationshipId));
  if (followsRelationship) {
    const subject = { table: 'relationships', id: relationshipId } as const;
    return { key: `changed ${relationshipId}`, kind: 'changed', subject };
  }

  // Archi reorders connections in views that nobody edited, which would fill the list.
  if (field === 'connectionStacking')
    return { key: field, kind: 'layout', subject: CANVAS_REFERENCE };

  const isContent = CONTENT_FIELDS.includes(field) || getPropertyName(field) !== undefined;
  const item = isContent ? undefined : (after.nodes.get(id) ?? after.connections.get(id));
  const viewId = field === 'stacking' ? id : item?.viewId;
  if (viewId === undefined)
    return { key: `changed ${id}`, kind: 'changed', subject: { table, id } };
  return { key: `layout ${viewId}`, kind: 'layout', subject: { table: 'views', id: viewId } };
}

/** One change per distinct key that `assignDifference` returns. */
export function collectChanges(
  differences: readonly Difference[],
  assignDifference: (difference: Difference) => Omit<Change, 'differences'>,
): Change[] {
  const changesByKey = new Map<string, Change>();
  for (const difference of differences) {
    const assignment = assignDifference(difference);
    const change = changesByKey.get(assignment.key);
    if (change) change.differences.push(difference);
    else changesByKey.set(assignment.key, { ...assignment, differences: [difference] });
  }
  return [...changesByKey.values()];
}

export function sortChanges(changes: readonly Change[]): Change[] {
  return KIND_ORDER.flatMap((kind) => changes.filter((change) => change.kind === kind));
}

export function filterByKind(differences: readonly Difference[], kind: Difference['kind']) {
  return differences.filter((difference) => difference.kind === kind);
}

export function groupDifferences(models: ModelPair, differences: readonly Difference[]): Change[] {
  return sortChanges([
    ...groupDependents(models.after, filterByKind(differences, 'added')),
    ...groupDependents(models.before, filterByKind(differences, 'deleted')),
    ...collectChanges(filterByKind(differences, 'changed'), (difference) =>
      assignFieldDifference(models, difference),
    ),
  ]);
}

/** What turns `before` into `after`: additions, then edits, deletions and changes of layout. */
export function listChanges(before: Model, after: Model): Change[] {
  return groupDifferences({ before, after }, findDifferences(before, after));
}
