import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTier } from '../../hooks/useTier';
import { formatCount } from '../../model/wording/wording';
import type { CanvasSummary } from '../../stores/library/canvasSession';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { MenuButton } from '../ui/MenuButton';
import { Touchable } from '../ui/Touchable';
import { CanvasPreview, PREVIEW_HEIGHT, type PreviewCache } from './CanvasPreview';
import type { CanvasActions } from './useCanvasActions';

interface CanvasCardProps {
  summary: CanvasSummary;
  updatedText: string;
  width: number;
  actions: CanvasActions;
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
    <Card style={{ width }}>
      <Touchable
        aria-label={`Open ${summary.name}`}
        accessibilityHint={detail}
        onPress={() => actions.openCanvas(summary.id)}
        style={styles.opener}
      >
        <CanvasPreview summary={summary} width={width} cache={previewCache} />
        {badgeLabel && (
          <View style={styles.badge}>
            <Badge label={badgeLabel} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {summary.name}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      <MenuButton
        label={`Actions for ${summary.name}`}
        getItems={getMenuItems}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  opener: { flexGrow: 1 },
  texts: {
    gap: 2,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg - 2,
    paddingRight: MIN_TOUCH_SIZE - SPACING.xs,
  },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  menuButton: { position: 'absolute', right: 0, top: PREVIEW_HEIGHT + SPACING.sm + 2 },
});
