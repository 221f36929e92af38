import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { getRecordSummary } from '../../model/wording/recordSummary';
import { SPACING } from '../../theme/tokens';
import { RecordTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InspectorRow } from './InspectorRows';

interface RecordRowProps {
  recordId: string;
  /** Replaces the record's type under its name. */
  detail?: string;
  /** The record to reveal, when it is not `recordId`. */
  revealId?: string;
}

/** Names a record and leads to it. */
export function RecordRow({ recordId, detail, revealId = recordId }: RecordRowProps) {
  const model = useEditorState((state) => state.model);
  const revealRecord = useEditorState((state) => state.revealRecord);
  const { title, typeLabel } = getRecordSummary(model, recordId);
  return (
    <InspectorRow label={`${title}, ${detail ?? typeLabel}`} onPress={() => revealRecord(revealId)}>
      <RecordTile model={model} recordId={recordId} size={ROW_TILE_SIZE} />
      <View style={styles.texts}>
        <AppText variant="emphasis" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {detail ?? typeLabel}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="mutedText" />
    </InspectorRow>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, paddingLeft: SPACING.xs } });
