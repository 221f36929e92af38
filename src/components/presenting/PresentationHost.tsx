import { useStore } from 'zustand';

import type { KeyEvent } from '../../services/hardwareInput';
import { useWorkspace } from '../editor/workspace/workspaceContext';
import { Overlay } from '../ui/Overlay';
import { SlideShow } from './SlideShow';

/** A presenter's remote control sends the page keys. */
const NEXT_CODES = ['ArrowRight', 'ArrowDown', 'PageDown', 'Space'];
const PREVIOUS_CODES = ['ArrowLeft', 'ArrowUp', 'PageUp'];

/** Covers the editor while presenting, which leaves its view, camera and panels as they are. */
export function PresentationHost() {
  const { slides, showNext, showPrevious, exitPresentation } = useStore(
    useWorkspace().getInitialState().presentation,
  );
  if (!slides) return null;

  function handleKey({ code }: KeyEvent): boolean {
    if (NEXT_CODES.includes(code)) showNext();
    else if (PREVIOUS_CODES.includes(code)) showPrevious();
    else return false;
    return true;
  }

  return (
    <Overlay onDismiss={exitPresentation} onKey={handleKey}>
      <SlideShow {...{ slides, showNext, showPrevious, exitPresentation }} />
    </Overlay>
  );
}
