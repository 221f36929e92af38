import { buildNewElement, ensureElement } from '../../model/editing/ensure';
import { getConvertedIds, planTypeChange } from '../../model/editing/typeChange';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import { getLooseKey } from '../looseNames';
import { getMentionName } from '../naming';
import type { PlanStep } from '../plan';
import type { Mention } from '../statement';
import type { Planner } from './planner';
import {
  chooseCandidate,
  findCandidates,
  findLooseMatches,
  resolveExisting,
  resolvePronoun,
} from './resolveMention';

/** A longer name is almost always a sentence that the parser failed to divide. */
const MAX_NAME_WORD_COUNT = 16;

export function createElement(
  planner: Planner,
  mention: Mention,
  type: ElementType,
): Element | undefined {
  if (mention.hasUnclearName || mention.nameTokens.length > MAX_NAME_WORD_COUNT)
    return planner.reportProblem({ code: 'unclearName' });
  const isUnnamed = mention.nameTokens.length === 0;
  const isTypeLabel = isUnnamed && !mention.typeWord?.isDescriptive;
  const name = isTypeLabel ? ELEMENT_DEFINITIONS[type].label : getMentionName(mention);
  const { draft, plan } = planner;
  const similar = isUnnamed
    ? undefined
    : findLooseMatches(planner, name).find((other) => other.type === type);
  // "Add two databases" creates two, although both are named after their type.
  const { id, isExisting, commands } = isUnnamed
    ? buildNewElement({ type, name })
    : ensureElement(draft, { type, name });
  for (const command of commands) planner.tryCommand(command, name);
  const element = draft.elements.get(id);
  if (!element) return undefined;
  if (isExisting) return reuseElement(planner, element);

  planner.newLooseKeys.set(id, getLooseKey(element));
  const similarName = similar && getElementDisplayName(similar);
  plan.steps.push({ kind: 'addElement', element, isGuessed: mention.isGuessed, similarName });
  plan.visibleElementIds.add(id);
  return element;
}

function reuseElement(planner: Planner, element: Element): Element {
  const { steps, visibleElementIds } = planner.plan;
  if (!visibleElementIds.has(element.id)) steps.push({ kind: 'reuseElement', element });
  visibleElementIds.add(element.id);
  return element;
}

function addMention(planner: Planner, mention: Mention): (Element | undefined)[] {
  if (mention.pronoun)
    return resolveExisting(planner, mention).map((element) => reuseElement(planner, element));
  const candidates = findCandidates(planner, mention, mention.typeWord !== undefined);
  if (candidates.elements.length > 0) {
    const existing = chooseCandidate(planner, mention, candidates);
    return [existing && reuseElement(planner, existing)];
  }
  const [previous] = mention.repeatsType ? resolvePronoun(planner, 'last') : [];
  const elementType = mention.typeWord?.types[0] ?? previous?.type;
  if (!elementType)
    return [planner.reportProblem({ code: 'missingType', name: getMentionName(mention) })];

  const isUnnamed = mention.nameTokens.length === 0;
  const count = isUnnamed ? (mention.count ?? 1) : 1;
  return Array.from({ length: count }, () => createElement(planner, mention, elementType));
}

export function planAddition(planner: Planner, mentions: readonly Mention[]): void {
  const ids = mentions.flatMap((mention) => addMention(planner, mention)).map((added) => added?.id);
  const groupIds = ids.filter((id) => id !== undefined);
  // "apps A and B that serve C" means both, and "app A and app B that serves C" only B.
  const isGroup = mentions.every(({ typeWord }) => typeWord?.isPlural ?? true);
  const subjectIds = isGroup ? groupIds : ids.slice(-1).filter((id) => id !== undefined);
  planner.antecedents.recentIds.push(...ids);
  Object.assign(planner.antecedents, { groupIds, subjectIds, objectIds: subjectIds });
}

/** Lists the change, or corrects the row above it: "add a node and call it Atlas". */
function recordChange(planner: Planner, id: string, createStep: (element: Element) => PlanStep) {
  const element = planner.draft.elements.get(id);
  if (!element) throw new RangeError(`id ${id} is not an element of the draft`);
  const { steps } = planner.plan;
  const lastStep = steps.at(-1);
  const wasJustAdded = lastStep?.kind === 'addElement' && lastStep.element.id === id;
  if (wasJustAdded) lastStep.element = element;
  else steps.push(createStep(element));
  planner.newLooseKeys.set(id, getLooseKey(element));
  planner.antecedents.recentIds.push(id);
  Object.assign(planner.antecedents, { subjectIds: [id], objectIds: [id] });
}

export function planRename(planner: Planner, mention: Mention, name: string): void {
  const [previous, ...others] = resolveExisting(planner, mention);
  if (others.length > 0) return planner.reportProblem({ code: 'noAntecedent' });
  if (!previous) return;
  if (!planner.tryCommand({ type: 'updateElement', id: previous.id, fields: { name } })) return;
  const previousName = getElementDisplayName(previous);
  recordChange(planner, previous.id, (element) => ({
    kind: 'renameElement',
    element,
    previousName,
  }));
}

export function planElementTypeChange(
  planner: Planner,
  mention: Mention,
  elementType: ElementType,
): void {
  for (const { id, type: previousType } of resolveExisting(planner, mention)) {
    const operation = planTypeChange(planner.buildModel(), planner.viewId, id, elementType);
    if (!planner.tryOperation(operation)) continue;
    const convertedCount = getConvertedIds(operation).length;
    recordChange(planner, id, (element) => ({
      kind: 'changeType',
      element,
      previousType,
      convertedCount,
    }));
  }
}

export function planElementDeletion(planner: Planner, mentions: readonly Mention[]): void {
  const { draft, plan } = planner;
  for (const mention of mentions) {
    for (const element of resolveExisting(planner, mention)) {
      const previousCount = draft.relationships.size;
      if (!planner.tryDeletion(element.id)) continue;
      const relationshipCount = previousCount - draft.relationships.size;
      plan.steps.push({ kind: 'deleteElement', element, relationshipCount });
      plan.visibleElementIds.delete(element.id);
    }
  }
}
