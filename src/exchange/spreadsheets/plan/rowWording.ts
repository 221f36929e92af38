import { describeRejection } from '../../../model/commands/rejection';
import { formatCount, formatNameList, truncateText } from '../../../model/wording/wording';
import {
  ELEMENT_DEFINITIONS,
  isElementType,
  type ElementType,
} from '../../../notation/elementTypes';
import {
  RELATIONSHIP_DEFINITIONS,
  type RelationshipType,
} from '../../../notation/relationshipTypes';
import type { FieldChange, RowFault, RowOutcome } from './rowOutcome';

const MAX_VALUE_LENGTH = 60;

function shortenValue(text: string): string {
  return truncateText(text, MAX_VALUE_LENGTH).replace(/\s+/g, ' ');
}

function getTypeLabel(type: ElementType | RelationshipType): string {
  return (isElementType(type) ? ELEMENT_DEFINITIONS[type] : RELATIONSHIP_DEFINITIONS[type]).label;
}

/** The cause, and then the remedy. */
function describeFault(fault: RowFault): string {
  const quoted = 'text' in fault ? `“${shortenValue(fault.text)}”` : '';
  switch (fault.code) {
    case 'extraCells':
      return 'It has more cells than the header. Put quotation marks around a value that holds the separator.';
    case 'missingName':
      return 'It has no name. Fill in its name or its ID.';
    case 'missingType':
      return 'It is new and has no type. Choose a type for such rows, or add a Type column.';
    case 'missingEnd':
      return 'A relationship needs both a source and a target. Fill in what is missing.';
    case 'unknownElementType':
      return `${quoted} is not an ArchiMate element type. Correct it, or import that column as a property.`;
    case 'unknownRelationshipType':
      return `${quoted} is not an ArchiMate relationship type. Use one such as Serving or Flow.`;
    case 'unknownEnd':
      return `No element has the name or ID ${quoted}. Correct it, give it a row, or add Source type and Target type columns.`;
    case 'unknownId':
      return `Nothing has the ID ${quoted}. Correct it, or fill in a name and a type to add it.`;
    case 'foreignId':
      return `The ID ${quoted} belongs to something else in this canvas. Correct or clear it.`;
    case 'otherEnds':
      return `The relationship ${quoted} has another source or target. Clear the ID to add a new one.`;
    case 'ambiguousName':
      return `${formatCount(fault.elementCount, 'element')} are named ${quoted}. Use the ID of the one you mean, or rename or merge them.`;
    case 'otherType':
      return `Its ID belongs to another type: ${getTypeLabel(fault.type)}. Correct the row, or change the type in the canvas first.`;
    case 'conflictingRow':
      return `Row ${fault.rowNumber} is about the same thing, with another value for ${fault.label}. Keep one of the two.`;
    case 'conflictingColumns':
      return `Two columns give different values for ${fault.label}. Rename one, or leave it out.`;
    case 'rejected': {
      const { title, detail } = describeRejection(fault.rejection);
      return `${title}. ${detail}`;
    }
  }
}

function describeChange({ label, before, after }: FieldChange): string {
  if (after === '') return `${label}: ${shortenValue(before)} is erased`;
  return `${label}: ${[before, after].filter(Boolean).map(shortenValue).join(' → ')}`;
}

/** What the row does, or why it is refused, in the user's words. */
export function describeOutcome(outcome: RowOutcome): string {
  if (outcome.status === 'refused') return describeFault(outcome.fault);
  const { status, type, changes, addedEndNames = [] } = outcome;
  if (status === 'changed') return changes.map(describeChange).join('\n');
  return [
    getTypeLabel(type),
    ...changes.filter(({ label }) => label !== 'Name').map(describeChange),
    ...(addedEndNames.length > 0 ? [`Also adds ${formatNameList(addedEndNames)}`] : []),
  ].join(' · ');
}
