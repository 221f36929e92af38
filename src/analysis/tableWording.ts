import { getConceptDisplayName } from '../model/queries/queries';
import type { Model } from '../model/records';
import type { MatrixQuery } from '../model/savedTable';
import { formatCount, getRelationshipPhrase } from '../model/wording/wording';
import { ELEMENT_DEFINITIONS, type ElementType } from '../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../notation/relationshipTypes';
import type { DerivationStep } from './matrices/derivationGraph';
import { getTotals, type Table } from './tables/buildTable';

const IRREGULAR_PLURALS: Partial<Record<ElementType, string>> = {
  CourseOfAction: 'Courses of action',
  Equipment: 'Equipment',
  SystemSoftware: 'System software',
};

export function getPluralLabel(type: ElementType): string {
  const { label } = ELEMENT_DEFINITIONS[type];
  return IRREGULAR_PLURALS[type] ?? `${label.replace(/y$/, 'ie').replace(/s$/, 'se')}s`;
}

/** "Capabilities", "Nodes and 2 more types", "All elements". */
export function formatTableTypes([firstType, ...otherTypes]: readonly ElementType[]): string {
  if (!firstType) return 'All elements';
  const label = getPluralLabel(firstType);
  return otherTypes.length === 0
    ? label
    : `${label} and ${formatCount(otherTypes.length, 'more type')}`;
}

/** "Node serves application component". */
export function formatMatrixTypes(query: Omit<MatrixQuery, 'isIndirectShown'>): string {
  return [
    ELEMENT_DEFINITIONS[query.sourceType].label,
    RELATIONSHIP_DEFINITIONS[query.relationshipType].phrase,
    ELEMENT_DEFINITIONS[query.targetType].label.toLowerCase(),
  ].join(' ');
}

/** "4 of 11 rows · Cost 2,702,000". */
export function formatTableSummary(table: Table, unfilteredRowCount: number): string {
  const prefix =
    table.rows.length === unfilteredRowCount
      ? ''
      : `${table.rows.length.toLocaleString('en-GB')} of `;
  return [
    `${prefix}${formatCount(unfilteredRowCount, 'row')}`,
    ...getTotals(table).map(({ column, sum }) => `${column.title} ${column.parser.format(sum)}`),
  ].join(' · ');
}

/** "Billing realizes Invoicing". */
export function formatStep(model: Model, step: DerivationStep): string {
  return [
    getConceptDisplayName(model, step.sourceId),
    getRelationshipPhrase(step.relationship, 'outgoing'),
    getConceptDisplayName(model, step.targetId),
  ].join(' ');
}
