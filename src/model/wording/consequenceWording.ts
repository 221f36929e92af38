import type { Consequence, Intent } from '../editing/operation';
import { getNameKey } from '../identity';
import type { Model } from '../records';
import { getRecordSummary, quoteRecordTitle } from './recordSummary';
import { formatCount, formatNameList } from './wording';

const MAX_LISTED_COUNT = 6;

function formatBulletList(model: Model, recordIds: readonly string[]): string {
  const lines = recordIds.slice(0, MAX_LISTED_COUNT).map((id) => getRecordSummary(model, id).title);
  const otherCount = recordIds.length - lines.length;
  if (otherCount > 0) lines.push(`and ${otherCount} more`);
  return lines.map((line) => `• ${line}`).join('\n');
}

/** True when the merged elements have the displayed name of the kept one, the first of the intent. */
function isTranslationOnly(model: Model, recordIds: readonly string[], intent: Intent): boolean {
  const ids = [...intent.recordIds.slice(0, 1), ...recordIds];
  return new Set(ids.map((id) => getNameKey(getRecordSummary(model, id).title))).size === 1;
}

function formatSpecializations(model: Model, conceptIds: readonly string[]): string {
  const names = conceptIds.flatMap((id) => {
    const concept = model.elements.get(id) ?? model.relationships.get(id);
    return model.specializations.get(concept?.specializationId)?.name ?? [];
  });
  return formatNameList([...new Set(names)].map((name) => `“${name}”`));
}

/** One paragraph of a confirmation. All of `recordIds` must be in `model`. */
export function describeConsequence(
  model: Model,
  { kind, recordIds }: Consequence,
  intent: Intent,
): string {
  const count = recordIds.length;
  const relationships = formatCount(count, 'relationship');
  const formatNames = () =>
    formatNameList([...new Set(recordIds.map((id) => quoteRecordTitle(model, id)))]);
  const possessive = intent.recordIds.length === 1 ? 'Its' : 'Their';
  switch (kind) {
    case 'relationshipsDeleted':
      return `${possessive} ${relationships} will be deleted too.`;
    case 'relationshipsConverted':
      return `${relationships} would be invalid, and will become ${count === 1 ? 'an association' : 'associations'}:\n${formatBulletList(model, recordIds)}`;
    case 'junctionRelationshipsChanged':
      return `All relationships at a junction have one type, so ${count} more will change too:\n${formatBulletList(model, recordIds)}`;
    case 'relationshipsMerged':
      return `${relationships} would repeat another, and will be merged with it. Descriptions and properties are kept.`;
    case 'relationshipsLooped':
      return `${relationships} between them will start and end on the same element.`;
    case 'namesLost':
      return `The name of ${formatNames()} differs${isTranslationOnly(model, recordIds, intent) ? ' in another language' : ''}, and will be lost.`;
    case 'specializationsLost':
      return `The specialization of ${formatNames()} differs, and will be lost.`;
    case 'settingsLost':
      return `${formatNames()} ${count === 1 ? 'has' : 'have'} a different value in a setting that only Archi uses. That value will be lost.`;
    case 'nodesResized':
      return `Its ${count === 1 ? 'shape' : formatCount(count, 'shape')} will change size.`;
    case 'nodesUnnested':
      return `${formatNames()} will no longer be inside it.`;
    case 'nestingUnexplained':
      return `On ${formatNames()}, nesting stands for this relationship. The shapes stay nested.`;
    case 'viewContentDeleted':
      return `${possessive} layout, notes and groups are deleted. ${possessive} elements and relationships stay in the model.`;
    case 'viewLinksRemoved':
      return `${formatCount(count, 'link')} to it on other views will become ${count === 1 ? 'a note' : 'notes'}.`;
    case 'connectionsRemoved':
      return `Its connector will be removed from ${formatNames()}, where the new end is not shown.`;
    case 'connectionsMoved':
      return `Its connector on ${formatNames()} will move too.`;
    case 'folderContentMoved':
      return `${formatNames()} will move up a level.`;
    case 'folderContentDeleted':
      return `${formatNames()} will be deleted from the model with it.`;
    case 'specializationsRemoved':
      return `${formatNames()} will no longer be specialized as ${formatSpecializations(model, recordIds)}.`;
    case 'otherViewsChanged':
      return `This also changes ${formatCount(count, 'other view')}.`;
    case 'viewsChanged':
      return `This also changes the ${count === 1 ? 'view' : 'views'} ${formatNames()}.`;
  }
}
