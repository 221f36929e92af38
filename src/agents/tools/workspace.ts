import { buildPlacementCommands } from '../../layout/placement';
import { applyCommands } from '../../model/commands/applyCommands';
import type { Command } from '../../model/commands/command';
import { compareModels, type RecordChange, type RecordDiff } from '../../model/history/diff';
import type { Tier } from '../../model/limits';
import { getElementNodes } from '../../model/queries/queries';
import type { Model, ViewNode } from '../../model/records';
import type { PlanStep } from '../chat';
import { explainRejection } from './rejectionText';
import { ToolError } from './tool';

export interface Arrangement {
  algorithm: 'layered' | 'nested' | 'grid';
  elementCount: number;
}

export function getAddedRecords<Item>(changes: readonly RecordChange<Item>[]): Item[] {
  return changes.flatMap(({ before, after }) => (!before && after) || []);
}

/** The dry run of one batch: the model as its calls have left it, and the commands that got there. */
export class Workspace {
  readonly commands: Command[] = [];
  model: Model;
  arrangement?: Arrangement;
  readonly arrangedViewIds = new Set<string>();
  plan?: readonly PlanStep[];

  private readonly queuedElementIds = new Set<string>();
  private readonly queuedRelationshipIds = new Set<string>();

  constructor(
    readonly baseModel: Model,
    private readonly tier: Tier,
    public viewId: string,
  ) {
    this.model = baseModel;
  }

  getDiff(): RecordDiff {
    return compareModels(this.baseModel, this.model);
  }

  /** Applies all the commands, or none and throws a ToolError. */
  applyCommands(commands: readonly Command[]): void {
    const { model, rejections } = applyCommands(this.model, commands, this.tier);
    const rejection = rejections.find(Boolean);
    if (rejection) throw new ToolError(explainRejection(rejection));
    this.model = model;
    this.commands.push(...commands);
  }

  /** The element's nodes on the working view. */
  findNodes(elementId: string): ViewNode[] {
    return getElementNodes(this.model, elementId).filter(({ viewId }) => viewId === this.viewId);
  }

  /** Placement waits for the end of the batch, when the element's neighbours are known. */
  queueElement(elementId: string): void {
    this.queuedElementIds.add(elementId);
  }

  queueRelationship(relationshipId: string): void {
    this.queuedRelationshipIds.add(relationshipId);
  }

  switchView(viewId: string): void {
    this.flushPlacements();
    this.viewId = viewId;
  }

  /** Shows the queued records on the working view, without moving what is already there. */
  flushPlacements(): void {
    const relationships = [...this.queuedRelationshipIds].flatMap(
      (id) => this.model.relationships.get(id) ?? [],
    );
    const isShown = (id: string) => this.queuedElementIds.has(id) || this.findNodes(id).length > 0;
    // A relationship between two elements that the view lacks stays off the view.
    const relationshipIds = relationships
      .filter(({ sourceId, targetId }) => isShown(sourceId) || isShown(targetId))
      .map(({ id }) => id);
    const conceptIds = [...this.queuedElementIds, ...relationshipIds];
    this.queuedElementIds.clear();
    this.queuedRelationshipIds.clear();
    if (conceptIds.length > 0)
      this.applyCommands(buildPlacementCommands(this.model, this.viewId, conceptIds));
  }
}
