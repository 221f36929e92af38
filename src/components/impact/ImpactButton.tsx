import { useActions, useActionStatus } from '../editor/actions/useActions';
import { Button } from '../ui/Button';

/** The Impact action for a panel that shows the selected element. */
export function ImpactButton() {
  const { runAction } = useActions();
  const { isAvailable, icon } = useActionStatus('impact');
  if (!isAvailable) return null;
  return (
    <Button variant="tinted" icon={icon} label="Show impact" onPress={() => runAction('impact')} />
  );
}
