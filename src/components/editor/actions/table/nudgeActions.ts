import { useMemo } from 'react';

import { useEditor } from '../../../../context/editorContext';
import type { Point } from '../../../../geometry/bounds';
import { createNudger } from '../../../../stores/editor/nudging';
import type { IconName } from '../../../ui/Icon';
import type { Action } from '../action';
import { hasSelectedNodes } from './selectionQueries';

const DIRECTIONS = {
  left: { key: 'ArrowLeft', icon: 'arrow-back', x: -1, y: 0 },
  right: { key: 'ArrowRight', icon: 'arrow-forward', x: 1, y: 0 },
  up: { key: 'ArrowUp', icon: 'arrow-up', x: 0, y: -1 },
  down: { key: 'ArrowDown', icon: 'arrow-down', x: 0, y: 1 },
} satisfies Record<string, Point & { key: string; icon: IconName }>;

const FAR_STEP_COUNT = 5;

export function useNudgeActions() {
  const editor = useEditor();
  const nudgeSelection = useMemo(() => createNudger(editor), [editor]);

  function createAction(name: keyof typeof DIRECTIONS, isFar = false): Action {
    const { key, icon, x, y } = DIRECTIONS[name];
    const stepCount = isFar ? FAR_STEP_COUNT : 1;
    return {
      title: `${isFar ? 'Move' : 'Nudge'} ${name}`,
      icon,
      shortcut: { key, hasShift: isFar },
      isEdit: true,
      isAvailable: hasSelectedNodes,
      isKeyOnly: true,
      run: () => nudgeSelection({ x: x * stepCount, y: y * stepCount }),
    };
  }

  return {
    nudgeLeft: createAction('left'),
    nudgeRight: createAction('right'),
    nudgeUp: createAction('up'),
    nudgeDown: createAction('down'),
    nudgeFarLeft: createAction('left', true),
    nudgeFarRight: createAction('right', true),
    nudgeFarUp: createAction('up', true),
    nudgeFarDown: createAction('down', true),
  };
}
