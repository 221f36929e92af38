import type { Change } from '../comparison/changes';
import type { MergePlan } from '../merge/planMerge';
import type { Model, ViewConnection } from '../records';
import { describeChange, getSubjectTitle } from './changeWording';
import { formatFieldValue, getFieldLabel, shortenValue } from './fieldWording';
import { formatCount, formatNameList } from './wording';

export interface ConflictWording {
  title: string;
  detail: string;
  /** What keeping each side gives. */
  ours: string;
  theirs: string;
}

function describeFieldConflict(plan: MergePlan, conflict: Change) {
  const { subject, differences } = conflict;
  const field = differences.find(({ id }) => id === subject.id)?.field ?? 'ends';
  const label = getFieldLabel(field);
  const formatValue = (model: Model | undefined) =>
    model && formatFieldValue(model, subject, field);
  const [baseValue, ours, theirs] = [plan.base, plan.ours, plan.theirs].map(formatValue);
  // A conflict over an uncertain base can have the base's value on one side.
  const isThirdValue = baseValue && baseValue !== ours && baseValue !== theirs;
  const detail = isThirdValue ? `${label} was ${shortenValue(baseValue)}` : label;
  if (ours === undefined || theirs === undefined || ours === theirs)
    return { detail, ours: 'As it is here', theirs: 'As in the file' };
  return { detail, ours: ours || 'None', theirs: theirs || 'None' };
}

function describeChoice(plan: MergePlan, conflict: Change): Omit<ConflictWording, 'title'> {
  const { table } = conflict.subject;
  const isViewItem = table === 'nodes' || table === 'connections';
  switch (conflict.kind) {
    case 'added':
      return {
        detail: `You ${isViewItem ? 'removed it from a view' : 'deleted it'}, and the file changes or uses it`,
        ours: isViewItem ? 'Removed' : 'Deleted',
        theirs: 'Bring it back',
      };
    case 'deleted':
      return {
        detail: `The file ${isViewItem ? 'removes it from a view' : 'deletes it'}, and you changed or used it`,
        ours: 'Keep it',
        theirs: isViewItem ? 'Removed' : 'Deleted',
      };
    case 'layout':
      return {
        detail: describeChange(plan.ours, plan.theirs, conflict).detail,
        ours: 'Your layout',
        theirs: 'Its layout',
      };
    case 'changed':
      return describeFieldConflict(plan, conflict);
  }
}

/** `{ title: 'Billing', detail: 'Owner was Finance', ours: 'Finance IT', theirs: 'Shared services' }`. */
export function describeConflict(plan: MergePlan, conflict: Change): ConflictWording {
  const model = conflict.kind === 'added' ? plan.theirs : plan.ours;
  return { title: getSubjectTitle(model, conflict.subject), ...describeChoice(plan, conflict) };
}

/** The warning about the `removedConnections` of a merge, which names each with its view. */
export function describeRemovedConnections(
  { ours, theirs }: MergePlan,
  connections: readonly ViewConnection[],
): { title: string; detail: string } {
  const names = connections.map(({ id, viewId }) => {
    const model = ours.connections.has(id) ? ours : theirs;
    const title = getSubjectTitle(model, { table: 'connections', id });
    return `“${shortenValue(title)}” on ${model.views.get(viewId)?.name}`;
  });
  return {
    title: `${formatCount(connections.length, 'connector')} will be left out`,
    detail: `${formatNameList(names)}. The relationship now leads to an element that the view doesn't show.`,
  };
}
