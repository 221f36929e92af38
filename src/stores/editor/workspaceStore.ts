import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GapScopes } from '../../analysis/gaps/gapScopes';
import { DEFAULT_IMPACT_RULE, type ImpactRule } from '../../analysis/impact/impactRule';
import type { Bounds } from '../../geometry/bounds';
import type { RelationshipOptions } from '../../model/editing/connecting';
import {
  buildSetTextCommand,
  getRecordText,
  type TextFieldName,
} from '../../model/editing/recordText';
import type { Model } from '../../model/records';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { canEdit, type EditorStore } from './editorStore';
import { createFindingsStore, type FindingsStore } from './findingsStore';
import type { OpenTable } from './openTable';
import {
  addPanel,
  getShownPanels,
  rebuildPanels,
  type PanelName,
  type PanelStack,
} from './panelStack';
import { createPresentationStore, type PresentationStore } from './presentationStore';
import type { TypeRow } from './typeRow';
import { EMPTY_TRAIL, stepAlongTrail, type TrailDirection, type ViewTrail } from './viewTrail';

export interface RelationshipRequest {
  title: string;
  closeLabel?: string;
  options: RelationshipOptions;
  /** The other direction, behind a Reverse button. */
  reversedOptions?: RelationshipOptions;
  onSelect(type: RelationshipType, isReversed: boolean): void;
  onCancel?(): void;
}

export type SheetRequest =
  | { kind: 'commandBar' }
  | { kind: 'shortcuts' }
  | { kind: 'presentation' }
  | { kind: 'report'; anchor: Bounds | undefined }
  | { kind: 'paletteSearch' }
  | { kind: 'quickAdd'; sourceId: string | undefined }
  | ({ kind: 'relationship' } & RelationshipRequest);

export interface TextDraft {
  itemId: string;
  field: TextFieldName;
  /** The undo step that created the item. */
  stepId: string | undefined;
  text: string;
  isChanged: boolean;
}

/** What one editor screen shows around its canvas. None of it is saved. */
export interface WorkspaceState {
  findings: FindingsStore;
  presentation: PresentationStore;
  isWide: boolean;
  panels: PanelStack;
  /** Once the user has closed the inspector of a selection, it opens only on request. */
  isInspectorDismissed: boolean;
  /** What closed panels restore when they open again. It is mutable, and no subscriber is notified. */
  panelStates: Map<string, unknown>;
  sheet?: SheetRequest;
  openTable?: OpenTable;
  impactSubjectId?: string;
  /** Absent until the user chooses, and the panel suggests a pair. */
  gapScopes?: GapScopes;
  impactRule: ImpactRule;
  /** The model as the voice builder's preview would leave it. */
  ghostModel?: Model;
  viewTrail: ViewTrail;
  /** Whether a finger is on the canvas, or the second tap of a double-tap can still follow. */
  isInteracting: boolean;
  isConnecting: boolean;
  isAddingToSelection: boolean;
  /** Whether one finger draws ink, as a stylus always does. */
  isSketching: boolean;
  typeRow?: TypeRow;
  zoom: number;
  /** The text in the inline editor. It outlasts the editor, to keep the name suggestions on offer. */
  draft?: TextDraft;
  isEditingText: boolean;

  setIsWide(isWide: boolean): void;
  openPanel(panel: PanelName): void;
  closePanel(panel: PanelName): void;
  togglePanel(panel: PanelName): void;
  /** Opens the impact panel on the element `subjectId`. */
  showImpact(subjectId: string): void;
  showTable(openTable: OpenTable): void;
  closeTable(): void;
  followTrail(direction: TrailDirection): void;
  openSheet(sheet: SheetRequest): void;
  closeSheet(): void;
  startPresentation(viewIds: readonly string[]): void;
  /** Selects the item and opens the inline editor on it. The text joins the undo step `stepId`. */
  startTextEdit(itemId: string, field: TextFieldName, stepId?: string): void;
  setDraftText(text: string): void;
  /** Commits the draft and closes the inline editor. */
  finishTextEdit(): void;
  discardDraft(): void;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function isPanelShown({ panels, isWide }: WorkspaceState, panel: PanelName): boolean {
  return getShownPanels(panels, isWide).includes(panel);
}

export function createWorkspaceStore(editor: EditorStore, { isWide = false } = {}): WorkspaceStore {
  let unregisterTextInput: (() => void) | undefined;

  return createStore<WorkspaceState>((set, get) => ({
    findings: createFindingsStore(editor),
    presentation: createPresentationStore(),
    isWide,
    panels: [],
    isInspectorDismissed: false,
    panelStates: new Map(),
    impactRule: DEFAULT_IMPACT_RULE,
    viewTrail: EMPTY_TRAIL,
    isInteracting: false,
    isConnecting: false,
    isAddingToSelection: false,
    isSketching: false,
    zoom: 1,
    isEditingText: false,

    setIsWide: (isNowWide) =>
      set({ isWide: isNowWide, panels: rebuildPanels(get().panels, isNowWide) }),

    openPanel(panel) {
      get().finishTextEdit();
      set((state) => ({
        panels: addPanel(state.panels, panel, state.isWide),
        isInspectorDismissed: state.isInspectorDismissed && panel !== 'inspector',
      }));
    },
    closePanel(panel) {
      const editorState = editor.getState();
      const isEditingSelection = canEdit(editorState) && editorState.selectedIds.length > 0;
      set((state) => ({
        panels: state.panels.filter((other) => other !== panel),
        isInspectorDismissed:
          panel === 'inspector' ? isEditingSelection : state.isInspectorDismissed,
      }));
    },
    togglePanel: (panel) =>
      isPanelShown(get(), panel) ? get().closePanel(panel) : get().openPanel(panel),

    showImpact(impactSubjectId) {
      set({ impactSubjectId, openTable: undefined });
      get().openPanel('impact');
      // The selection's handles and menu would cover the marks.
      editor.getState().setSelection([]);
    },

    showTable(openTable) {
      if (openTable.id !== get().openTable?.id) editor.getState().setSelection([]);
      set({ openTable, panels: get().panels.filter((panel) => panel !== 'impact') });
    },
    closeTable: () => set({ openTable: undefined }),

    followTrail(direction) {
      const step = stepAlongTrail(get().viewTrail, direction, editor.getState());
      if (!step) return;
      editor.getState().setActiveView(step.viewId);
      // This replaces the trail that the change of view has just extended.
      set({ viewTrail: step.trail });
    },

    openSheet(sheet) {
      get().finishTextEdit();
      set({ sheet });
    },
    closeSheet: () => set({ sheet: undefined }),

    startPresentation(viewIds) {
      editor.getState().textInput?.commit();
      get().closeSheet();
      get().presentation.getState().startPresenting(editor.getState().model, viewIds);
    },

    startTextEdit(itemId, field, stepId) {
      get().finishTextEdit();
      editor.getState().setSelection([itemId]);
      const { text } = getRecordText(editor.getState().model, itemId, field);
      set({
        draft: { itemId, field, stepId, text, isChanged: false },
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
      const { model, extendStep } = editor.getState();
      extendStep(draft.stepId, [buildSetTextCommand(model, draft.itemId, draft.field, draft.text)]);
    },
    discardDraft() {
      set({ draft: undefined, isEditingText: false });
      unregisterTextInput?.();
    },
  }));
}
