import type { ElementType } from '../elementTypes';

/** Allows a relationship type from every source to every target. */
export interface RelationshipRule {
  sources: readonly ElementType[];
  targets: readonly ElementType[];
}
