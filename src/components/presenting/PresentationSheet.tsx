import { useEditor } from '../../context/editorContext';
import { formatCount } from '../../model/wording/wording';
import { ViewChooser } from '../browse/chooser/ViewChooser';
import { useWorkspace } from '../editor/workspace/workspaceContext';

/** Chooses the views to present. Each change is saved, so closing it loses no order. */
export function PresentationSheet({ onClose }: { onClose(): void }) {
  const { startPresentation } = useWorkspace().getInitialState();
  const { presentedViewIds, activeViewId, setPresentedViewIds } = useEditor().getState();
  return (
    <ViewChooser
      title="Present"
      closeLabel="Close"
      initialViewIds={presentedViewIds ?? [activeViewId]}
      confirmIcon="play"
      getConfirmLabel={(viewCount) => `Present ${formatCount(viewCount, 'view')}`}
      onChange={setPresentedViewIds}
      onConfirm={startPresentation}
      onClose={onClose}
    />
  );
}
