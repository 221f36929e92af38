import { buildPlacementCommands } from '../../layout/placement';
import type { LayoutOptions } from '../../layout/layoutView';
import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { compareModels, type RecordChange, type RecordDiff } from '../../model/history/diff';
import type { Tier } from '../../model/limits';
import { getElementNodes, getFirstView } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';
import type { AssignedStep } from '../chat';
import { explainRejection } from './rejectionText';
import { ToolError } from './tool';

export interface AppliedLayout {
  algorithm: LayoutOptions['algorithm'];
  elementCount: number;
}

interface Placement {
  elementId: string;
  viewId: string;
  /** True when the call named no view. A later placement on a named view replaces this one. */
  isDefault?: boolean;
}

export function getAddedRecords<Item>(changes: readonly RecordChange<Item>[]): Item[] {
  return changes.flatMap(({ before, after }) => (!before && after) || []);
}

/** The dry run of one batch: the model as its calls have left it, and the commands that got there. */
export class PendingBatch {
  readonly commands: Command[] = [];
  model: Model;
  layout?: AppliedLayout;
  arrangedViewIds = new Set<string>();
  plan?: readonly AssignedStep[];

  private placements: Placement[] = [];
  private readonly relationshipIds = new Set<string>();
  /** The views on which the batch's relationships are drawn, where both ends are shown. */
  private readonly targetViewIds: Set<string>;

  constructor(
    readonly baseModel: Model,
    private readonly tier: Tier,
    /** The view of each call that names none. */
    public viewId: string,
  ) {
    this.model = baseModel;
    this.targetViewIds = new Set([viewId]);
  }

  getDiff(): RecordDiff {
    return compareModels(this.baseModel, this.model);
  }

  /** Returns a function that rolls the batch back to its current state. */
  createCheckpoint(): () => void {
    const { model, viewId, placements } = this;
    const arrangedViewIds = new Set(this.arrangedViewIds);
    const commandCount = this.commands.length;
    return () => {
      Object.assign(this, { model, viewId, placements, arrangedViewIds });
      this.commands.length = commandCount;
    };
  }

  /** Applies all the commands, or none and throws a ToolError. */
  applyCommands(commands: readonly Command[]): void {
    const { model, rejections } = applyCommands(this.model, commands, this.tier);
    const rejection = rejections.find(Boolean);
    if (rejection) throw new ToolError(explainRejection(rejection));
    this.model = model;
    this.commands.push(...commands);
    if (!model.views.has(this.viewId)) this.viewId = getFirstView(model).id;
  }

  findNodes(elementId: string, viewId: string): ViewNode[] {
    return getElementNodes(this.model, elementId).filter((node) => node.viewId === viewId);
  }

  /** Placement is deferred until the element's relationships are known. */
  queuePlacement(placement: Placement): void {
    const isReplaced = ({ elementId, isDefault }: Placement) =>
      isDefault && elementId === placement.elementId;
    this.placements = [...this.placements.filter((other) => !isReplaced(other)), placement];
    this.targetViewIds.add(placement.viewId);
  }

  queueRelationship(relationshipId: string): void {
    this.relationshipIds.add(relationshipId);
    this.targetViewIds.add(this.viewId);
  }

  /** Shows the queued records on the view `viewId`, without moving what is already there. */
  flushView(viewId: string): void {
    const elementIds = this.placements
      .filter((placement) => placement.viewId === viewId)
      .map(({ elementId }) => elementId);
    this.placements = this.placements.filter((placement) => placement.viewId !== viewId);
    if (!this.model.views.has(viewId)) return;

    const ids = [...this.relationshipIds].filter((id) => this.model.relationships.has(id));
    if (elementIds.length > 0)
      this.applyCommands(buildPlacementCommands(this.model, viewId, elementIds));
    if (ids.length > 0) this.applyCommands([{ type: 'drawRelationships', viewId, ids }]);
  }

  flushViews(): void {
    for (const viewId of this.targetViewIds) this.flushView(viewId);
  }
}
