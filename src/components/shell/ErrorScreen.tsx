import { useStores } from '../../context/appContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** The stores live above the error boundary, so a render error loses no canvas, saved or not. */
export function ErrorScreen({ onRetry }: { onRetry(): void }) {
  const { feedback } = useStores();

  function returnToCanvases(): void {
    // What floats above the screens could throw again.
    feedback.setState({ toast: undefined, menu: undefined, isUpgradeOpen: false });
    onRetry();
  }

  return (
    <EmptyState
      icon="construct-outline"
      title="Something went wrong"
      detail="Lintel couldn't show this screen. Your canvases are still here, with all their changes."
    >
      <Button label="Back to canvases" variant="primary" onPress={returnToCanvases} />
    </EmptyState>
  );
}
