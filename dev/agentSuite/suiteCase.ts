import type { ChatMode } from '../../src/agents/chat';
import { runChecks, type Finding } from '../../src/model/checks/runChecks';
import type { Command } from '../../src/model/commands/command';
import { findElementsByName } from '../../src/model/identity';
import { getViewNodes } from '../../src/model/queries/queries';
import type { Element, Model, View, ViewNode } from '../../src/model/records';
import type { ElementType } from '../../src/notation/elementTypes';
import type { PermittedChanges } from './damage';

export interface CaseOutcome {
  before: Model;
  after: Model;
  /** All text that the agents wrote. */
  reply: string;
}

export interface SuiteCase {
  id: string;
  request: string;
  /** A file in the `--models` directory. Absent for a new canvas. */
  fileName?: string;
  /** Applied to the file's model before the request. */
  buildSetupCommands?(model: Model): Command[];
  /** The open view. Default: the first. */
  viewName?: string;
  selectedName?: string;
  mode?: ChatMode;
  /** The user agrees to every question, unless this is true. */
  isDeclining?: boolean;
  permitted?: PermittedChanges;
  /** By description: whether each expectation is met. */
  checkOutcome(outcome: CaseOutcome): Record<string, boolean>;
}

export const ARCHISURANCE = 'archi-archisurance.xml';
export const ARCHIMETAL = 'v2-archi-archimetal.xml';

export function findElement(model: Model, name: string): Element | undefined {
  return findElementsByName(model, name)[0];
}

export function findView(model: Model, name: string): View | undefined {
  return [...model.views.values()].find((view) => view.name === name);
}

export function listNodes(model: Model, viewName: string): ViewNode[] {
  const view = findView(model, viewName);
  return view ? getViewNodes(model, view.id) : [];
}

export function findNode(model: Model, viewName: string, name: string): ViewNode | undefined {
  const element = findElement(model, name);
  return element && listNodes(model, viewName).find(({ elementId }) => elementId === element.id);
}

export function listByType(model: Model, type: ElementType): Element[] {
  return [...model.elements.values()].filter((element) => element.type === type);
}

export function listNewViews({ before, after }: CaseOutcome): View[] {
  return [...after.views.values()].filter(({ id }) => !before.views.has(id));
}

export function countFindings(model: Model, rule: Finding['rule']): number {
  return runChecks(model).filter((finding) => finding.rule === rule).length;
}

export function isRelated(model: Model, sourceName: string, targetName: string): boolean {
  const [source, target] = [sourceName, targetName].map((name) => findElement(model, name));
  return [...model.relationships.values()].some(
    ({ sourceId, targetId }) => sourceId === source?.id && targetId === target?.id,
  );
}
