import type { Command } from '../../../../model/commands/command';
import {
  buildAlignCommands,
  buildDistributeCommands,
  buildSameSizeCommands,
  type Alignment,
} from '../../../../model/editing/arrangement';
import type { Model, ViewNode } from '../../../../model/records';
import type { MenuItem } from '../../../../stores/app/feedbackStore';
import type { IconName } from '../../../ui/Icon';

const ALIGN_ITEMS: readonly [label: string, icon: IconName, alignment: Alignment][] = [
  ['Align left', 'arrow-back-outline', 'left'],
  ['Align centres', 'ellipsis-vertical-outline', 'center'],
  ['Align right', 'arrow-forward-outline', 'right'],
  ['Align top', 'arrow-up-outline', 'top'],
  ['Align middles', 'ellipsis-horizontal-outline', 'middle'],
  ['Align bottom', 'arrow-down-outline', 'bottom'],
];

export function getArrangeMenuItems(
  model: Model,
  nodes: readonly ViewNode[],
  execute: (commands: Command[]) => void,
): MenuItem[] {
  const isTooFewToDistribute = nodes.length < 3;
  return [
    ...ALIGN_ITEMS.map(([label, icon, alignment]) => ({
      label,
      icon,
      onPress: () => execute(buildAlignCommands(nodes, alignment)),
    })),
    {
      label: 'Distribute horizontally',
      icon: 'swap-horizontal-outline',
      isDisabled: isTooFewToDistribute,
      hasDividerAbove: true,
      onPress: () => execute(buildDistributeCommands(nodes, 'x')),
    },
    {
      label: 'Distribute vertically',
      icon: 'swap-vertical-outline',
      isDisabled: isTooFewToDistribute,
      onPress: () => execute(buildDistributeCommands(nodes, 'y')),
    },
    {
      label: 'Same size',
      icon: 'resize-outline',
      onPress: () => execute(buildSameSizeCommands(nodes)),
    },
  ];
}
