import { applyCommand } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { createDraft, getDraftDiff, type Draft } from '../../model/commands/draft';
import { planDeletion } from '../../model/editing/deletion';
import type { Operation } from '../../model/editing/operation';
import { applyDiff } from '../../model/history/diff';
import type { Tier } from '../../model/limits';
import type { Model } from '../../model/records';
import { getLooseIndex, type LooseIndex } from '../looseNames';
import type { Plan, Problem } from '../plan';

/** What pronouns refer to. An id is undefined where the element could not be built. */
export interface Antecedents {
  /** The elements added or renamed, oldest first. "It" is the last. */
  recentIds: (string | undefined)[];
  groupIds: readonly string[];
  subjectIds: readonly string[];
  objectIds: readonly string[];
}

/** The plan so far, with the model as its commands leave it. */
export class Planner {
  readonly plan: Plan = { steps: [], commands: [], operations: [], visibleElementIds: new Set() };
  readonly draft: Draft;
  readonly looseIndex: LooseIndex;
  readonly antecedents: Antecedents;
  /** The loose keys of the elements that this transcript created or renamed, by element id. */
  readonly newLooseKeys = new Map<string, string>();
  /** The clause being planned, which a problem quotes. */
  phrase = '';

  constructor(
    private readonly baseModel: Model,
    tier: Tier,
    readonly viewId: string,
    selectedIds: readonly string[],
  ) {
    this.draft = createDraft(baseModel, tier);
    this.looseIndex = getLooseIndex(baseModel);
    const recentIds =
      selectedIds.length > 0 ? [...selectedIds] : [...baseModel.elements.keys()].slice(-2);
    this.antecedents = { recentIds, groupIds: selectedIds, subjectIds: [], objectIds: [] };
  }

  reportProblem(problem: Problem, phrase = this.phrase): undefined {
    this.plan.steps.push({ kind: 'problem', phrase, problem });
  }

  /** Applies `command` under the rules of every edit. Reports a rejection and returns false. */
  tryCommand(command: Command, phrase = this.phrase): boolean {
    const rejection = applyCommand(this.draft, command);
    if (rejection) this.reportProblem({ code: 'rejected', rejection }, phrase);
    else this.plan.commands.push(command);
    return !rejection;
  }

  /** Applies `operation`, and records it for the confirmation. Returns false when it is rejected. */
  tryOperation(operation: Operation): boolean {
    const isApplied = operation.commands.every((command) => this.tryCommand(command));
    if (isApplied) this.plan.operations.push(operation);
    return isApplied;
  }

  /** Planned on `baseModel`, which is the model that the user sees and is already indexed. */
  tryDeletion(conceptId: string): boolean {
    return this.tryOperation(planDeletion(this.baseModel, this.viewId, [conceptId]));
  }

  /** The model as the plan leaves it. Copies the changed tables. */
  buildModel(): Model {
    return applyDiff(this.baseModel, getDraftDiff(this.baseModel, this.draft));
  }
}
