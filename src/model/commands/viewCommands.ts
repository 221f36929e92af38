import { getViewItems, type Draft } from './draft';
import { createId } from '../ids';
import { MAX_CANVAS_NAME_LENGTH } from '../limits';
import type { View } from '../records';
import {
  mergeFields,
  rejectMissingRecord,
  validateNewId,
  validateTexts,
  type CommandHandler,
} from './validation';

const UNTITLED_VIEW_NAME = 'Untitled view';

export const updateCanvas: CommandHandler<'updateCanvas'> = (draft, { fields }) => {
  if (fields.gridSize !== undefined && !(fields.gridSize > 0)) {
    throw new RangeError(`gridSize must be positive, got ${fields.gridSize}`);
  }
  const rejection = validateTexts(fields, draft.canvas, MAX_CANVAS_NAME_LENGTH);
  if (rejection) return rejection;

  draft.canvas = mergeFields(draft.canvas, fields, draft.canvas.name);
};

function getNextSortIndex(draft: Draft): number {
  return draft.views.getAll().reduce((next, view) => Math.max(next, view.sortIndex + 1), 0);
}

export const createView: CommandHandler<'createView'> = (draft, { id, fields = {} }) => {
  const rejection = validateNewId(draft, id) ?? validateTexts(fields);
  if (rejection) return rejection;

  const view: View = {
    id,
    name: UNTITLED_VIEW_NAME,
    description: '',
    sortIndex: getNextSortIndex(draft),
    properties: [],
  };
  draft.views.putRecord(mergeFields(view, fields, UNTITLED_VIEW_NAME));
};

export const updateView: CommandHandler<'updateView'> = (draft, { id, fields }) => {
  const view = draft.views.get(id);
  if (!view) return rejectMissingRecord(id);
  const rejection = validateTexts(fields, view);
  if (rejection) return rejection;

  const updated = mergeFields(view, fields, view.name);
  draft.views.putRecord(
    updated.viewpoint === view.viewpoint
      ? updated
      : { ...updated, viewpointDefinitionId: undefined },
  );
};

export const duplicateView: CommandHandler<'duplicateView'> = (
  draft,
  { id, sourceViewId, name },
) => {
  const sourceView = draft.views.get(sourceViewId);
  if (!sourceView) return rejectMissingRecord(sourceViewId);
  const rejection = validateNewId(draft, id) ?? validateTexts({ name }, sourceView);
  if (rejection) return rejection;

  const nodes = getViewItems(draft.nodes, sourceViewId);
  const connections = getViewItems(draft.connections, sourceViewId);
  const copyIds = new Map<string | undefined, string>(
    [...nodes, ...connections].map((item) => [item.id, createId()]),
  );
  const getCopyId = (itemId: string) => copyIds.get(itemId) ?? itemId;

  const view: View = {
    ...sourceView,
    id,
    nameTranslations: undefined,
    sortIndex: getNextSortIndex(draft),
  };
  draft.views.putRecord(mergeFields(view, { name }, UNTITLED_VIEW_NAME));
  for (const node of nodes) {
    draft.nodes.putRecord({
      ...node,
      id: getCopyId(node.id),
      viewId: id,
      parentId: copyIds.get(node.parentId),
    });
  }
  for (const connection of connections) {
    draft.connections.putRecord({
      ...connection,
      id: getCopyId(connection.id),
      viewId: id,
      sourceId: copyIds.get(connection.sourceId),
      targetId: copyIds.get(connection.targetId),
    });
  }
};
