import { getAttachedRelationships } from '../../model/queries/queries';
import type { Model, Relationship } from '../../model/records';
import type { MatrixQuery } from '../../model/savedTable';
import { ELEMENT_TYPES, isJunctionType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { canDeriveBetween, canDeriveThrough } from './derivationRestrictions';
import { getDerivationRule, NO_DERIVATION, type DerivationRule } from './derivationRules';

/** One step of a chain, from one element to the next. */
export interface DerivationStep {
  /** The relationship's own direction, which can be against the chain's. */
  sourceId: string;
  targetId: string;
  /** Of a step through junctions, the first of its relationships. */
  relationship: Relationship;
}

/** An element at the end of a chain, before or after the chain has met the derived type. */
interface ChainState {
  elementId: string;
  isDerived: boolean;
  nextStates: ChainState[];
  /** The step to each of `nextStates`. */
  steps: DerivationStep[];
  /** The last search that reached this state. A number is cheaper to test than a set per search. */
  searchIndex: number;
  /** How that search reached it. */
  previous?: ChainState;
}

/** An element through which a chain may pass. */
interface GraphNode {
  initial: ChainState;
  derived: ChainState;
}

function createState(elementId: string, isDerived: boolean): ChainState {
  return { elementId, isDerived, nextStates: [], steps: [], searchIndex: 0, previous: undefined };
}

function addTransition(from: ChainState, to: ChainState, step: DerivationStep): void {
  from.nextStates.push(to);
  from.steps.push(step);
}

export function isUndirected({ type, isDirected }: Relationship): boolean {
  return type === 'association' && !isDirected;
}

/** The elements at which `relationship` ends: its target, or those beyond its junctions. */
function findEndIds(model: Model, relationship: Relationship): string[] {
  const isJunction = (id: string) => {
    const element = model.elements.get(id);
    return element !== undefined && isJunctionType(element.type);
  };
  const ids = new Set([relationship.targetId]);
  for (const id of ids) {
    if (!isJunction(id)) continue;
    for (const { type, sourceId, targetId } of getAttachedRelationships(model, id))
      if (type === relationship.type && sourceId === id) ids.add(targetId);
  }
  return [...ids].filter((id) => !isJunction(id));
}

/** The chains that derive one relationship type between two element types. */
export class DerivationGraph {
  private readonly nodes = new Map<string, GraphNode>();
  private readonly rule: DerivationRule;
  private readonly derivedType: RelationshipType;
  private searchCount = 0;

  constructor(model: Model, query: Omit<MatrixQuery, 'isIndirectShown'>) {
    this.derivedType = query.relationshipType;
    this.rule = canDeriveBetween(query.sourceType, query.relationshipType, query.targetType)
      ? getDerivationRule(query.relationshipType)
      : NO_DERIVATION;
    const passableTypes = new Set(
      ELEMENT_TYPES.filter(
        (type) =>
          !isJunctionType(type) && canDeriveThrough(type, query.sourceType, query.targetType),
      ),
    );
    model.elements.forEach(({ id, type }) => {
      if (passableTypes.has(type))
        this.nodes.set(id, { initial: createState(id, false), derived: createState(id, true) });
    });
    model.relationships.forEach((relationship) => {
      const { sourceId, targetId } = relationship;
      if (this.nodes.has(targetId)) return this.addStep({ sourceId, targetId, relationship });
      for (const endId of findEndIds(model, relationship))
        this.addStep({ sourceId, targetId: endId, relationship });
    });
  }

  private addStep(step: DerivationStep): void {
    const source = this.nodes.get(step.sourceId);
    const target = this.nodes.get(step.targetId);
    if (!source || !target) return;
    const { type } = step.relationship;
    const { before, after } = this.rule;
    if (before.includes(type)) addTransition(source.initial, target.initial, step);
    if (type === this.derivedType) {
      addTransition(source.initial, target.derived, step);
      if (isUndirected(step.relationship)) addTransition(target.initial, source.derived, step);
    }
    if (!after.types.includes(type)) return;
    if (after.isReversed) addTransition(target.derived, source.derived, step);
    else addTransition(source.derived, target.derived, step);
  }

  /** The other elements, of any type, to which a chain leads from `sourceId`. The search is breadth first. */
  findTargetIds(sourceId: string): string[] {
    const start = this.nodes.get(sourceId)?.initial;
    if (!start) return [];
    const searchIndex = ++this.searchCount;
    start.searchIndex = searchIndex;
    start.previous = undefined;
    const states = [start];
    const targetIds: string[] = [];
    // Without a JIT, a for-of loop allocates an iterator per state.
    for (let index = 0, state; (state = states[index]); index++) {
      if (state.isDerived && state.elementId !== sourceId) targetIds.push(state.elementId);
      for (let nextIndex = 0, next; (next = state.nextStates[nextIndex]); nextIndex++) {
        if (next.searchIndex === searchIndex) continue;
        next.searchIndex = searchIndex;
        next.previous = state;
        states.push(next);
      }
    }
    return targetIds;
  }

  /** A shortest chain, in order from `sourceId`. Empty when there is none. */
  findPath(sourceId: string, targetId: string): DerivationStep[] {
    if (!this.findTargetIds(sourceId).includes(targetId)) return [];
    const path: DerivationStep[] = [];
    for (let state = this.nodes.get(targetId)?.derived; state?.previous; state = state.previous) {
      const step = state.previous.steps[state.previous.nextStates.indexOf(state)];
      if (step) path.unshift(step);
    }
    return path;
  }
}
