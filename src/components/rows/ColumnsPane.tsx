import { FlatList, StyleSheet, View } from 'react-native';

import { hasRelationshipColumns, hasRole } from '../../exchange/spreadsheets/columns';
import { listDataRows } from '../../exchange/spreadsheets/plan/rowOptions';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import type { MenuItem } from '../../stores/app/feedbackStore';
import type { RowPreview } from '../../stores/rows/rowImportStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SelectField } from '../ui/SelectField';
import {
  formatSample,
  getDefaultTypeLabel,
  getHeaderLabel,
  listElementTypeItems,
  listHeaderItems,
  listRelationshipTypeItems,
  listRoleItems,
  listSheetItems,
  ROLE_LABELS,
  type ChangeOptions,
} from './optionMenus';

const SAMPLE_ROW_COUNT = 10;
const BLANK_CELL_LABELS = { keep: 'Change nothing', erase: 'Erase the value' };

interface ChoiceRowProps {
  title: string;
  detail?: string;
  /** For screen readers, where `title` alone is unclear. */
  label?: string;
  valueLabel: string;
  isDimmed?: boolean;
  getItems(): MenuItem[];
}

function ChoiceRow({ title, detail, label = title, isDimmed, ...fieldProps }: ChoiceRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          variant="emphasis"
          color={isDimmed ? 'mutedText' : 'primaryText'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      <SelectField label={label} {...fieldProps} style={styles.field} />
    </View>
  );
}

function Heading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="mutedText" style={styles.heading}>
      {title}
    </AppText>
  );
}

interface ColumnsPaneProps {
  preview: RowPreview;
  onChange: ChangeOptions;
}

export function ColumnsPane({ preview: { sheets, options }, onChange }: ColumnsPaneProps) {
  const { columns, shouldEraseBlanks } = options;
  const sampleRows = listDataRows(options).slice(0, SAMPLE_ROW_COUNT);
  const listBlankCellItems = () =>
    [false, true].map((shouldErase) => ({
      label: BLANK_CELL_LABELS[shouldErase ? 'erase' : 'keep'],
      isChecked: shouldErase === shouldEraseBlanks,
      onPress: () => onChange({ shouldEraseBlanks: shouldErase }),
    }));

  const rowChoices = (
    <>
      <Heading title="Rows" />
      {sheets.length > 1 && (
        <ChoiceRow
          title="Sheet"
          valueLabel={options.sheet.name}
          getItems={() => listSheetItems(sheets, options, onChange)}
        />
      )}
      <ChoiceRow
        title="Header"
        valueLabel={getHeaderLabel(options.header)}
        getItems={() => listHeaderItems(options, onChange)}
      />
      {(hasRole(columns, 'name') || !hasRelationshipColumns(columns)) && (
        <ChoiceRow
          title="Element type"
          detail="Where a row has none"
          valueLabel={getDefaultTypeLabel(options.elementType)}
          getItems={() => listElementTypeItems(options, onChange)}
        />
      )}
      {hasRelationshipColumns(columns) && (
        <ChoiceRow
          title="Relationship type"
          detail="Where a row has none"
          valueLabel={RELATIONSHIP_DEFINITIONS[options.relationshipType].label}
          getItems={() => listRelationshipTypeItems(options, onChange)}
        />
      )}
      <ChoiceRow
        title="Blank cells"
        valueLabel={BLANK_CELL_LABELS[shouldEraseBlanks ? 'erase' : 'keep']}
        getItems={listBlankCellItems}
      />
      <Heading title="Columns" />
    </>
  );

  return (
    <FlatList
      data={columns}
      extraData={options}
      ListHeaderComponent={rowChoices}
      contentContainerStyle={styles.content}
      renderItem={({ item: { title, role }, index }) => (
        <ChoiceRow
          title={title}
          detail={formatSample(sampleRows.map(({ cells }) => cells[index]))}
          label={`Column ${title}`}
          valueLabel={ROLE_LABELS[role]}
          isDimmed={role === 'ignored'}
          getItems={() => listRoleItems(options, index, onChange)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  field: { width: '55%', maxWidth: 220 },
});
