import { IconButton } from '../ui/IconButton';
import { useCanShowOnView, useShowOnView } from './useShowOnView';

interface ShowOnViewButtonProps {
  recordId: string;
  /** Names the record for screen readers. */
  name: string;
}

/** A row's "+". It appears only for an element or relationship that the active view lacks. */
export function ShowOnViewButton({ recordId, name }: ShowOnViewButtonProps) {
  const showOnView = useShowOnView();
  if (!useCanShowOnView(recordId)) return null;
  return (
    <IconButton
      icon="add-circle-outline"
      label={`Add ${name} to this view`}
      color="accent"
      onPress={() => void showOnView([recordId])}
    />
  );
}
