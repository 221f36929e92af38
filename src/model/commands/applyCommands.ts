import { mapInTask, type PausableTask } from '../../tasks/pausableTask';
import { convertToAssociations } from './associationConversion';
import { setCategoryColor } from './categoryColorCommands';
import type { Command, CommandType } from './command';
import {
  createConnection,
  drawRelationships,
  reconnect,
  setJoints,
  showRelationships,
} from './connectionCommands';
import { deleteRecords } from './deleteRecords';
import { changeElementType, createElement, updateElement } from './elementCommands';
import { assignFolders } from './folderAssignment';
import { createFolder, moveToFolder, updateFolder } from './folderCommands';
import { alignNodes, moveNodes, resizeNode, setGeometry, setNodeSize } from './geometryCommands';
import { insertCopies } from './insertCopies';
import { createNode, reorderNodes, setParent, updateViewItem } from './nodeCommands';
import { mergeElements } from './mergeCommands';
import {
  changeRelationshipTypes,
  createRelationship,
  reverseRelationship,
  updateRelationship,
} from './relationshipCommands';
import { replaceContent } from './replaceContent';
import {
  createSpecialization,
  renameSpecialization,
  setSpecialization,
} from './specializationCommands';
import type { CommandHandler } from './validation';
import { deleteTable, saveTable } from './tableCommands';
import { createView, duplicateView, updateCanvas, updateView } from './viewCommands';
import { applyDiff, EMPTY_DIFF, type RecordDiff } from '../history/diff';
import { createDraft, getDraftDiff, type Draft } from './draft';
import type { Tier } from '../limits';
import type { Model } from '../records';
import type { Rejection } from './rejection';

const HANDLERS: { [Type in CommandType]: CommandHandler<Type> } = {
  updateCanvas,
  saveTable,
  deleteTable,
  setCategoryColor,
  createElement,
  updateElement,
  changeElementType,
  mergeElements,
  createRelationship,
  updateRelationship,
  changeRelationshipTypes,
  convertToAssociations,
  reverseRelationship,
  reconnect,
  createView,
  updateView,
  duplicateView,
  createNode,
  moveNodes,
  alignNodes,
  resizeNode,
  setNodeSize,
  setParent,
  reorderNodes,
  setGeometry,
  createConnection,
  showRelationships,
  drawRelationships,
  setJoints,
  insertCopies,
  replaceContent,
  updateViewItem,
  createFolder,
  updateFolder,
  moveToFolder,
  createSpecialization,
  renameSpecialization,
  setSpecialization,
  deleteRecords,
};

export interface BatchResult {
  model: Model;
  diff: RecordDiff;
  /** One entry per command: its rejection, or undefined when it has none. */
  rejections: (Rejection | undefined)[];
}

export interface BatchOptions {
  /** When true, one rejection leaves the whole model unchanged. */
  isAtomic?: boolean;
}

export function applyCommand<Type extends CommandType>(
  draft: Draft,
  command: Command<Type>,
): Rejection | undefined {
  return HANDLERS[command.type](draft, command);
}

type DryRunResult = Omit<BatchResult, 'model'> & Pick<Model, 'images'>;

function finishDraft(model: Model, draft: Draft, commands: readonly Command[]) {
  // A version or a merge's result says for itself which folder each record is in.
  if (!commands.some(({ type }) => type === 'replaceContent')) assignFolders(model, draft);
  return { diff: getDraftDiff(model, draft), images: draft.images };
}

function buildResult(
  model: Model,
  { diff, rejections, images }: DryRunResult,
  { isAtomic = false }: BatchOptions = {},
): BatchResult {
  if (isAtomic && rejections.some(Boolean)) return { model, diff: EMPTY_DIFF, rejections };
  return { model: { ...applyDiff(model, diff), images }, diff, rejections };
}

/** What applyCommands would do, without building the changed model. */
export function dryRunCommands(
  model: Model,
  commands: readonly Command[],
  tier: Tier,
): DryRunResult {
  const draft = createDraft(model, tier);
  const rejections = commands.map((command) => applyCommand(draft, command));
  return { ...finishDraft(model, draft, commands), rejections };
}

/**
 * The only way to edit a model, and so the only enforcer of its rules. A rejected command changes
 * nothing, and the others still apply unless the batch is atomic. `model` is not mutated.
 */
export function applyCommands(
  model: Model,
  commands: readonly Command[],
  tier: Tier,
  options?: BatchOptions,
): BatchResult {
  return buildResult(model, dryRunCommands(model, commands, tier), options);
}

/** `applyCommands` with pauses between the commands, for a batch of thousands. */
export function* createBatchTask(
  model: Model,
  commands: readonly Command[],
  tier: Tier,
  options?: BatchOptions,
): PausableTask<BatchResult> {
  const draft = createDraft(model, tier);
  const rejections = yield* mapInTask(commands, (command) => applyCommand(draft, command));
  yield 1;
  const finished = finishDraft(model, draft, commands);
  yield 1;
  return buildResult(model, { ...finished, rejections }, options);
}

export function findRejection(
  model: Model,
  commands: readonly Command[],
  tier: Tier,
): Rejection | undefined {
  return dryRunCommands(model, commands, tier).rejections.find(Boolean);
}
