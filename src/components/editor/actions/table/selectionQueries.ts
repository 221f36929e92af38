import type { Relationship, ViewConnection } from '../../../../model/records';
import type { EditorState } from '../../../../stores/editor/editorStore';
import type { ActionState } from '../action';

/** False while a table takes the diagram's place. */
export function isDiagramShown({ workspace }: ActionState): boolean {
  return workspace.openTable === undefined;
}

export function getSelectedNodeIds({ model, selectedIds }: EditorState): string[] {
  return selectedIds.filter((id) => model.nodes.has(id));
}

export function hasSelectedNodes({ model, selectedIds }: EditorState): boolean {
  return selectedIds.some((id) => model.nodes.has(id));
}

export function hasSelectedItems({ model, selectedIds }: EditorState): boolean {
  return selectedIds.some((id) => model.nodes.has(id) || model.connections.has(id));
}

/** The id of the selected node or connection, when exactly one is selected. */
export function getSingleItemId(state: EditorState): string | undefined {
  return state.selectedIds.length === 1 && hasSelectedItems(state)
    ? state.selectedIds[0]
    : undefined;
}

export function hasSingleItem(state: EditorState): boolean {
  return getSingleItemId(state) !== undefined;
}

export function getSelectedConnection(state: EditorState): ViewConnection | undefined {
  const itemId = getSingleItemId(state);
  return itemId === undefined ? undefined : state.model.connections.get(itemId);
}

export function getSelectedRelationship(state: EditorState): Relationship | undefined {
  const relationshipId = getSelectedConnection(state)?.relationshipId;
  return relationshipId === undefined ? undefined : state.model.relationships.get(relationshipId);
}

/** The only selected element, whether a node shows it or it is in no view. */
export function getSelectedElementId({ model, selectedIds }: EditorState): string | undefined {
  const [id] = selectedIds;
  if (id === undefined || selectedIds.length > 1) return undefined;
  return model.elements.has(id) ? id : model.nodes.get(id)?.elementId;
}
