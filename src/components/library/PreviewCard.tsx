import { StyleSheet, View } from 'react-native';

import type { CanvasHeader } from '../../storage/canvasRepository';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { MenuButton } from '../ui/MenuButton';
import { Touchable } from '../ui/Touchable';
import { CanvasPreview, PREVIEW_HEIGHT, type PreviewCache } from './CanvasPreview';

interface PreviewCardProps {
  header: CanvasHeader;
  detail: string;
  badgeLabel?: string | false;
  width: number;
  previewCache: PreviewCache;
  /** What a tap does, for a screen reader. */
  label: string;
  onPress(): void;
  getMenuItems(): MenuItem[];
}

/** A canvas's thumbnail, name and menu. */
export function PreviewCard({
  header,
  detail,
  badgeLabel,
  width,
  previewCache,
  label,
  onPress,
  getMenuItems,
}: PreviewCardProps) {
  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={label}
        accessibilityHint={detail}
        onPress={onPress}
        style={styles.opener}
      >
        <CanvasPreview header={header} width={width} cache={previewCache} />
        {badgeLabel && (
          <View style={styles.badge}>
            <Badge label={badgeLabel} isOutlined />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {header.name}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      <MenuButton
        label={`Actions for ${header.name}`}
        getItems={getMenuItems}
        style={styles.menuButton}
      />
    </Card>
  );
}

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
