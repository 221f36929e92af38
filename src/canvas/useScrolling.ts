import { useStores } from '../context/appContext';
import type { ScrollStep } from '../services/hardwareInput';

/** The scroll distance, in points, that multiplies the zoom by e. */
const ZOOM_DISTANCE = 300;

/** Returns the pointer area's scroll handler. While Command or Control is held, scrolling zooms. */
export function useScrolling(scrollCamera: (step: ScrollStep) => void) {
  const { keyboard } = useStores();
  return (step: ScrollStep): void => {
    if (!keyboard.getState().hasCommand) return scrollCamera(step);
    const scale = step.scale * Math.exp(step.offset.y / ZOOM_DISTANCE);
    scrollCamera({ point: step.point, offset: { x: 0, y: 0 }, scale });
  };
}
