import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import { getNameKey } from '../nameIndex';
import { getMentionName } from '../naming';
import type { PlanStep } from '../plan';
import type { Mention } from '../statement';
import type { Planner } from './planner';
import {
  findCandidates,
  getAmbiguityProblem,
  resolveExisting,
  resolvePronoun,
} from './resolveMention';

/** A longer name is almost always a sentence that the parser failed to divide. */
const MAX_NAME_WORD_COUNT = 16;

export function createElement(
  planner: Planner,
  mention: Mention,
  elementType: ElementType,
): Element | undefined {
  if (mention.hasUnclearName || mention.nameTokens.length > MAX_NAME_WORD_COUNT)
    return planner.reportProblem({ code: 'unclearName' });
  const isTypeLabel = mention.nameTokens.length === 0 && !mention.typeWord?.isDescriptive;
  const name = isTypeLabel ? ELEMENT_DEFINITIONS[elementType].label : getMentionName(mention);
  return planner.addElement(elementType, name, mention.isGuessed);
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
  const [existing] = candidates;
  const [previous] = mention.repeatsType ? resolvePronoun(planner, 'last') : [];
  const elementType = mention.typeWord?.types[0] ?? previous?.type;
  if (candidates.length > 1)
    return [planner.reportProblem(getAmbiguityProblem(mention, candidates))];
  if (existing) return [reuseElement(planner, existing)];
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
  planner.newNameKeys.set(id, getNameKey(element));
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

export function planTypeChange(planner: Planner, mention: Mention, elementType: ElementType): void {
  for (const { id, type: previousType } of resolveExisting(planner, mention)) {
    if (planner.tryCommand({ type: 'changeElementType', id, elementType }))
      recordChange(planner, id, (element) => ({ kind: 'changeType', element, previousType }));
  }
}

export function planDeletion(planner: Planner, mentions: readonly Mention[]): void {
  const { draft, plan } = planner;
  for (const mention of mentions) {
    for (const element of resolveExisting(planner, mention)) {
      const previousCount = draft.relationships.size;
      if (!planner.tryCommand({ type: 'deleteRecords', ids: [element.id] })) continue;
      const relationshipCount = previousCount - draft.relationships.size;
      plan.steps.push({ kind: 'deleteElement', element, relationshipCount });
      plan.visibleElementIds.delete(element.id);
    }
  }
}
