import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Point } from '../../geometry/bounds';
import type { RelationshipOptions } from '../../model/editing/connecting';
import {
  buildSetTextCommand,
  getRecordText,
  type TextFieldName,
} from '../../model/editing/recordText';
import type { RelationshipType } from '../../notation/relationshipTypes';
import type { EditorStore } from './editorStore';
import { createFindingsStore, type FindingsStore } from './findingsStore';

export type PanelName = 'inspector' | 'chat' | 'views' | 'find' | 'checks';

export interface RelationshipRequest {
  title: string;
  closeLabel?: string;
  options: RelationshipOptions;
  /** The other direction, behind a Reverse button or listed too, which saves a tap. */
  reversed?: { options: RelationshipOptions; presentation: 'button' | 'list' };
  onSelect(type: RelationshipType, isReversed: boolean): void;
  onCancel?(): void;
}

export type SheetRequest =
  | { kind: 'voice' }
  | { kind: 'paletteSearch' }
  | { kind: 'quickAdd'; sourceId: string; center: Point }
  | ({ kind: 'relationship' } & RelationshipRequest);

export interface TextDraft {
  itemId: string;
  field: TextFieldName;
  text: string;
  isChanged: boolean;
}

/** What one editor screen shows around its canvas. None of it is saved. */
export interface WorkspaceState {
  findings: FindingsStore;
  /** The last one is on screen. Only the inspector stays open beneath another panel. */
  panels: readonly PanelName[];
  /** What closed panels restore when they open again. It is mutable, and no subscriber is notified. */
  panelStates: Map<string, unknown>;
  sheet?: SheetRequest;
  isConnecting: boolean;
  isAddingToSelection: boolean;
  zoom: number;
  /** The text in the inline editor. It outlasts the editor, to keep the name suggestions on offer. */
  draft?: TextDraft;
  isEditingText: boolean;

  openPanel(panel: PanelName): void;
  closePanel(): void;
  togglePanel(panel: PanelName): void;
  openSheet(sheet: SheetRequest): void;
  closeSheet(): void;
  /** Selects the item and opens the inline editor on it. */
  startTextEdit(itemId: string, field: TextFieldName): void;
  setDraftText(text: string): void;
  /** Commits the draft and closes the inline editor. */
  finishTextEdit(): void;
  discardDraft(): void;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(
  editor: EditorStore,
  panels: readonly PanelName[],
): WorkspaceStore {
  let unregisterTextInput: (() => void) | undefined;

  return createStore<WorkspaceState>((set, get) => ({
    findings: createFindingsStore(editor),
    panels,
    panelStates: new Map(),
    isConnecting: false,
    isAddingToSelection: false,
    zoom: 1,
    isEditingText: false,

    openPanel(panel) {
      get().finishTextEdit();
      const isInspectorKept = panel !== 'inspector' && get().panels.includes('inspector');
      set({ panels: isInspectorKept ? ['inspector', panel] : [panel] });
    },
    closePanel: () => set({ panels: get().panels.slice(0, -1) }),
    togglePanel: (panel) =>
      get().panels.at(-1) === panel ? get().closePanel() : get().openPanel(panel),

    openSheet(sheet) {
      get().finishTextEdit();
      set({ sheet });
    },
    closeSheet: () => set({ sheet: undefined }),

    startTextEdit(itemId, field) {
      get().finishTextEdit();
      editor.getState().setSelection([itemId]);
      const { text } = getRecordText(editor.getState().model, itemId, field);
      set({
        draft: { itemId, field, text, isChanged: false },
        isEditingText: true,
        isAddingToSelection: false,
      });
      unregisterTextInput = editor.getState().registerTextInput({ commit: get().finishTextEdit });
    },
    setDraftText(text) {
      const { draft } = get();
      if (draft) set({ draft: { ...draft, text, isChanged: true } });
    },
    finishTextEdit() {
      const { draft, isEditingText } = get();
      if (!isEditingText) return;
      set({ isEditingText: false });
      unregisterTextInput?.();
      if (!draft?.isChanged) return;
      const { model, execute } = editor.getState();
      execute([buildSetTextCommand(model, draft.itemId, draft.field, draft.text)]);
    },
    discardDraft() {
      set({ draft: undefined, isEditingText: false });
      unregisterTextInput?.();
    },
  }));
}

/** Ends the modes that depend on the selection or on write access. Returns the unsubscribe function. */
export function followEditorState(workspace: WorkspaceStore, editor: EditorStore): () => void {
  return editor.subscribe(({ selectedIds, activeViewId, isReadOnly }, previous) => {
    const { draft, finishTextEdit, discardDraft } = workspace.getState();
    if (draft && (isReadOnly || selectedIds.length !== 1 || selectedIds[0] !== draft.itemId)) {
      finishTextEdit();
      discardDraft();
    }
    if (activeViewId !== previous.activeViewId) workspace.setState({ isAddingToSelection: false });
  });
}
