import type { ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Command } from '../commands/command';
import type { Model } from '../records';

/** What the user asked for, which the title of a confirmation names. */
export type Intent =
  | { kind: 'delete'; recordIds: readonly string[] }
  | { kind: 'changeElementType'; recordIds: readonly string[]; elementType: ElementType }
  | { kind: 'changeRelationshipType'; recordIds: readonly string[]; type: RelationshipType }
  | { kind: 'reconnect'; recordIds: readonly string[] }
  | { kind: 'merge'; recordIds: readonly string[] };

type ConsequenceKind =
  /** Relationships that are deleted because one of their ends is. */
  | 'relationshipsDeleted'
  /** Relationships that the new element type forbids, which become associations. */
  | 'relationshipsConverted'
  /** Relationships that change type because they share a junction with a changed one. */
  | 'junctionRelationshipsChanged'
  /** Relationships that become equivalent to another and are merged into it. */
  | 'relationshipsMerged'
  /** Relationships between merged elements, whose source and target become the same. */
  | 'relationshipsLooped'
  /** Merged elements with a name, in any language, that the remaining element lacks. */
  | 'namesLost'
  /** Merged elements whose specialization differs from that of the remaining element. */
  | 'specializationsLost'
  /** Merged elements with an uninterpreted Archi setting for which the remaining element has another value. */
  | 'settingsLost'
  /** Nodes that take the default size of a junction or of an element. */
  | 'nodesResized'
  /** Nodes that leave their parent. */
  | 'nodesUnnested'
  /** Views that show a deleted relationship by nesting its ends. */
  | 'nestingUnexplained'
  /** Views that are deleted with their nodes and connections. */
  | 'viewContentDeleted'
  /** Nodes and connections that link to a deleted view. */
  | 'viewLinksRemoved'
  /** Views that lose a connection of a reconnected relationship. */
  | 'connectionsRemoved'
  /** Other views on which the connection of a reconnected relationship follows. */
  | 'connectionsMoved'
  /** Folders and records that move to the parent of a deleted folder. */
  | 'folderContentMoved'
  /** Folders and records that are deleted with their folder. */
  | 'folderContentDeleted'
  /** Concepts whose specialization is deleted, or is not one of their new type. */
  | 'specializationsRemoved'
  /** Views other than the active one whose content changes. */
  | 'otherViewsChanged'
  /** The views whose content changes, for a caller that has no view on screen. */
  | 'viewsChanged';

/** An effect beyond the intent, on the records `recordIds` of the model before the operation. */
export interface Consequence {
  kind: ConsequenceKind;
  recordIds: readonly string[];
}

/**
 * An edit that is planned and not yet applied. The commands must be applied atomically, and only
 * after the user has confirmed the consequences, if there are any.
 */
export interface Operation {
  intent: Intent;
  commands: Command[];
  consequences: Consequence[];
}

/** The consequences that affect at least one record. */
export function listConsequences(
  idsByKind: Partial<Record<ConsequenceKind, Iterable<string>>>,
): Consequence[] {
  return Object.entries(idsByKind)
    .map(([kind, ids]) => ({ kind: kind as ConsequenceKind, recordIds: [...new Set(ids)] }))
    .filter(({ recordIds }) => recordIds.length > 0);
}

/** The ids of the records that the consequence `kind` affects, or none. */
export function getAffectedIds(operation: Operation, kind: ConsequenceKind): readonly string[] {
  return operation.consequences.find((consequence) => consequence.kind === kind)?.recordIds ?? [];
}

/** Plans an operation for a user who sees no view, so that the change of any view is a consequence. */
export function planWithoutView(
  model: Model,
  planOperation: (model: Model, activeViewId: string) => Operation,
): Operation {
  // No view has the canvas's id.
  const operation = planOperation(model, model.canvas.id);
  const consequences = operation.consequences.map(({ kind, recordIds }): Consequence => ({
    kind: kind === 'otherViewsChanged' ? 'viewsChanged' : kind,
    recordIds,
  }));
  return { ...operation, consequences };
}

/** `operations` with all deletions as one, which is last. A batch of deletions is one question. */
export function combineDeletions(operations: readonly Operation[]): Operation[] {
  const deletions = operations.filter(({ intent }) => intent.kind === 'delete');
  if (deletions.length <= 1) return [...operations];
  const kinds = deletions.flatMap(({ consequences }) => consequences.map(({ kind }) => kind));
  const combined: Operation = {
    intent: { kind: 'delete', recordIds: deletions.flatMap(({ intent }) => intent.recordIds) },
    commands: deletions.flatMap(({ commands }) => commands),
    consequences: [...new Set(kinds)].map((kind) => ({
      kind,
      recordIds: [...new Set(deletions.flatMap((deletion) => getAffectedIds(deletion, kind)))],
    })),
  };
  return [...operations.filter(({ intent }) => intent.kind !== 'delete'), combined];
}
