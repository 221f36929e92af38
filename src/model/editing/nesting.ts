import { containsBounds, getUnionBounds, type Bounds } from '../../geometry/bounds';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Command } from '../commands/command';
import type { Model } from '../records';
import { getValidTypes } from '../commands/relationshipValidity';
import { formatCount } from '../wording/wording';
import {
  buildConnectCommands,
  findRelationships,
  getConceptEnds,
  reverseEnds,
  summarizeEnd,
  type RelationshipOptions,
} from './connecting';

/** What nesting can stand for, from the outer element to the inner one: usually, and less often. */
const NESTING_TYPE_GROUPS: readonly (readonly RelationshipType[])[] = [
  ['composition', 'aggregation', 'assignment'],
  ['realization', 'access'],
];

export const CONTAINER_PADDING = 20;
/** The strip at the top of a container that shows its name. */
export const CONTAINER_HEADER_HEIGHT = 40;

export interface NestingOffer {
  options: RelationshipOptions;
  buildCommands(type: RelationshipType): Command[];
}

/** The relationships that fit every nested element that is not yet related to the parent. */
export function getNestingOffer(
  model: Model,
  parentId: string,
  childIds: readonly string[],
): NestingOffer | undefined {
  const parent = model.nodes.get(parentId);
  const pairs = childIds.flatMap((childId) => {
    const itemEnds = { sourceId: parentId, targetId: childId };
    const ends = getConceptEnds(model, itemEnds);
    if (!ends || ends.sourceId === ends.targetId) return [];
    const isRelated = [ends, reverseEnds(ends)].some(
      (pair) => findRelationships(model, pair).length > 0,
    );
    return isRelated ? [] : [{ itemEnds, ends, validTypes: getValidTypes(model, ends) }];
  });
  const [first] = pairs;
  if (!parent || !first) return undefined;

  const sharedTypes = first.validTypes.filter((type) =>
    pairs.every(({ validTypes }) => validTypes.includes(type)),
  );
  const types = NESTING_TYPE_GROUPS.flatMap((group) =>
    sharedTypes.filter((type) => group.includes(type)),
  );
  if (types.length === 0) return undefined;
  const source = summarizeEnd(model, first.ends.sourceId);
  const target =
    pairs.length === 1
      ? summarizeEnd(model, first.ends.targetId)
      : { name: formatCount(pairs.length, 'element') };
  return {
    options: { source, target, types, reverseOnlyTypes: [] },
    buildCommands: (type) =>
      pairs.flatMap(
        ({ itemEnds }) => buildConnectCommands(model, parent.viewId, itemEnds, type).commands,
      ),
  };
}

export function removeTopStrip({ x, y, width, height }: Bounds, stripHeight: number): Bounds {
  return { x, y: y + stripHeight, width, height: height - stripHeight };
}

/** Enlarges `parentId`, and then its ancestors, until each has room for the child and its own name. */
export function buildGrowCommands(
  model: Model,
  parentId: string | undefined,
  childBounds: Bounds,
): Command[] {
  const commands: Command[] = [];
  let content = childBounds;
  let parent = model.nodes.get(parentId ?? '');
  // A child may reach into the header's lower half before its parent has to grow.
  while (parent && !containsBounds(removeTopStrip(parent, CONTAINER_HEADER_HEIGHT / 2), content)) {
    const padded = {
      x: content.x - CONTAINER_PADDING,
      y: content.y - CONTAINER_HEADER_HEIGHT,
      width: content.width + 2 * CONTAINER_PADDING,
      height: content.height + CONTAINER_HEADER_HEIGHT + CONTAINER_PADDING,
    };
    content = getUnionBounds([parent, padded]) ?? padded;
    commands.push({ type: 'resizeNode', id: parent.id, bounds: content });
    parent = model.nodes.get(parent.parentId ?? '');
  }
  return commands;
}
