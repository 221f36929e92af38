import { useStores } from '../../../../context/appContext';
import type { Action } from '../action';
import { useClipboard } from '../useClipboard';
import { hasSelectedNodes } from './selectionQueries';

export function useClipboardActions() {
  const { clipboard } = useStores();
  const { copySelection, duplicateSelection, pasteClipboard } = useClipboard();
  return {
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
      isAvailable: () => clipboard.getState().content !== undefined,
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
