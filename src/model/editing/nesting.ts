import type { RelationshipType } from '../../notation/relationshipTypes';
import type { Command } from '../commands/command';
import { findRelationshipsBetween } from '../identity';
import type { Model } from '../records';
import { getValidTypes } from '../commands/relationshipValidity';
import { formatCount } from '../wording/wording';
import {
  buildConnectCommands,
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
      (pair) => findRelationshipsBetween(model, pair).length > 0,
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
