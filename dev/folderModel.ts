import type { Command } from '../src/model/commands/command';
import { getFirstView } from '../src/model/queries/queries';
import type { Model } from '../src/model/records';
import { applyOrThrow } from '../test/support/modelBuilder';
import { createSampleModel } from './sampleModel';

/** Each folder's parent. A name is also the id. */
const PARENT_IDS = {
  'Current state': undefined,
  'Target state': undefined,
  Finance: 'Target state',
  Warehouse: 'Target state',
  Migration: undefined,
};

/** Each view's folder. A name is also the id. */
const FOLDER_IDS = {
  'Application landscape': 'Current state',
  'Business processes': 'Current state',
  'Goals and requirements': 'Target state',
  'Invoice to cash': 'Finance',
  'Payment providers': 'Finance',
  'Picking and packing': 'Warehouse',
  Roadmap: 'Migration',
  'Start page': undefined,
};

/** The sample model, with copies of its view in folders. Each copy lacks more of the nodes. */
export function createFolderModel(): Model {
  const sample = createSampleModel();
  const sourceViewId = getFirstView(sample).id;
  const model = applyOrThrow(sample, [
    ...Object.entries(PARENT_IDS).map(([id, parentId]): Command => ({
      type: 'createFolder',
      id,
      parentId,
      fields: { name: id },
    })),
    ...Object.keys(FOLDER_IDS).map((id): Command => ({
      type: 'duplicateView',
      id,
      sourceViewId,
      name: id,
    })),
  ]);
  return applyOrThrow(model, [
    { type: 'moveToFolder', ids: [sourceViewId], folderId: 'Target state' },
    ...Object.entries(FOLDER_IDS).flatMap(([viewId, folderId], index): Command[] => {
      const nodes = [...model.nodes.values()].filter((node) => node.viewId === viewId);
      return [
        { type: 'moveToFolder', ids: [viewId], folderId },
        { type: 'deleteRecords', ids: nodes.slice(-index - 1).map(({ id }) => id) },
      ];
    }),
  ]);
}
