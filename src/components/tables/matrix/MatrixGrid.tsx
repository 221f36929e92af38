import { useMemo } from 'react';

import type { CellEnds, Matrix } from '../../../analysis/matrices/buildMatrix';
import { getElementDisplayName } from '../../../model/queries/queries';
import {
  RELATIONSHIP_DEFINITIONS,
  type RelationshipType,
} from '../../../notation/relationshipTypes';
import { Grid } from '../grid/Grid';
import { useTextScale } from '../../../hooks/useTextScale';
import {
  MatrixColumnHeader,
  RelationshipCell,
  RowHeader,
  TotalCell,
  TotalLabel,
} from './MatrixCells';
import { layOutMatrix } from './matrixLayout';

interface MatrixGridProps {
  matrix: Matrix;
  relationshipType: RelationshipType;
  width: number;
  onPressElement(elementId: string): void;
  /** Absent when the relationship cannot be added. */
  onPressEmpty?(ends: CellEnds): void;
  onPressDirect(ends: CellEnds): void;
  onPressIndirect(ends: CellEnds): void;
}

/** The last row holds the columns' totals. */
export function MatrixGrid({ matrix, relationshipType, width, ...handlers }: MatrixGridProps) {
  const { rows, columns } = matrix;
  const scale = useTextScale();
  const sizes = useMemo(() => layOutMatrix(matrix, width, scale), [matrix, width, scale]);
  const { isCompact } = sizes;
  const handlersByCell = {
    direct: handlers.onPressDirect,
    indirect: handlers.onPressIndirect,
    empty: handlers.onPressEmpty,
  };

  function getHeaderProps({ element, total }: Matrix['columns'][number]) {
    return { element, total, isCompact, onPress: () => handlers.onPressElement(element.id) };
  }

  function renderCell(rowIndex: number, columnIndex: number) {
    const row = rows[rowIndex];
    const column = columns[columnIndex];
    if (!row || !column) return <TotalCell total={column?.total ?? 0} />;
    const cell = row.cells[columnIndex];
    const onPress = handlersByCell[cell ?? 'empty'];
    const ends = { sourceId: row.element.id, targetId: column.element.id };
    const { phrase } = RELATIONSHIP_DEFINITIONS[relationshipType];
    return (
      <RelationshipCell
        cell={cell}
        type={relationshipType}
        sentence={`${getElementDisplayName(row.element)} ${phrase} ${getElementDisplayName(column.element)}`}
        isUnrelated={row.total === 0 || column.total === 0}
        onPress={onPress && (() => onPress(ends))}
      />
    );
  }

  const grandTotal = rows.reduce((sum, row) => sum + row.total, 0);
  return (
    <Grid
      rowKeys={[...rows.map(({ element }) => element.id), 'totals']}
      rowHeight={sizes.rowHeight}
      headerHeight={sizes.headerHeight}
      columnWidths={sizes.columnWidths}
      leadingColumn={{
        width: sizes.rowHeaderWidth,
        header: null,
        renderCell: (index) =>
          rows[index] ? <RowHeader {...getHeaderProps(rows[index])} /> : <TotalLabel />,
      }}
      trailingColumn={{
        width: sizes.totalWidth,
        header: <TotalLabel isColumnHeader />,
        renderCell: (index) => <TotalCell total={rows[index]?.total ?? grandTotal} />,
      }}
      renderHeader={(index) =>
        columns[index] && <MatrixColumnHeader {...getHeaderProps(columns[index])} />
      }
      renderCell={renderCell}
    />
  );
}
