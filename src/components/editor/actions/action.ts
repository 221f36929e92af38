import type { Bounds } from '../../../geometry/bounds';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { canEdit, type EditorState } from '../../../stores/editor/editorStore';
import type { WorkspaceState } from '../../../stores/editor/workspaceStore';
import type { Shortcut } from '../../../stores/keyboard/shortcut';
import type { IconName } from '../../ui/Icon';

export interface ActionState extends EditorState {
  workspace: WorkspaceState;
}

type Predicate = (state: ActionState) => boolean;

interface ActionDescription {
  title: string | ((state: ActionState) => string);
  icon: IconName;
  shortcut?: Shortcut;
  /** The command bar does not list it. */
  isKeyOnly?: boolean;
  /** An edit is unavailable while the canvas is being read, or is read-only. */
  isEdit?: boolean;
  isDestructive?: boolean;
  /** An unavailable action is not listed. */
  isAvailable?: Predicate;
  /** A disabled action is listed, dimmed. */
  isEnabled?: Predicate;
  /** A switch that is on, or a panel that is open. */
  isActive?: Predicate;
  /** Whether the tier withholds the action. It only adds a lock icon. */
  isLocked?: Predicate;
  /** The second line of a menu item. */
  getDetail?(state: ActionState): string | undefined;
}

/** `anchor` is the pressed control in window coordinates, for a menu or a popover. */
type ActionHandler<Result> = (state: ActionState, anchor: Bounds | undefined) => Result;

/** An action either runs or opens a menu. */
export type Action = ActionDescription &
  ({ run: ActionHandler<unknown> } | { getMenuItems: ActionHandler<MenuItem[]> });

export interface ActionStatus {
  title: string;
  icon: IconName;
  isAvailable: boolean;
  isEnabled: boolean;
  isActive: boolean | undefined;
  isLocked: boolean;
  isDestructive: boolean;
}

export function getActionStatus(action: Action, state: ActionState): ActionStatus {
  const isAvailable = (!action.isEdit || canEdit(state)) && (action.isAvailable?.(state) ?? true);
  return {
    title: typeof action.title === 'string' ? action.title : action.title(state),
    icon: action.icon,
    isAvailable,
    isEnabled: isAvailable && (action.isEnabled?.(state) ?? true),
    isActive: action.isActive?.(state),
    isLocked: action.isLocked?.(state) ?? false,
    isDestructive: action.isDestructive ?? false,
  };
}

/** The available actions as menu items, with a divider between the sections that have any. */
export function buildMenuItems<ListedAction extends Action>(
  sections: readonly (readonly ListedAction[])[],
  state: ActionState,
  runAction: (action: ListedAction) => void,
): MenuItem[] {
  function toMenuItems(action: ListedAction): MenuItem[] {
    const status = getActionStatus(action, state);
    if (!status.isAvailable) return [];
    return [
      {
        label: status.title,
        detail: action.getDetail?.(state),
        icon: status.icon,
        isChecked: status.isActive,
        isDisabled: !status.isEnabled,
        isLocked: status.isLocked,
        isDestructive: status.isDestructive,
        hasSubmenu: 'getMenuItems' in action,
        onPress: () => runAction(action),
      },
    ];
  }

  return sections
    .map((section) => section.flatMap(toMenuItems))
    .filter((items) => items.length > 0)
    .flatMap((items, sectionIndex) =>
      items.map((item, index) => ({ ...item, hasDividerAbove: sectionIndex > 0 && index === 0 })),
    );
}
