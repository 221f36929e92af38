import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { IconButton, type IconButtonProps } from './IconButton';

interface MenuButtonProps extends Omit<IconButtonProps, 'icon'> {
  icon?: IconButtonProps['icon'];
  getItems(): readonly MenuItem[];
}

export function MenuButton({ icon = 'ellipsis-horizontal', getItems, ...props }: MenuButtonProps) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  return (
    <IconButton
      ref={anchorRef}
      icon={icon}
      onPress={async () => showMenu({ anchor: await measureAnchor(), items: getItems() })}
      {...props}
    />
  );
}
