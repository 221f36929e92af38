import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrangeTable, type ResolvedColumn, type Table } from '../../../analysis/tables/buildTable';
import { formatCellText } from '../../../analysis/tables/cellFormat';
import { listColumnValues, type ColumnValue } from '../../../analysis/tables/columnValues';
import { findFilter, isSameColumn, setFilter } from '../../../analysis/tables/queryEditing';
import { getNameKey } from '../../../model/identity';
import { createTextMatcher } from '../../../model/queries/textSearch';
import type { ColumnFilter, SavedElementTable, TableColumn } from '../../../model/savedTable';
import { formatCount } from '../../../model/wording/wording';
import { SPACING } from '../../../theme/tokens';
import { CheckMark } from '../../ui/Checkbox';
import { toggleIds } from '../../browse/tree/toggleIds';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { PanelFlatList } from '../../ui/PanelScrolling';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useTableActions } from '../useTableActions';

const SHEET_HEIGHTS = ['80%'];
const LIMIT_ERRORS = { number: 'Enter a number.', date: 'Enter a date, such as 2027-03-31.' };

interface FilterSheetProps {
  definition: SavedElementTable;
  /** The table before any filter. */
  fullTable: Table;
  column: TableColumn;
  onClose(): void;
}

function FilterForm(props: FilterSheetProps & { resolvedColumn: ResolvedColumn }) {
  const { definition, fullTable, column, resolvedColumn, onClose } = props;
  const { parser } = resolvedColumn;
  const { applyTable } = useTableActions();
  const savedFilter = findFilter(definition, column);
  const [checkedKeys, setCheckedKeys] = useState(savedFilter?.values?.map(getNameKey) ?? []);
  const [limits, setLimits] = useState({
    min: savedFilter?.min ?? '',
    max: savedFilter?.max ?? '',
  });
  const [query, setQuery] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = useMemo(() => listColumnValues(fullTable, column), [fullTable, column]);
  const matchesQuery = createTextMatcher(query);
  const checkedTexts = values
    .filter(({ key }) => checkedKeys.includes(key))
    .map(({ text }) => text);
  const filter: ColumnFilter = {
    column,
    values: checkedTexts.length > 0 ? checkedTexts : undefined,
    min: limits.min.trim() || undefined,
    max: limits.max.trim() || undefined,
  };
  const rowCount = arrangeTable(fullTable, { filters: setFilter(definition, filter).filters }).rows
    .length;
  const isInvalid = (limit?: string) => limit !== undefined && parser.parse(limit) === undefined;

  function applyFilter(appliedFilter: ColumnFilter): void {
    setIsSubmitted(true);
    if (isInvalid(appliedFilter.min) || isInvalid(appliedFilter.max)) return;
    onClose();
    applyTable(setFilter(definition, appliedFilter));
  }

  function renderLimit(limit: 'min' | 'max', label: string, error: string) {
    return (
      <View style={styles.fill}>
        <TextField
          label={label}
          value={limits[limit]}
          error={isSubmitted && isInvalid(filter[limit]) ? error : undefined}
          keyboardType="numbers-and-punctuation"
          onChangeText={(text) => setLimits({ ...limits, [limit]: text })}
        />
      </View>
    );
  }

  function renderValue({ key, text, rowCount: valueCount }: ColumnValue) {
    const isChecked = checkedKeys.includes(key);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={formatCellText(resolvedColumn, text) || 'Empty'}
        leading={<CheckMark state={isChecked} />}
        trailing={<AppText color="mutedText">{valueCount}</AppText>}
        style={styles.value}
        onPress={() => setCheckedKeys(toggleIds(checkedKeys, [key]))}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        {parser.kind === 'text' ? (
          <SearchField
            placeholder="Search values"
            value={query}
            onChangeText={setQuery}
            style={styles.fill}
          />
        ) : (
          <>
            {renderLimit('min', 'From', LIMIT_ERRORS[parser.kind])}
            {renderLimit('max', 'To', LIMIT_ERRORS[parser.kind])}
          </>
        )}
      </View>
      <PanelFlatList
        data={values.filter(({ text }) => matchesQuery(text))}
        keyExtractor={({ key }) => `value ${key}`}
        renderItem={({ item }) => renderValue(item)}
      />
      <View style={styles.controls}>
        {savedFilter && <Button label="Remove filter" onPress={() => applyFilter({ column })} />}
        <Button
          label={`Show ${formatCount(rowCount, 'row')}`}
          variant="primary"
          style={styles.fill}
          onPress={() => applyFilter(filter)}
        />
      </View>
    </>
  );
}

/** Filters a column by its values, and one of numbers or dates also by a range. */
export function FilterSheet(props: FilterSheetProps) {
  const resolvedColumn = props.fullTable.columns.find(({ definition }) =>
    isSameColumn(definition, props.column),
  );
  if (!resolvedColumn) return null;
  return (
    <Sheet
      title={`Filter by ${resolvedColumn.title}`}
      heights={SHEET_HEIGHTS}
      onClose={props.onClose}
    >
      <FilterForm {...props} resolvedColumn={resolvedColumn} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: { minHeight: 48, paddingHorizontal: SPACING.lg },
});
