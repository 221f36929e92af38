import { useStore } from 'zustand';

import { useWorkspace } from '../editor/workspace/workspaceContext';
import { Overlay } from '../ui/Overlay';
import { SlideShow } from './SlideShow';

/** Covers the editor while presenting, which leaves its view, camera and panels as they are. */
export function PresentationHost() {
  const { slides, showNext, showPrevious, exit } = useStore(
    useWorkspace().getInitialState().presentation,
  );
  if (!slides) return null;
  return (
    <Overlay onDismiss={exit}>
      <SlideShow {...{ slides, showNext, showPrevious, exit }} />
    </Overlay>
  );
}
