import { ELEMENT_DEFINITIONS, isJunctionType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { getViewpointTypes } from '../../notation/viewpoints';
import { createId } from '../ids';
import { getElementDisplayName, getSortedViews, getViewNodes } from '../queries/queries';
import type { Element, Model, ViewNode } from '../records';
import { collectReferencedIds } from '../queries/references';
import { findCommonReferrers } from '../commands/draft';
import { getValidTypes } from '../commands/relationshipValidity';
import type { Finding, Fix } from './finding';

/** The types that nesting usually stands for, in order of preference. */
const NESTING_TYPES: readonly RelationshipType[] = ['composition', 'aggregation', 'assignment'];

function getNodeElement(model: Model, node: ViewNode | undefined): Element | undefined {
  return node?.elementId === undefined ? undefined : model.elements.get(node.elementId);
}

export function findEmptyViews(model: Model): Finding[] {
  const isNewCanvas = model.views.size === 1 && model.elements.size === 0;
  if (isNewCanvas) return [];
  const filledViewIds = collectReferencedIds(model.nodes, ({ viewId }) => viewId);
  return getSortedViews(model)
    .filter((view) => !filledViewIds.has(view.id))
    .map((view) => ({
      rule: 'empty-view',
      recordIds: [view.id],
      message: `The view “${view.name}” shows nothing.`,
      fix:
        model.views.size > 1
          ? { label: 'Delete the view', commands: [{ type: 'deleteRecords', ids: [view.id] }] }
          : undefined,
    }));
}

export function findViewpointViolations(model: Model): Finding[] {
  return getSortedViews(model).flatMap((view) => {
    const allowedTypes = getViewpointTypes(view.viewpoint);
    if (!allowedTypes) return [];
    return getViewNodes(model, view.id).flatMap((node): Finding[] => {
      const element = getNodeElement(model, node);
      if (!element || allowedTypes.has(element.type)) return [];
      const typeLabel = ELEMENT_DEFINITIONS[element.type].label.toLowerCase();
      return [
        {
          rule: 'viewpoint-violation',
          recordIds: [node.id, element.id, view.id],
          message: `“${getElementDisplayName(element)}” is on “${view.name}”, but the ${view.viewpoint} viewpoint has no ${typeLabel}.`,
          fix: { label: 'Remove from view', commands: [{ type: 'deleteRecords', ids: [node.id] }] },
        },
      ];
    });
  });
}

function findNestingFix(model: Model, parent: Element, child: Element): Fix | undefined {
  const ends = { sourceId: parent.id, targetId: child.id };
  const relationshipType = getValidTypes(model, ends).find((type) => NESTING_TYPES.includes(type));
  return (
    relationshipType && {
      label: `Add ${relationshipType}`,
      commands: [{ type: 'createRelationship', id: createId(), relationshipType, ...ends }],
    }
  );
}

/** One finding per pair of elements, because one relationship explains the nesting in all views. */
export function findUnexplainedNestings(model: Model): Finding[] {
  const reportedPairs = new Set<string>();
  return [...model.nodes.values()].flatMap((node): Finding[] => {
    const child = getNodeElement(model, node);
    const parent =
      node.parentId === undefined
        ? undefined
        : getNodeElement(model, model.nodes.get(node.parentId));
    if (!child || !parent || isJunctionType(child.type)) return [];
    const isRelated = findCommonReferrers(model.relationships, child.id, parent.id).length > 0;
    const pair = JSON.stringify([parent.id, child.id]);
    if (isRelated || reportedPairs.has(pair)) return [];
    reportedPairs.add(pair);
    return [
      {
        rule: 'nesting-without-relationship',
        recordIds: [node.id, child.id, parent.id],
        message: `“${getElementDisplayName(child)}” is drawn inside “${getElementDisplayName(parent)}”, but no relationship says why.`,
        fix: findNestingFix(model, parent, child),
      },
    ];
  });
}
