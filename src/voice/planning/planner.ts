import { applyCommand } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { createDraft, type Draft } from '../../model/commands/draft';
import { createId } from '../../model/ids';
import type { Tier } from '../../model/limits';
import type { Element, Model } from '../../model/records';
import type { ElementType } from '../../notation/elementTypes';
import { getNameIndex, getNameKey, type NameIndex } from '../nameIndex';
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
  readonly plan: Plan = { steps: [], commands: [], visibleElementIds: new Set() };
  readonly draft: Draft;
  readonly nameIndex: NameIndex;
  readonly antecedents: Antecedents;
  /** The name keys of the elements that this transcript created or renamed, by element id. */
  readonly newNameKeys = new Map<string, string>();
  /** The clause being planned, which a problem quotes. */
  phrase = '';

  constructor(model: Model, tier: Tier, selectedIds: readonly string[]) {
    this.draft = createDraft(model, tier);
    this.nameIndex = getNameIndex(model);
    const recentIds =
      selectedIds.length > 0 ? [...selectedIds] : [...model.elements.keys()].slice(-2);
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

  addElement(elementType: ElementType, name: string, isGuessed?: boolean): Element | undefined {
    const id = createId();
    this.tryCommand({ type: 'createElement', id, elementType, fields: { name } }, name);
    const element = this.draft.elements.get(id);
    if (!element) return undefined;
    this.newNameKeys.set(id, getNameKey(element));
    this.plan.steps.push({ kind: 'addElement', element, isGuessed });
    this.plan.visibleElementIds.add(id);
    return element;
  }
}
