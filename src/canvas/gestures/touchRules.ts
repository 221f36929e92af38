import isDeepEqual from 'fast-deep-equal';

import { getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { DEFAULT_MIN_ZOOM } from '../camera/viewportMath';
import type { Scene } from '../scene/scene';
import { buildDragTargets, NO_DRAG_TARGETS } from './dragTargets';
import type { Handle } from './handles';
import type { TouchRules } from './touchTypes';

export const INITIAL_TOUCH_RULES: TouchRules = {
  dragTargets: NO_DRAG_TARGETS,
  minZoom: DEFAULT_MIN_ZOOM,
  inkPointers: 'none',
  selectionTargets: NO_DRAG_TARGETS,
};

interface TouchRulesInput {
  scene: Scene;
  handles: readonly Handle[];
  isPanOnly: boolean;
  minZoom: number;
  inkPointers: TouchRules['inkPointers'];
  selectedIds: readonly string[];
}

/** The returned function can be called every frame: it sends rules only when its input has changed. */
export function createTouchRulesPublisher(sendRules: (rules: TouchRules) => void) {
  let sentModel: Model | undefined;
  let sentOptions: unknown;

  return ({
    scene,
    handles,
    isPanOnly,
    minZoom,
    inkPointers,
    selectedIds,
  }: TouchRulesInput): void => {
    const handlePoints = handles.map(({ point }) => point);
    const options = {
      viewId: scene.viewId,
      handlePoints,
      isPanOnly,
      minZoom,
      inkPointers,
      selectedIds,
    };
    if (scene.model === sentModel && isDeepEqual(options, sentOptions)) return;
    sentModel = scene.model;
    sentOptions = options;
    const dragTargets = isPanOnly
      ? NO_DRAG_TARGETS
      : buildDragTargets(getViewNodes(scene.model, scene.viewId), handlePoints);
    const selectedNodes = selectedIds.flatMap((id) => scene.model.nodes.get(id) ?? []);
    const selectionTargets = buildDragTargets(selectedNodes, handlePoints);
    sendRules({ dragTargets, minZoom, inkPointers, selectionTargets });
  };
}
