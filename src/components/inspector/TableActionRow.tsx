import { useAnchor } from '../../hooks/useAnchor';
import type { ActionId } from '../editor/actions/actionTable';
import { useActions, useActionStatus } from '../editor/actions/useActions';
import { ActionRow } from './InspectorRows';

/** An action of the editor's table. Renders nothing while it cannot run. */
export function TableActionRow({ id }: { id: ActionId }) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { runAction } = useActions();
  const { title, icon, isEnabled } = useActionStatus(id);
  if (!isEnabled) return null;
  return (
    <ActionRow
      ref={anchorRef}
      label={title}
      icon={icon}
      onPress={async () => runAction(id, await measureAnchor())}
    />
  );
}
