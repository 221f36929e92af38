import { getViewNodes } from '../../../model/queries/queries';
import type { Model, ViewNode } from '../../../model/records';
import { getRecordSummary, type RecordSummary } from '../../../model/wording/recordSummary';
import { sortByText } from '../../../model/queries/sorting';

export interface RelationshipTarget extends RecordSummary {
  nodeId: string;
}

/** The element nodes on the view of `sourceNode`, by name. The source itself is last. */
export function getRelationshipTargets(model: Model, sourceNode: ViewNode): RelationshipTarget[] {
  const createTarget = ({ id }: ViewNode) => ({ nodeId: id, ...getRecordSummary(model, id) });
  const otherTargets = getViewNodes(model, sourceNode.viewId)
    .filter(({ id, kind }) => kind === 'element' && id !== sourceNode.id)
    .map(createTarget);
  return [
    ...sortByText(otherTargets, ({ title }) => title),
    { ...createTarget(sourceNode), typeLabel: 'Itself' },
  ];
}
