import { useFeedback } from '../../../../hooks/useFeedback';
import { isPanelShown } from '../../../../stores/editor/workspaceStore';
import type { Action } from '../action';

export function useAssistantActions() {
  const { openUpgrade } = useFeedback();
  return {
    voice: {
      title: 'Voice',
      icon: 'mic-outline',
      isEdit: true,
      isActive: ({ workspace }) => isPanelShown(workspace, 'voice'),
      run: ({ workspace }) => workspace.togglePanel('voice'),
    },
    chat: {
      title: 'AI',
      icon: 'sparkles-outline',
      isActive: ({ workspace }) => isPanelShown(workspace, 'chat'),
      isLocked: ({ tier }) => tier === 'free',
      run: ({ tier, workspace }) =>
        tier === 'free' ? openUpgrade() : workspace.togglePanel('chat'),
    },
  } satisfies Record<string, Action>;
}
