import { View } from 'react-native';

import { getImpactLink, getImpactPath } from '../../analysis/impact/impactLinks';
import { formatLinkReason, formatLinkSentence } from '../../analysis/impact/impactWording';
import type { Impact, ImpactEntry } from '../../analysis/impact/traceImpact';
import { getConceptDisplayName } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import { describeLocation } from '../../model/wording/recordSummary';
import { formatCount } from '../../model/wording/wording';
import { createStyleHook, useColors } from '../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme/tokens';
import { RecordTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { getImpactTone } from './impactMarks';

interface ImpactRowProps {
  model: Model;
  impact: Impact;
  entry: ImpactEntry;
  isOnView: boolean;
  /** A selected row shows its whole path. */
  isSelected: boolean;
  onPress(): void;
  onTrace(): void;
}

function DepthBadge({ impact, depth }: { impact: Impact; depth: number }) {
  const styles = useStyles();
  const backgroundColor = useColors()[getImpactTone(impact)];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="tag" color="surfaceBackground" style={styles.depth}>
        {depth}
      </AppText>
    </View>
  );
}

export function ImpactRow(props: ImpactRowProps) {
  const { model, impact, entry, isOnView, isSelected, onPress, onTrace } = props;
  const { elementId, depth } = entry;
  const styles = useStyles();
  const title = getConceptDisplayName(model, elementId);
  const reason = formatLinkReason(model, impact, getImpactLink(entry));
  const detail = isOnView ? reason : `${reason} · ${describeLocation(model, elementId)}`;
  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        aria-label={`${title}, ${formatCount(depth, 'step')}, ${detail}`}
        aria-expanded={isSelected}
        title={title}
        detail={detail}
        leading={<RecordTile model={model} recordId={elementId} size={ROW_TILE_SIZE} />}
        trailing={<DepthBadge impact={impact} depth={depth} />}
        style={styles.row}
        onPress={onPress}
      />
      {isSelected && (
        <View style={styles.path}>
          {getImpactPath(impact, elementId).map((step, index) => (
            <AppText key={step.toId} variant="caption">
              {`${index + 1}. ${formatLinkSentence(model, impact, step)}`}
            </AppText>
          ))}
          <Button variant="link" label="Start from here" style={styles.trace} onPress={onTrace} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: 52, paddingVertical: SPACING.xs + 2 },
  selected: { backgroundColor: colors.accentBackground },
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  depth: { fontFamily: FONT_FAMILIES.bold },
  path: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg + ROW_TILE_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
  },
  trace: { alignSelf: 'flex-start' },
}));
