import { applyCommand } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { createDraft, getDraftDiff, type Draft } from '../../model/commands/draft';
import type { Operation } from '../../model/editing/operation';
import { applyDiff } from '../../model/history/diff';
import type { Tier } from '../../model/limits';
import type { Element, Model } from '../../model/records';
import { getLooseIndex, type LooseIndex } from '../looseNames';
import {
  hasEffect,
  type Plan,
  type PlanStep,
  type Problem,
  type StepEdits,
  type ViewAdditions,
} from '../plan';
import type { Statement } from '../statement';
import { Antecedents } from './antecedents';

interface PlannerOptions {
  tier: Tier;
  viewId: string;
  selectedElementIds: readonly string[];
  edits: StepEdits;
}

/** The plan so far, with the model as its commands leave it. */
export class Planner {
  readonly plan: Plan;
  readonly draft: Draft;
  readonly edits: StepEdits;
  readonly looseIndex: LooseIndex;
  readonly antecedents: Antecedents;
  /** The spoken names of the elements that this transcript created or renamed, by element id. */
  readonly spokenNames = new Map<string, string>();
  /** The step keys of the elements that this transcript created, whose ids differ in each plan. */
  readonly stepKeys = new Map<string, string>();
  /** The loose keys of the new elements that the user dropped from the preview. */
  readonly droppedKeys = new Set<string>();
  /** The statements after the current one, which also tell an element's type. */
  laterStatements: readonly Statement[] = [];

  constructor(
    readonly baseModel: Model,
    { tier, viewId, selectedElementIds, edits }: PlannerOptions,
  ) {
    this.plan = { steps: [], commands: [], operations: [], additionsByViewId: new Map(), viewId };
    this.draft = createDraft(baseModel, tier);
    this.edits = edits;
    this.looseIndex = getLooseIndex(baseModel);
    this.antecedents = new Antecedents(selectedElementIds, baseModel.elements);
  }

  /** A problem quotes the whole clause, unless another part of the clause is built. */
  planClause(text: string, planSteps: () => void): void {
    const firstIndex = this.plan.steps.length;
    planSteps();
    const steps = this.plan.steps.slice(firstIndex);
    const isPartlyBuilt = steps.some(hasEffect);
    for (const step of steps) {
      if (step.kind === 'problem' && !(isPartlyBuilt && step.phrase)) step.phrase = text;
    }
  }

  /** `phrase` is the part of the clause that the problem concerns. */
  reportProblem(problem: Problem, phrase = ''): undefined {
    this.plan.steps.push({ kind: 'problem', phrase, problem });
  }

  getAdditions(): ViewAdditions {
    const { additionsByViewId, viewId } = this.plan;
    const additions = additionsByViewId.get(viewId) ?? { conceptIds: new Set(), noteTexts: [] };
    additionsByViewId.set(viewId, additions);
    return additions;
  }

  getElements(ids: Iterable<string>): Element[] {
    return [...ids].flatMap((id) => this.draft.elements.get(id) ?? []);
  }

  createStepKey(label: string, ...elements: Element[]): string {
    return [label, ...elements.map(({ id }) => this.stepKeys.get(id) ?? id)].join('|');
  }

  /** Lists the row as dropped and returns true, if the user dropped it. */
  skipDroppedStep(key: string): boolean {
    const { droppedStep } = this.edits.get(key) ?? {};
    if (droppedStep) this.addStep({ ...droppedStep, isDropped: true });
    return droppedStep !== undefined;
  }

  /** A statement that is repeated keeps its first row. */
  addStep(step: PlanStep): void {
    const { steps } = this.plan;
    if (step.key === undefined || !steps.some(({ key }) => key === step.key)) steps.push(step);
  }

  /** Applies `commands` under the rules of every edit. Reports a rejection and returns false. */
  tryCommands(commands: readonly Command[], phrase?: string): boolean {
    return commands.every((command) => {
      const rejection = applyCommand(this.draft, command);
      if (rejection) this.reportProblem({ code: 'rejected', rejection }, phrase);
      else this.plan.commands.push(command);
      return !rejection;
    });
  }

  /** Applies `operation`, and records it for the confirmation. Returns false when it is rejected. */
  tryOperation(operation: Operation): boolean {
    const isApplied = this.tryCommands(operation.commands);
    if (isApplied) this.plan.operations.push(operation);
    return isApplied;
  }

  /** The model as the plan leaves it. Copies the changed tables. */
  buildModel(): Model {
    return applyDiff(this.baseModel, getDraftDiff(this.baseModel, this.draft));
  }
}
