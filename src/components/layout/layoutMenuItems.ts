import { readLayoutGraph } from '../../layout/layoutGraph';
import type { LayoutOptions } from '../../layout/layoutView';
import { listPartEdges } from '../../layout/partNesting';
import { getChildNodes } from '../../model/queries/queries';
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
    algorithm: 'nested',
    label: 'Nested',
    selectionLabel: 'Nested: selection only',
    detail: 'Parts inside their wholes',
    icon: 'albums-outline',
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

/** The layouts for the active view, then for a selection of several nodes or a container. */
export function buildLayoutMenuItems(
  { model, activeViewId, selectedIds, isReadOnly }: EditorState,
  runLayout: (options: LayoutOptions) => void,
): MenuItem[] {
  const graph = readLayoutGraph(model, activeViewId);
  const inputCounts = {
    layered: graph.nodesById.size,
    nested: listPartEdges(graph).length,
    grid: graph.nodesById.size,
    connectors: graph.connections.length,
  };
  const isDisabled = ({ algorithm }: LayoutChoice) => isReadOnly || inputCounts[algorithm] === 0;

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
