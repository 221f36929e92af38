import { useRef } from 'react';

import { useEditor } from '../../../../context/editorContext';
import { translatePoint, type Point } from '../../../../geometry/bounds';
import { getOutermostNodes } from '../../../../model/editing/arrangement';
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

interface NudgeRun {
  stepId: string | undefined;
  selectedIds: readonly string[];
  offset: Point;
}

export function useNudgeActions() {
  const editor = useEditor();
  const lastRunRef = useRef<NudgeRun>(undefined);

  /** Consecutive nudges of one selection are one undo step. A step is a grid cell while Snap is on. */
  function nudgeSelection(direction: Point, stepCount: number): void {
    const { model, selectedIds, history, amendStep } = editor.getState();
    const distance = stepCount * (model.canvas.snapToGrid ? model.canvas.gridSize : 1);
    const step = { x: direction.x * distance, y: direction.y * distance };
    const lastRun = lastRunRef.current;
    const isContinued =
      lastRun?.stepId !== undefined &&
      lastRun.stepId === history.undoSteps.at(-1)?.id &&
      lastRun.selectedIds === selectedIds;
    const offset = isContinued ? translatePoint(lastRun.offset, step) : step;
    const ids = getOutermostNodes(model, selectedIds).map(({ id }) => id);
    const { stepId } = amendStep(isContinued ? lastRun.stepId : undefined, [
      { type: 'moveNodes', ids, offset, isExact: true },
    ]);
    lastRunRef.current = { stepId, selectedIds, offset };
  }

  function createAction(name: keyof typeof DIRECTIONS, isFar = false): Action {
    const { key, icon, ...direction } = DIRECTIONS[name];
    return {
      title: `${isFar ? 'Move' : 'Nudge'} ${name}`,
      icon,
      shortcut: { key, hasShift: isFar },
      isEdit: true,
      isAvailable: hasSelectedNodes,
      isKeyOnly: true,
      run: () => nudgeSelection(direction, isFar ? FAR_STEP_COUNT : 1),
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
