import { useEditor } from '../../../../context/editorContext';
import { buildViewTree, listMembers } from '../../../../model/folders/memberTree';
import { getViewNodes } from '../../../../model/queries/queries';
import { cancelInnermost } from '../../../../stores/keyboard/cancelInnermost';
import { getNodesInReadingOrder } from '../../../inspector/readingOrder';
import { useCanvasHandle } from '../../canvasHandleContext';
import { useWorkspace } from '../../workspace/workspaceContext';
import type { Action, ActionState } from '../action';
import { isDiagramShown } from './selectionQueries';

type Step = 1 | -1;

/** The item after or before `currentId`, wrapping around. Without a current item, the first or the last. */
function getNeighbor<Item extends { id: string }>(
  items: readonly Item[],
  currentId: string | undefined,
  step: Step,
): Item | undefined {
  const index = items.findIndex(({ id }) => id === currentId);
  if (index < 0) return items.at(step > 0 ? 0 : -1);
  return items.at((index + step) % items.length);
}

function selectNeighborNode(state: ActionState, step: Step): void {
  const nodes = getNodesInReadingOrder(state.model, state.activeViewId);
  const node = getNeighbor(nodes, state.selectedIds.at(-1), step);
  if (node) state.revealRecord(node.id);
}

function openNeighborView({ model, activeViewId, setActiveView }: ActionState, step: Step): void {
  const view = getNeighbor(listMembers(buildViewTree(model)), activeViewId, step);
  if (view) setActiveView(view.id);
}

function hasNodes(state: ActionState): boolean {
  return isDiagramShown(state) && getViewNodes(state.model, state.activeViewId).length > 0;
}

function hasOtherViews(state: ActionState): boolean {
  return isDiagramShown(state) && state.model.views.size > 1;
}

export function useKeyboardActions() {
  const editor = useEditor();
  const canvasHandle = useCanvasHandle();
  const workspaceStore = useWorkspace();

  return {
    commandBar: {
      title: 'Command bar',
      icon: 'terminal-outline',
      shortcut: { key: 'k', hasCommand: true },
      isAvailable: ({ workspace }) => workspace.sheet?.kind !== 'commandBar',
      run: ({ workspace }) => workspace.openSheet({ kind: 'commandBar' }),
    },
    shortcuts: {
      title: 'Keyboard shortcuts',
      icon: 'keypad-outline',
      shortcut: { key: '/', hasCommand: true },
      run: ({ workspace }) => workspace.openSheet({ kind: 'shortcuts' }),
    },
    cancel: {
      title: 'Cancel, deselect or close',
      icon: 'close-outline',
      shortcut: { key: 'Escape' },
      isKeyOnly: true,
      run: () =>
        cancelInnermost(editor, workspaceStore, () => canvasHandle.current?.cancelConnecting()),
    },
    selectNext: {
      title: 'Next element',
      icon: 'chevron-forward',
      shortcut: { key: 'Tab' },
      isKeyOnly: true,
      isAvailable: hasNodes,
      run: (state) => selectNeighborNode(state, 1),
    },
    selectPrevious: {
      title: 'Previous element',
      icon: 'chevron-back',
      shortcut: { key: 'Tab', hasShift: true },
      isKeyOnly: true,
      isAvailable: hasNodes,
      run: (state) => selectNeighborNode(state, -1),
    },
    nextListedView: {
      title: 'Next view in Browse',
      icon: 'chevron-down',
      shortcut: { key: 'ArrowDown', hasCommand: true },
      isAvailable: hasOtherViews,
      run: (state) => openNeighborView(state, 1),
    },
    previousListedView: {
      title: 'Previous view in Browse',
      icon: 'chevron-up',
      shortcut: { key: 'ArrowUp', hasCommand: true },
      isAvailable: hasOtherViews,
      run: (state) => openNeighborView(state, -1),
    },
  } satisfies Record<string, Action>;
}
