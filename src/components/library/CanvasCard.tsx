import { memo } from 'react';

import { useTier } from '../../hooks/useTier';
import { formatCount } from '../../model/wording/wording';
import type { CanvasSummary } from '../../stores/library/canvasSession';
import type { MenuItem } from '../../stores/app/feedbackStore';
import type { PreviewCache } from './CanvasPreview';
import { PreviewCard } from './PreviewCard';
import type { CanvasCardActions } from './useCanvasCardActions';

interface CanvasCardProps {
  summary: CanvasSummary;
  updatedText: string;
  width: number;
  actions: CanvasCardActions;
  previewCache: PreviewCache;
}

export const CanvasCard = memo(function CanvasCard({
  summary,
  updatedText,
  width,
  actions,
  previewCache,
}: CanvasCardProps) {
  const isReadOnly = useTier() === 'free' && summary.saveStatus !== 'memoryOnly';
  const detail = `${formatCount(summary.elementCount, 'element')} · Updated ${updatedText}`;
  const badgeLabel = summary.saveStatus === 'failed' ? 'Not saved' : isReadOnly && 'Read-only';

  const getMenuItems = (): MenuItem[] => [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      isDisabled: isReadOnly,
      onPress: () => actions.renameCanvas(summary),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => actions.duplicateCanvas(summary) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => actions.deleteCanvas(summary),
    },
  ];

  return (
    <PreviewCard
      header={summary}
      detail={detail}
      badgeLabel={badgeLabel}
      width={width}
      previewCache={previewCache}
      label={`Open ${summary.name}`}
      onPress={() => actions.openCanvas(summary.id)}
      getMenuItems={getMenuItems}
    />
  );
});
