import { planDeletion } from '../../model/editing/deletion';
import { findMatchingRelationships } from '../../model/identity';
import { getElementDisplayName, getElementNodes } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { RELATIONSHIP_TYPES } from '../../notation/relationshipTypes';
import type { RelationshipSummary } from '../plan';
import type { Mention, Mentions, Relation } from '../statement';
import { joinTexts } from '../token';
import type { Planner } from './planner';
import { reportExcessPairs } from './planRelationships';
import { resolveExisting } from './resolveMention';

/**
 * The elements to delete for `mention`. A pronoun with several possible antecedents is reported as
 * `unclearTarget`.
 */
function resolveTargets(planner: Planner, mention: Mention): Element[] {
  if (!mention.pronoun) return resolveExisting(planner, mention);
  const elements = planner.getElements(planner.antecedents.resolveUnambiguous(mention.pronoun));
  if (elements.length === 0)
    planner.reportProblem({ code: 'unclearTarget' }, joinTexts(mention.tokens));
  return elements;
}

/** Deletes `conceptId`. Its consequences are computed on `baseModel`, which the user sees. */
function tryDeletion(planner: Planner, conceptId: string): boolean {
  const isApplied = planner.tryOperation(
    planDeletion(planner.baseModel, planner.plan.viewId, [conceptId]),
  );
  if (isApplied)
    planner.plan.additionsByViewId.forEach(({ conceptIds }) => conceptIds.delete(conceptId));
  return isApplied;
}

export function planElementDeletion(planner: Planner, mentions: Mentions): void {
  const { relationships } = planner.draft;
  for (const mention of mentions) {
    for (const element of resolveTargets(planner, mention)) {
      const key = planner.createStepKey('delete', element);
      const previousCount = relationships.size;
      if (planner.skipDroppedStep(key) || !tryDeletion(planner, element.id)) continue;
      planner.addStep({
        kind: 'deleteElement',
        key,
        element,
        relationshipCount: previousCount - relationships.size,
      });
    }
  }
  planner.antecedents.record([], []);
}

export function planRemovalFromView(planner: Planner, mentions: Mentions): void {
  for (const element of mentions.flatMap((mention) => resolveTargets(planner, mention))) {
    const key = planner.createStepKey('remove', element);
    if (planner.skipDroppedStep(key)) continue;
    const ids = getElementNodes(planner.baseModel, element.id)
      .filter(({ id, viewId }) => viewId === planner.plan.viewId && planner.draft.nodes.get(id))
      .map(({ id }) => id);
    const wasAdded = planner.getAdditions().conceptIds.delete(element.id);
    const name = getElementDisplayName(element);
    if (ids.length === 0 && !wasAdded) planner.reportProblem({ code: 'notOnView', name }, name);
    else if (planner.tryCommands([{ type: 'deleteRecords', ids }]))
      planner.addStep({ kind: 'removeFromView', key, element });
  }
  planner.antecedents.record([], []);
}

/** The relationships from `source` to `target` that have the type and attributes that `relation` states. */
function findRelationships(
  { draft }: Planner,
  { meanings: [meaning], name }: Relation,
  source: Element,
  target: Element,
): RelationshipSummary[] {
  const { type, accessType, influenceModifier } = meaning ?? {};
  const request = {
    sourceId: source.id,
    targetId: target.id,
    name,
    // The noun "access" means any access type.
    accessType: accessType === 'access' ? undefined : accessType,
    influenceModifier,
  };
  return (type ? [type] : RELATIONSHIP_TYPES)
    .flatMap((type) => findMatchingRelationships(draft, { ...request, type }))
    .map((relationship) => ({ relationship, source, target }));
}

function isUndirected({ relationship }: RelationshipSummary): boolean {
  return relationship.type === 'association' && !relationship.isDirected;
}

export function planDisconnection(planner: Planner, relation: Relation): void {
  if (reportExcessPairs(planner, [relation])) return;
  const subjects = relation.subjects.flatMap((mention) => resolveTargets(planner, mention));
  const objects = relation.objects.flatMap((mention) => resolveTargets(planner, mention));
  for (const subject of subjects) {
    for (const object of objects) {
      const matches = [
        ...findRelationships(planner, relation, subject, object),
        ...findRelationships(planner, relation, object, subject).filter(
          (match) => !relation.hasDirection || isUndirected(match),
        ),
      ];
      const names = [getElementDisplayName(subject), getElementDisplayName(object)] as const;
      if (matches.length === 0) planner.reportProblem({ code: 'notConnected', names });
      for (const match of matches) {
        const { id, type: matchType, name } = match.relationship;
        const key = planner.createStepKey(
          `disconnect ${matchType} ${name} ${planner.baseModel.relationships.has(id) ? id : ''}`,
          match.source,
          match.target,
        );
        if (!planner.skipDroppedStep(key) && tryDeletion(planner, id))
          planner.addStep({ kind: 'deleteRelationship', key, ...match });
      }
    }
  }
}
