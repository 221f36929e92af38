import { View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { useTextScale } from '../../hooks/useTextScale';
import { useTier } from '../../hooks/useTier';
import { estimateTextWidth } from '../../layout/labels/textMetrics';
import { isShapeType, type NodeType } from '../../model/editing/creation';
import { isElementTypeLocked } from '../../model/limits';
import { createStyleHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { getShortTypeLabel, getTypeLabel } from './paletteGroups';

const TILE_WIDTH = 80;
/** Narrower than the tile, so that the labels of neighboring tiles never touch. */
const LABEL_WIDTH = 75;
/** The largest scale at which two lines of a label fit the phone's tray. */
const MAX_LABEL_SCALE = 1.3;

/** Tiles widen with large text, so that no word of a label is split. */
export function useTileScale(): number {
  return useTextScale(MAX_LABEL_SCALE);
}

/** A label with a word wider than LABEL_WIDTH, such as "Communication", is set smaller. */
function getLabelFontSize(label: string): number {
  const wordWidth = Math.max(...label.split(' ').map((word) => estimateTextWidth(word, 1)));
  return Math.min(TEXT_STYLES.tag.fontSize, LABEL_WIDTH / wordWidth);
}

export interface TypeTileProps extends TouchableProps {
  type: NodeType;
  /** For a tile that is not under its layer's heading. */
  hasFullLabel?: boolean;
}

export function TypeGlyph({ type }: { type: NodeType }) {
  const styles = useStyles();
  if (!isShapeType(type)) return <ElementTile type={type} />;
  return (
    <View style={styles.shape}>
      <Icon
        name={type === 'note' ? 'document-outline' : 'browsers-outline'}
        size={24}
        color="mutedText"
      />
    </View>
  );
}

export function TypeTile({ type, hasFullLabel, ...props }: TypeTileProps) {
  const styles = useStyles();
  const tier = useTier();
  const scale = useTileScale();
  const isLocked = !isShapeType(type) && isElementTypeLocked(type, tier);
  const label = getTypeLabel(type);
  const caption = hasFullLabel ? label : getShortTypeLabel(type);
  return (
    <Touchable
      aria-label={isLocked ? `${label}, Pro` : label}
      style={[styles.tile, { width: TILE_WIDTH * scale }]}
      {...props}
    >
      <View style={[styles.glyph, isLocked && styles.locked]}>
        <TypeGlyph type={type} />
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="mutedText" />
        </View>
      )}
      <AppText
        variant="tag"
        color={isLocked ? 'mutedText' : 'primaryText'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.label, { width: LABEL_WIDTH * scale, fontSize: getLabelFontSize(caption) }]}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 2,
    paddingBottom: SPACING.sm + 2,
  },
  glyph: { pointerEvents: 'none' },
  locked: { opacity: 0.5 },
  lock: { position: 'absolute', top: 0, left: '50%', marginLeft: MIN_TOUCH_SIZE / 2 - SPACING.xs },
  label: {
    textAlign: 'center',
    letterSpacing: -0.1,
    pointerEvents: 'none',
  },
  shape: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.layers.other.fill,
  },
}));
