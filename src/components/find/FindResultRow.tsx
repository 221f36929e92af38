import { View } from 'react-native';

import type { Model } from '../../model/records';
import { describeLocation, getRecordSummary } from '../../model/wording/recordSummary';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { RecordTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { ShowOnViewButton } from '../records/ShowOnViewButton';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { getExcerpt, type FindResult } from '../../model/queries/findRecords';

interface FindResultRowProps extends FindResult {
  model: Model;
  query: string;
  isSelected: boolean;
  onPress(): void;
}

export function FindResultRow(props: FindResultRowProps) {
  const { model, query, recordId, matchedDetails, isSelected, onPress } = props;
  const styles = useStyles();
  const { title, typeLabel } = getRecordSummary(model, recordId);
  const details = [typeLabel, describeLocation(model, recordId)].filter(Boolean);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={[title, ...details].join(', ')}
        aria-selected={isSelected}
        style={styles.opener}
        onPress={onPress}
      >
        <View style={styles.tile}>
          <RecordTile model={model} recordId={recordId} size={ROW_TILE_SIZE} />
        </View>
        <View style={styles.texts}>
          <AppText variant="emphasis" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
          {matchedDetails !== undefined && (
            <AppText variant="caption" numberOfLines={2} style={styles.excerpt}>
              {getExcerpt(matchedDetails, query)}
            </AppText>
          )}
        </View>
      </Touchable>
      <ShowOnViewButton recordId={recordId} name={title} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  opener: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: colors.accentBackground },
  tile: { paddingTop: 2 },
  texts: { flex: 1 },
  excerpt: { marginTop: SPACING.xs },
}));
