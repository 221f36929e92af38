import { getAttachedRelationships } from '../../model/queries/queries';
import type { Model, Relationship } from '../../model/records';
import type { MatrixQuery } from '../../model/savedTable';
import { ELEMENT_TYPES, isJunctionType } from '../../notation/elementTypes';
import { canDeriveThrough, getDerivationRule } from './derivationRules';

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
  transitions: { step: DerivationStep; next: ChainState }[];
  /** The last search that reached this state. A number is cheaper to test than a set per search. */
  searchIndex: number;
  /** How that search reached it. */
  previous?: ChainState;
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
  if (!isJunction(relationship.targetId)) return [relationship.targetId];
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
  private readonly initialStates = new Map<string, ChainState>();
  private readonly derivedStates = new Map<string, ChainState>();
  private searchCount = 0;

  constructor(model: Model, query: Omit<MatrixQuery, 'isIndirectShown'>) {
    const { sourceType, relationshipType, targetType } = query;
    const { before, after } = getDerivationRule(relationshipType);
    const followedTypes = new Set([...before, relationshipType, ...after.types]);
    const passableTypes = new Set(
      ELEMENT_TYPES.filter(
        (type) => !isJunctionType(type) && canDeriveThrough(type, sourceType, targetType),
      ),
    );
    const isPassable = (id: string) => {
      const element = model.elements.get(id);
      return element !== undefined && passableTypes.has(element.type);
    };

    for (const relationship of model.relationships.values()) {
      const { type, sourceId } = relationship;
      if (!followedTypes.has(type) || !isPassable(sourceId)) continue;
      for (const targetId of findEndIds(model, relationship).filter(isPassable)) {
        const step = { sourceId, targetId, relationship };
        const addTransition = (from: ChainState, next: ChainState) =>
          from.transitions.push({ step, next });
        if (before.includes(type))
          addTransition(this.getState(sourceId, false), this.getState(targetId, false));
        if (type === relationshipType)
          addTransition(this.getState(sourceId, false), this.getState(targetId, true));
        if (type === relationshipType && isUndirected(relationship))
          addTransition(this.getState(targetId, false), this.getState(sourceId, true));
        if (after.types.includes(type)) {
          const [fromId, toId] = after.isReversed ? [targetId, sourceId] : [sourceId, targetId];
          addTransition(this.getState(fromId, true), this.getState(toId, true));
        }
      }
    }
  }

  private getState(elementId: string, isDerived: boolean): ChainState {
    const states = isDerived ? this.derivedStates : this.initialStates;
    let state = states.get(elementId);
    if (!state) {
      state = { elementId, isDerived, transitions: [], searchIndex: 0 };
      states.set(elementId, state);
    }
    return state;
  }

  /** Breadth first, so `previous` leads back along a shortest chain. */
  private searchFrom(sourceId: string): ChainState[] {
    const searchIndex = ++this.searchCount;
    const start = this.getState(sourceId, false);
    start.searchIndex = searchIndex;
    start.previous = undefined;
    const states = [start];
    for (const state of states) {
      for (const { next } of state.transitions) {
        if (next.searchIndex === searchIndex) continue;
        next.searchIndex = searchIndex;
        next.previous = state;
        states.push(next);
      }
    }
    return states.filter((state) => state.isDerived && state.elementId !== sourceId);
  }

  /** The other elements, of any type, to which a chain leads from `sourceId`. */
  findTargetIds(sourceId: string): string[] {
    return this.searchFrom(sourceId).map((state) => state.elementId);
  }

  /** A shortest chain, in order from `sourceId`. Empty when there is none. */
  findPath(sourceId: string, targetId: string): DerivationStep[] {
    const steps: DerivationStep[] = [];
    let state = this.searchFrom(sourceId).find(({ elementId }) => elementId === targetId);
    while (state?.previous) {
      const transition = state.previous.transitions.find(({ next }) => next === state);
      if (transition) steps.unshift(transition.step);
      state = state.previous;
    }
    return steps;
  }
}
