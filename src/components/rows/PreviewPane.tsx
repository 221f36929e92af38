import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { hasKeyColumn } from '../../exchange/spreadsheets/columns';
import type { RowStatus } from '../../exchange/spreadsheets/plan/rowOutcome';
import { describeSheetFault } from '../../exchange/spreadsheets/sheetFault';
import type { RowPreview } from '../../stores/rows/rowImportStore';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import type { ChangeOptions } from './optionMenus';
import { OutcomeRow } from './OutcomeRow';
import { OutcomeTabs, ROW_STATUSES } from './OutcomeTabs';
import { PreviewNotices } from './PreviewNotices';

interface PreviewPaneProps {
  preview: RowPreview;
  onChange: ChangeOptions;
}

export function PreviewPane({ preview, onChange }: PreviewPaneProps) {
  const { outcomes } = preview.plan;
  const [chosenStatus, setChosenStatus] = useState<RowStatus>();
  // A correction can empty the chosen list.
  const status = [...(chosenStatus ? [chosenStatus] : []), ...ROW_STATUSES].find(
    (candidate) => outcomes[candidate].length > 0,
  );

  if (!status) {
    const { cause, advice } = describeSheetFault({
      code: hasKeyColumn(preview.options.columns) ? 'noRows' : 'noKeyColumn',
    });
    return (
      <View style={styles.empty}>
        <EmptyState icon="grid-outline" title={cause} detail={advice} />
      </View>
    );
  }
  return (
    <FlatList
      style={styles.list}
      data={outcomes[status]}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <OutcomeRow outcome={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <OutcomeTabs outcomes={outcomes} status={status} onChange={setChosenStatus} />
          <PreviewNotices preview={preview} onChange={onChange} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  empty: { flex: 1, justifyContent: 'center' },
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
