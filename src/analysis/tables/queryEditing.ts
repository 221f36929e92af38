import type { ColumnFilter, SortOrder, TableColumn, TableQuery } from '../../model/savedTable';
import { getColumnKey } from './columns';

export function isSameColumn(first: TableColumn, second: TableColumn | undefined): boolean {
  return second !== undefined && getColumnKey(first) === getColumnKey(second);
}

export function getSortOrder({ sortOrder }: TableQuery): SortOrder {
  return sortOrder ?? { column: { kind: 'name' }, isDescending: false };
}

export function hasColumn(query: TableQuery, column: TableColumn): boolean {
  return query.columns.some((other) => isSameColumn(other, column));
}

export function findFilter(query: TableQuery, column: TableColumn): ColumnFilter | undefined {
  return query.filters?.find((filter) => isSameColumn(filter.column, column));
}

/** Replaces the filter of `filter.column`. One without a condition is removed. */
export function setFilter<Query extends TableQuery>(query: Query, filter: ColumnFilter): Query {
  const others = (query.filters ?? []).filter(({ column }) => !isSameColumn(column, filter.column));
  const hasCondition = Boolean(filter.values ?? filter.min ?? filter.max);
  return { ...query, filters: hasCondition ? [...others, filter] : others };
}

export function addColumn<Query extends TableQuery>(query: Query, column: TableColumn): Query {
  return hasColumn(query, column) ? query : { ...query, columns: [...query.columns, column] };
}

/** The column's filter and sort order go with it. The elements keep their values. */
export function removeColumn<Query extends TableQuery>(query: Query, column: TableColumn): Query {
  return {
    ...setFilter(query, { column }),
    columns: query.columns.filter((other) => !isSameColumn(other, column)),
    sortOrder: isSameColumn(column, query.sortOrder?.column) ? undefined : query.sortOrder,
  };
}

export function moveColumn<Query extends TableQuery>(
  query: Query,
  fromIndex: number,
  toIndex: number,
): Query {
  const columns = [...query.columns];
  columns.splice(toIndex, 0, ...columns.splice(fromIndex, 1));
  return { ...query, columns };
}
