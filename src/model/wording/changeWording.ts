import type { Change, ModelPair } from '../comparison/changes';
import type { Difference, RecordReference } from '../comparison/differences';
import { isStyleField, type Field } from '../comparison/fields';
import { MAX_NAME_LENGTH } from '../limits';
import type { Model } from '../records';
import { describeFieldChange, shortenValue } from './fieldWording';
import { getRecordSummary } from './recordSummary';
import { formatCount, truncateText } from './wording';

const MAX_SUMMARIZED_COUNT = 2;

const RECORD_NOUNS: Partial<Record<RecordReference['table'], string>> = {
  views: 'view',
  folders: 'folder',
  specializations: 'specialization',
};

const LAYOUT_PHRASES: [noun: string, verb: string, isMatch: (field: Field) => boolean][] = [
  ['shape', 'moved', (field) => field === 'position'],
  ['shape', 'resized', (field) => field === 'size'],
  ['connector', 'rerouted', (field) => field === 'route' || field === 'ends'],
  ['item', 'restyled', isStyleField],
];

/** The model that holds the change's subject. */
export function getSubjectModel({ before, after }: ModelPair, { kind }: Change): Model {
  return kind === 'deleted' ? before : after;
}

export function getSubjectTitle(model: Model, { table, id }: RecordReference): string {
  if (table === 'canvas') return model.canvas.name;
  const record = model[table].get(id);
  const isListed = table !== 'folders' && table !== 'specializations';
  const title =
    record && 'name' in record && !isListed ? record.name : getRecordSummary(model, id).title;
  return truncateText(title, MAX_NAME_LENGTH);
}

function countRecords(differences: readonly Difference[], isMatch: (item: Difference) => boolean) {
  return new Set(differences.filter(isMatch).map(({ id }) => id)).size;
}

/** "3 shapes moved, 1 connector rerouted". */
function describeLayout(differences: readonly Difference[]): string {
  const restackedCount = countRecords(differences, ({ field }) => field === 'connectionStacking');
  if (restackedCount > 0)
    return `Order of the connectors changed in ${formatCount(restackedCount, 'view')}`;
  const phrases = LAYOUT_PHRASES.flatMap(([noun, verb, isMatch]) => {
    const count = countRecords(differences, ({ field = '' }) => isMatch(field));
    return count > 0 ? `${formatCount(count, noun)} ${verb}` : [];
  });
  if (phrases.length > 0) return phrases.join(', ');
  return differences.some(({ field }) => field === 'stacking')
    ? 'Stacking order changed'
    : 'Appearance changed';
}

function describeAdditionOrDeletion(model: Model, { kind, subject, differences }: Change): string {
  const isAdded = kind === 'added';
  const item = model.nodes.get(subject.id) ?? model.connections.get(subject.id);
  if (item) return `${isAdded ? 'Added to' : 'Removed from'} ${model.views.get(item.viewId)?.name}`;
  const memberCount = countRecords(differences, ({ field }) => field === 'folderId');
  if (memberCount > 0) return `New folder, with ${formatCount(memberCount, 'item')}`;
  const noun = RECORD_NOUNS[subject.table];
  if (noun) return isAdded ? `New ${noun}` : `Deleted ${noun}`;
  const verb = isAdded ? 'Added' : 'Deleted';
  const count = countRecords(
    differences,
    ({ table, id }) => table === 'relationships' && id !== subject.id,
  );
  return count > 0 ? `${verb}, with ${formatCount(count, 'relationship')}` : verb;
}

function describeDetail(models: ModelPair, change: Change): string {
  const { kind, subject, differences } = change;
  if (kind === 'layout') return describeLayout(differences);
  if (kind !== 'changed')
    return describeAdditionOrDeletion(getSubjectModel(models, change), change);
  const phrases = differences
    .filter(({ id }) => id === subject.id)
    .map(({ field = '' }) => describeFieldChange(models, subject, field));
  return [...new Set(phrases)].join(' · ') || describeLayout(differences);
}

/** `{ title: 'Handle order', detail: 'Renamed from Process order' }`. */
export function describeChange(
  before: Model,
  after: Model,
  change: Change,
): { title: string; detail: string } {
  const models = { before, after };
  return {
    title: getSubjectTitle(getSubjectModel(models, change), change.subject),
    detail: describeDetail(models, change),
  };
}

function summarizeChange(models: ModelPair, change: Change): string {
  const model = getSubjectModel(models, change);
  const title = shortenValue(getSubjectTitle(model, change.subject));
  const isViewItem = model.nodes.has(change.subject.id) || model.connections.has(change.subject.id);
  if (change.kind === 'added') return `added ${title}`;
  if (change.kind === 'deleted') return `${isViewItem ? 'removed' : 'deleted'} ${title}`;
  if (change.kind === 'layout') return `rearranged ${title}`;
  const isRenamed = change.differences.some(({ field }) => field === 'name');
  return `${isRenamed ? 'renamed' : 'changed'} ${title}`;
}

/** One line, such as "Added Billing, renamed Web shop and 3 more changes". */
export function summarizeChanges(before: Model, after: Model, changes: readonly Change[]): string {
  const listed = changes
    .slice(0, MAX_SUMMARIZED_COUNT)
    .map((change) => summarizeChange({ before, after }, change))
    .join(', ');
  const otherCount = changes.length - MAX_SUMMARIZED_COUNT;
  const text = otherCount > 0 ? `${listed} and ${formatCount(otherCount, 'more change')}` : listed;
  return text ? text.charAt(0).toUpperCase() + text.slice(1) : 'No changes';
}
