import { useStores } from '../../../../context/appContext';
import type { Action } from '../action';
import { useClipboard } from '../useClipboard';
import { useDeletion } from '../useDeletion';
import { getSelectedNodeIds, hasSelectedNodes, isDiagramShown } from './selectionQueries';

export function useClipboardActions() {
  const { clipboard } = useStores();
  const { copySelection, duplicateSelection, pasteClipboard } = useClipboard();
  const { removeFromView } = useDeletion();
  return {
    cut: {
      title: 'Cut',
      icon: 'cut-outline',
      shortcut: { key: 'x', hasCommand: true },
      isEdit: true,
      isAvailable: hasSelectedNodes,
      // The elements stay in the model, so a paste shows the same ones again.
      run(state) {
        copySelection();
        removeFromView(getSelectedNodeIds(state));
      },
    },
    copy: {
      title: 'Copy',
      icon: 'clipboard-outline',
      shortcut: { key: 'c', hasCommand: true },
      isAvailable: hasSelectedNodes,
      run: () => copySelection(),
    },
    paste: {
      title: 'Paste',
      icon: 'clipboard-outline',
      shortcut: { key: 'v', hasCommand: true },
      isEdit: true,
      isAvailable: (state) => isDiagramShown(state) && clipboard.getState().content !== undefined,
      run: () => pasteClipboard(),
    },
    duplicate: {
      title: 'Duplicate',
      icon: 'copy-outline',
      shortcut: { key: 'd', hasCommand: true },
      isEdit: true,
      isAvailable: hasSelectedNodes,
      run: () => duplicateSelection(),
    },
  } satisfies Record<string, Action>;
}
