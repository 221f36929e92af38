import { getAttachedRelationships, getSortedViews } from '../../model/queries/queries';
import type { Element, Model, View } from '../../model/records';
import { listElements } from '../elements';
import { collectScopeContent } from './scopeContent';

export type ScopeKind = 'plateau' | 'view';

/** Two plateaus, or two views. */
export interface GapScopes {
  baselineId: string;
  targetId: string;
}

const BASELINE_NAME = /\b(baseline|as.?is|current|today)\b/i;
const TARGET_NAME = /\b(target|to.?be|future)\b/i;

function getScopeKind(model: Model, scopeId: string): ScopeKind | undefined {
  if (model.views.has(scopeId)) return 'view';
  return model.elements.get(scopeId)?.type === 'Plateau' ? 'plateau' : undefined;
}

/** Empty unless the model has two of the kind to compare. */
export function listScopes(model: Model, kind: ScopeKind): (Element | View)[] {
  const scopes = kind === 'view' ? getSortedViews(model) : listElements(model, ['Plateau']);
  return scopes.length < 2 ? [] : scopes;
}

function isTriggered(model: Model, id: string): boolean {
  return getAttachedRelationships(model, id).some(
    ({ type, sourceId, targetId }) =>
      type === 'triggering' && targetId === id && getScopeKind(model, sourceId) === 'plateau',
  );
}

function isNamedAsBaseline({ name }: Element | View): boolean {
  return BASELINE_NAME.test(name) && !TARGET_NAME.test(name);
}

/** Of the scopes with names such as "Baseline" and "To-be", the pair that has the most in common. */
function findNamedScopes(model: Model, kind: ScopeKind): GapScopes | undefined {
  const scopes = listScopes(model, kind);
  const targets = scopes
    .filter(({ name }) => TARGET_NAME.test(name))
    .map(({ id }) => ({ targetId: id, targetIds: collectScopeContent(model, id) }));
  const pairs = scopes.filter(isNamedAsBaseline).flatMap(({ id: baselineId }) => {
    const baselineIds = [...collectScopeContent(model, baselineId)];
    return targets.map(({ targetId, targetIds }) => ({
      scopes: { baselineId, targetId },
      keptCount: baselineIds.filter((id) => targetIds.has(id)).length,
    }));
  });
  return pairs.sort((first, second) => second.keptCount - first.keptCount)[0]?.scopes;
}

/** Goes by names, and then by which plateau triggers which. */
function suggestScopes(model: Model, kind: ScopeKind): GapScopes | undefined {
  const namedScopes = findNamedScopes(model, kind);
  if (namedScopes) return namedScopes;
  const scopes = listScopes(model, kind);
  const baseline =
    scopes.find(isNamedAsBaseline) ??
    scopes.find(({ id, name }) => !TARGET_NAME.test(name) && !isTriggered(model, id)) ??
    scopes[0];
  const others = scopes.filter((scope) => scope !== baseline);
  const target = others.find(({ name }) => TARGET_NAME.test(name)) ?? others[0];
  return baseline && target && { baselineId: baseline.id, targetId: target.id };
}

/** `chosen` while both still exist. Otherwise a suggestion, or undefined with nothing to compare. */
export function resolveScopes(model: Model, chosen: GapScopes | undefined): GapScopes | undefined {
  if (chosen && getScopeKind(model, chosen.baselineId) && getScopeKind(model, chosen.targetId))
    return chosen;
  const plateaus = suggestScopes(model, 'plateau');
  // Many models use plateaus only as the steps of a roadmap, and draw their content as views.
  if (plateaus && Object.values(plateaus).some((id) => collectScopeContent(model, id).size > 0))
    return plateaus;
  return findNamedScopes(model, 'view') ?? plateaus ?? suggestScopes(model, 'view');
}

/** Sets one side. The other side changes too where it would be the same scope or of another kind. */
export function chooseScope(
  model: Model,
  scopes: GapScopes,
  side: keyof GapScopes,
  scopeId: string,
): GapScopes {
  const kind = getScopeKind(model, scopeId);
  if (!kind) throw new RangeError(`scopeId ${scopeId} is neither a view nor a plateau`);
  const pair = (kind !== getScopeKind(model, scopes[side]) && suggestScopes(model, kind)) || scopes;
  const otherSide = side === 'baselineId' ? 'targetId' : 'baselineId';
  const otherId = pair[otherSide] === scopeId ? pair[side] : pair[otherSide];
  return { ...pair, [side]: scopeId, [otherSide]: otherId };
}
