import type { StoreApi } from 'zustand/vanilla';

import {
  findTableName,
  getElementNodes,
  getFirstView,
  getRelationshipConnections,
} from '../../model/queries/queries';
import type { Model, Viewport, Viewports } from '../../model/records';
import type { EditorState } from './editorStore';

/** The active view, the selection and the viewports. */
export interface NavigationSlice {
  activeViewId: string;
  viewports: Viewports;
  /** The saved choice of views to present, in order. It can name a deleted view, which Undo may restore. */
  presentedViewIds?: readonly string[];
  /** Nodes and connections of the active view, or one element or relationship that it does not show. */
  selectedIds: readonly string[];
  /** Each new object asks the canvas to bring these items of the active view on screen. */
  revealRequest?: { ids: readonly string[] };

  /** Saved, but not an edit. */
  setPresentedViewIds(viewIds: readonly string[]): void;
  setActiveView(viewId: string): void;
  setSelection(ids: readonly string[]): void;
  /** Opens a view that shows the record, preferably the active one, and selects it there. */
  revealRecord(recordId: string): void;
  requestReveal(ids: readonly string[]): void;
  /** Saved, but not an edit: no undo step, and allowed when read-only. */
  setViewport(viewId: string, viewport: Viewport): void;
}

export type SavedNavigation = Pick<
  NavigationSlice,
  'activeViewId' | 'viewports' | 'presentedViewIds'
>;

function findViewItem(model: Model, recordId: string, preferredViewId: string) {
  const item = model.nodes.get(recordId) ?? model.connections.get(recordId);
  const items = item
    ? [item]
    : [...getElementNodes(model, recordId), ...getRelationshipConnections(model, recordId)];
  return items.find(({ viewId }) => viewId === preferredViewId) ?? items[0];
}

export function createNavigationSlice(
  { setState: set, getState: get }: StoreApi<EditorState>,
  initialModel: Model,
  {
    activeViewId: initialViewId,
    viewports = new Map(),
    presentedViewIds,
  }: Partial<SavedNavigation>,
): NavigationSlice {
  return {
    activeViewId:
      initialViewId && initialModel.views.has(initialViewId)
        ? initialViewId
        : getFirstView(initialModel).id,
    viewports,
    presentedViewIds,
    selectedIds: [],

    setPresentedViewIds: (viewIds) => set({ presentedViewIds: viewIds }),

    setActiveView(viewId) {
      if (viewId !== get().activeViewId && get().model.views.has(viewId))
        set({ activeViewId: viewId, selectedIds: [] });
    },

    setSelection: (selectedIds) => set({ selectedIds }),

    revealRecord(recordId) {
      const { model, activeViewId, setActiveView } = get();
      if (model.views.has(recordId)) return setActiveView(recordId);
      const item = findViewItem(model, recordId, activeViewId);
      if (item)
        set({
          activeViewId: item.viewId,
          selectedIds: [item.id],
          revealRequest: { ids: [item.id] },
        });
      else if (findTableName(model, recordId)) set({ selectedIds: [recordId] });
    },

    requestReveal: (ids) => set({ revealRequest: { ids } }),

    setViewport: (viewId, viewport) =>
      set({ viewports: new Map(get().viewports).set(viewId, viewport) }),
  };
}
