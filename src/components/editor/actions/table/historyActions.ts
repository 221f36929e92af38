import type { Action } from '../action';

export const HISTORY_ACTIONS = {
  undo: {
    title: 'Undo',
    icon: 'arrow-undo-outline',
    shortcut: { key: 'z', hasCommand: true },
    isEdit: true,
    isEnabled: ({ history }) => history.undoSteps.length > 0,
    run: ({ undo }) => undo(),
  },
  redo: {
    title: 'Redo',
    icon: 'arrow-redo-outline',
    shortcut: { key: 'z', hasCommand: true, hasShift: true },
    isEdit: true,
    isEnabled: ({ history }) => history.redoSteps.length > 0,
    run: ({ redo }) => redo(),
  },
} satisfies Record<string, Action>;
