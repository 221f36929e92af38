import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Change } from '../../model/comparison/changes';
import { locateReviewedChange } from '../../model/comparison/locateReviewedChange';
import { combineChanges } from '../../model/merge/applyMerge';
import type { MergePlan } from '../../model/merge/planMerge';
import { getConceptId } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { createEditorStore, type EditorStore } from '../editor/editorStore';

/** A list of changes, the user's choice among them, and the diagram that shows them. */
export interface ReviewState {
  plan: MergePlan;
  /** Holds what would be added and what would be deleted. It belongs to no canvas and is never saved. */
  preview: EditorStore;
  /** The changes and conflicts for which the file's side is chosen. */
  acceptedKeys: ReadonlySet<string>;
  /** `isFromDiagram` asks the list to scroll to the change. */
  focus?: { key: string; isFromDiagram: boolean };

  /** Keeps the choices made for changes that the new plan has too. One that has become a conflict is no longer accepted. */
  setPlan(plan: MergePlan): void;
  setAccepted(changes: readonly Change[], isAccepted: boolean): void;
  /** Opens a view that shows the change, and brings it on screen. */
  showChange(change: Change): void;
  /** Focuses the change that a tapped node or connection belongs to. */
  focusItem(itemId: string | undefined): void;
}

export type ReviewStore = StoreApi<ReviewState>;

function listEntries({ conflicts, changes }: MergePlan): Change[] {
  return [...conflicts, ...changes];
}

function collectKeys(changes: readonly Change[]): Set<string> {
  return new Set(changes.map(({ key }) => key));
}

export function getAcceptedChanges({
  plan,
  acceptedKeys,
}: Pick<ReviewState, 'plan' | 'acceptedKeys'>): Change[] {
  return listEntries(plan).filter(({ key }) => acceptedKeys.has(key));
}

/** An addition or a deletion is shown whether or not it is accepted, and its mark tells which. */
function isAlwaysShown({ kind }: Change): boolean {
  return kind === 'added' || kind === 'deleted';
}

function buildPreview(plan: MergePlan, acceptedKeys: ReadonlySet<string>): Model {
  const shown = listEntries(plan).filter((change) =>
    isAlwaysShown(change) ? change.kind === 'added' : acceptedKeys.has(change.key),
  );
  return combineChanges(plan, shown);
}

/** The preferred view if it shows a change, and otherwise the first view that does. */
function chooseViewId(plan: MergePlan, model: Model, preferredViewId: string | undefined) {
  const viewIds = listEntries(plan).flatMap(
    (change) => locateReviewedChange(model, change, preferredViewId)?.viewId ?? [],
  );
  return viewIds.find((id) => id === preferredViewId) ?? viewIds[0] ?? preferredViewId;
}

export function createReviewStore(initialPlan: MergePlan, preferredViewId?: string): ReviewStore {
  const initialKeys = collectKeys(initialPlan.changes);
  const initialModel = buildPreview(initialPlan, initialKeys);
  const preview = createEditorStore(
    initialModel,
    { tier: 'pro', isReadOnly: false },
    { isReading: true, activeViewId: chooseViewId(initialPlan, initialModel, preferredViewId) },
  );

  return createStore<ReviewState>((set, get) => {
    function updatePreview(): void {
      const content = buildPreview(get().plan, get().acceptedKeys);
      preview.getState().execute([{ type: 'replaceContent', content }]);
    }

    return {
      plan: initialPlan,
      preview,
      acceptedKeys: initialKeys,

      setPlan(plan) {
        const { plan: previous, acceptedKeys } = get();
        const [changeKeys, conflictKeys] = [
          collectKeys(previous.changes),
          collectKeys(previous.conflicts),
        ];
        const accepted = [
          ...plan.changes.filter(
            ({ key }) => acceptedKeys.has(key) || !(changeKeys.has(key) || conflictKeys.has(key)),
          ),
          ...plan.conflicts.filter(({ key }) => acceptedKeys.has(key) && conflictKeys.has(key)),
        ];
        set({ plan, acceptedKeys: collectKeys(accepted) });
        updatePreview();
        const [firstChange] = listEntries(plan);
        if (firstChange) get().showChange(firstChange);
      },

      setAccepted(changes, isAccepted) {
        const acceptedKeys = new Set(get().acceptedKeys);
        for (const { key } of changes) {
          if (isAccepted) acceptedKeys.add(key);
          else acceptedKeys.delete(key);
        }
        set({ acceptedKeys });
        if (!changes.every(isAlwaysShown)) updatePreview();
      },

      showChange(change) {
        const { model, activeViewId, setActiveView, setSelection, requestReveal } =
          preview.getState();
        const location = locateReviewedChange(model, change, activeViewId);
        set({ focus: { key: change.key, isFromDiagram: false } });
        if (location) setActiveView(location.viewId);
        setSelection(location?.itemIds ?? []);
        if (location) requestReveal(location.itemIds);
      },

      focusItem(itemId) {
        const ids = itemId ? [itemId, getConceptId(preview.getState().model, itemId)] : [];
        const change = listEntries(get().plan).find(({ differences }) =>
          differences.some(({ id }) => ids.includes(id)),
        );
        set({ focus: change && { key: change.key, isFromDiagram: true } });
      },
    };
  });
}
