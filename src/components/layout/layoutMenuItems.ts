import type { LayoutOptions } from '../../layout/layoutView';
import { getChildNodes, getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { EditorState } from '../../stores/editor/editorStore';
import type { MenuItem } from '../../stores/app/feedbackStore';

interface LayoutChoice extends Pick<MenuItem, 'label' | 'detail' | 'icon'> {
  algorithm: LayoutOptions['algorithm'];
  selectionLabel: string;
}

const CHOICES: readonly LayoutChoice[] = [
  {
    algorithm: 'layered',
    label: 'Layered',
    selectionLabel: 'Layered: selection only',
    detail: 'By layer, flows left to right',
    icon: 'git-network-outline',
  },
  {
    algorithm: 'grid',
    label: 'Grid',
    selectionLabel: 'Grid: selection only',
    detail: 'Rows by layer and type',
    icon: 'grid-outline',
  },
  {
    algorithm: 'connectors',
    label: 'Tidy connectors',
    selectionLabel: 'Tidy: selection only',
    detail: 'Reroute without moving elements',
    icon: 'analytics-outline',
  },
];

/** The three layouts for the active view, then for the selection when it holds a node. */
export function buildLayoutMenuItems(
  { model, activeViewId, selectedIds, isReadOnly }: EditorState,
  runLayout: (options: LayoutOptions) => void,
): MenuItem[] {
  const hasNodes = getViewNodes(model, activeViewId).length > 0;
  const hasConnections = getViewConnections(model, activeViewId).length > 0;
  const isDisabled = ({ algorithm }: LayoutChoice) =>
    isReadOnly || !(algorithm === 'connectors' ? hasConnections : hasNodes);

  const viewItems = CHOICES.map((choice) => ({
    label: choice.label,
    detail: choice.detail,
    icon: choice.icon,
    isDisabled: isDisabled(choice),
    onPress: () => runLayout({ algorithm: choice.algorithm }),
  }));

  const nodeIds = selectedIds.filter((id) => model.nodes.has(id));
  const canArrangeSelection =
    nodeIds.length > 1 || nodeIds.some((id) => getChildNodes(model, id).length > 0);
  if (!canArrangeSelection) return viewItems;
  const selectionItems = CHOICES.map((choice, index) => ({
    label: choice.selectionLabel,
    icon: choice.icon,
    isDisabled: isDisabled(choice),
    hasDividerAbove: index === 0,
    onPress: () => runLayout({ algorithm: choice.algorithm, nodeIds }),
  }));
  return [...viewItems, ...selectionItems];
}
