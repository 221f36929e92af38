import { canEdit } from '../../../../stores/editor/editorStore';
import { stepAlongTrail } from '../../../../stores/editor/viewTrail';
import type { Action } from '../action';

export const READING_ACTIONS = {
  read: {
    title: 'Read',
    icon: 'book-outline',
    shortcut: { key: 'r', hasCommand: true },
    isAvailable: canEdit,
    run({ setIsReading, setSelection }) {
      setIsReading(true);
      setSelection([]);
    },
  },
  edit: {
    title: 'Edit',
    icon: 'create-outline',
    shortcut: { key: 'e', hasCommand: true },
    isAvailable: ({ isReading, isReadOnly }) => isReading && !isReadOnly,
    run: ({ setIsReading }) => setIsReading(false),
  },
  present: {
    title: 'Present',
    icon: 'play-outline',
    run: ({ model, activeViewId, workspace }) =>
      model.views.size === 1
        ? workspace.startPresentation([activeViewId])
        : workspace.openSheet({ kind: 'presentation' }),
  },
  baselineAndTarget: {
    title: 'Baseline and target',
    icon: 'git-compare-outline',
    run({ workspace }) {
      workspace.closeTable();
      workspace.openPanel('gap');
    },
  },
  previousView: {
    title: 'Previous view',
    icon: 'arrow-back',
    shortcut: { key: '[', hasCommand: true },
    isEnabled: (state) => !!stepAlongTrail(state.workspace.viewTrail, 'back', state),
    run: ({ workspace }) => workspace.followTrail('back'),
  },
  nextView: {
    title: 'Next view',
    icon: 'arrow-forward',
    shortcut: { key: ']', hasCommand: true },
    isEnabled: (state) => !!stepAlongTrail(state.workspace.viewTrail, 'forward', state),
    run: ({ workspace }) => workspace.followTrail('forward'),
  },
} satisfies Record<string, Action>;
