import { setProperties } from '../../model/editing/propertyEditing';
import { getConvertedIds, planTypeChange } from '../../model/editing/typeChange';
import { getElementDisplayName } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import type { ElementType } from '../../notation/elementTypes';
import type { PlanStep } from '../plan';
import type { Mention, Statement } from '../statement';
import type { Planner } from './planner';
import { resolveExisting } from './resolveMention';

function getChangedElement(planner: Planner, id: string): Element {
  const element = planner.draft.elements.get(id);
  if (!element) throw new RangeError(`id ${id} is not an element of the draft`);
  planner.antecedents.record([id], [id]);
  return element;
}

/** The row that adds `element`, if it is the last one: "add a node and call it Atlas" is one row. */
function findAddingStep({ plan }: Planner, element: Element) {
  const step: PlanStep | undefined = plan.steps.at(-1);
  return step?.kind === 'addElement' && step.element.id === element.id ? step : undefined;
}

function resolveOne(planner: Planner, mention: Mention): Element | undefined {
  const [element, other] = resolveExisting(planner, mention);
  return other ? planner.reportProblem({ code: 'noAntecedent' }) : element;
}

export function planRename(planner: Planner, mention: Mention, spokenName: string): void {
  const previous = resolveOne(planner, mention);
  if (!previous) return;
  const addingStep = findAddingStep(planner, previous);
  const key = addingStep?.key ?? planner.createStepKey(`rename ${spokenName}`, previous);
  if (planner.skipDroppedStep(key)) return;
  const name = planner.edits.get(key)?.name ?? spokenName;
  if (!planner.tryCommands([{ type: 'updateElement', id: previous.id, fields: { name } }])) return;
  const element = getChangedElement(planner, previous.id);
  planner.spokenNames.set(element.id, spokenName);
  if (addingStep) addingStep.element = element;
  else
    planner.addStep({
      kind: 'renameElement',
      key,
      element,
      previousName: getElementDisplayName(previous),
    });
}

export function planElementTypeChange(
  planner: Planner,
  mention: Mention,
  spokenType: ElementType,
): void {
  for (const previous of resolveExisting(planner, mention)) {
    const addingStep = findAddingStep(planner, previous);
    const key = addingStep?.key ?? planner.createStepKey(`retype ${spokenType}`, previous);
    if (planner.skipDroppedStep(key)) continue;
    const elementType = planner.edits.get(key)?.elementType ?? spokenType;
    const operation = planTypeChange(
      planner.buildModel(),
      planner.plan.viewId,
      previous.id,
      elementType,
    );
    if (!planner.tryOperation(operation)) continue;
    const element = getChangedElement(planner, previous.id);
    const convertedCount = getConvertedIds(operation).length;
    if (addingStep) Object.assign(addingStep, { element, guessedTypes: undefined });
    else
      planner.addStep({
        kind: 'changeType',
        key,
        element,
        previousType: previous.type,
        convertedCount,
      });
  }
}

export function planProperty(
  planner: Planner,
  { mentions, name, value }: Extract<Statement, { kind: 'setProperty' }>,
): void {
  for (const previous of mentions.flatMap((mention) => resolveExisting(planner, mention))) {
    const key = planner.createStepKey(`set ${name} ${value}`, previous);
    if (planner.skipDroppedStep(key)) continue;
    if (planner.tryCommands(setProperties(planner.buildModel(), previous.id, [{ name, value }])))
      planner.addStep({
        kind: 'setProperty',
        key,
        element: getChangedElement(planner, previous.id),
        name,
        value,
      });
  }
}

export function planDescription(planner: Planner, mention: Mention, description: string): void {
  const previous = resolveOne(planner, mention);
  if (!previous) return;
  const key = planner.createStepKey(`describe ${description}`, previous);
  if (planner.skipDroppedStep(key)) return;
  if (!planner.tryCommands([{ type: 'updateElement', id: previous.id, fields: { description } }]))
    return;
  const element = getChangedElement(planner, previous.id);
  planner.addStep({
    kind: 'describe',
    key,
    element,
    description,
    isReplacement: previous.description !== '',
  });
}
