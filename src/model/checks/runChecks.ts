import type { Model } from '../records';
import { findDuplicateElements, findUnusedElements } from './elementChecks';
import type { Finding } from './finding';
import {
  findInvalidRelationships,
  findMixedJunctions,
  findUnusedRelationships,
} from './relationshipChecks';
import { findEmptyViews, findUnexplainedNestings, findViewpointViolations } from './viewChecks';

export type { Finding };

export const CHECKS = [
  findInvalidRelationships,
  findMixedJunctions,
  findDuplicateElements,
  findUnusedElements,
  findUnusedRelationships,
  findEmptyViews,
  findViewpointViolations,
  findUnexplainedNestings,
];

/** All findings, grouped by rule, errors first. The same model gives the same order. */
export function runChecks(model: Model): Finding[] {
  return CHECKS.flatMap((check) => check(model));
}
