import type {
  Element,
  Model,
  Relationship,
  View,
  ViewConnection,
  ViewNode,
} from '../../model/records';
import {
  formatViewSize,
  formatRelationshipSentence,
  getRecordSummary,
} from '../../model/wording/recordSummary';
import { formatCount } from '../../model/wording/wording';

/** What the inspector shows. `node` and `connection` are absent for a concept that is in no view. */
export type InspectorSubject =
  | { kind: 'view'; view: View }
  | { kind: 'element'; element: Element; node?: ViewNode }
  | { kind: 'relationship'; relationship: Relationship; connection?: ViewConnection }
  | { kind: 'viewItem'; item: ViewNode | ViewConnection }
  | { kind: 'several'; ids: readonly string[] };

export function getInspectorSubject(
  model: Model,
  activeViewId: string,
  selectedIds: readonly string[],
): InspectorSubject {
  if (selectedIds.length > 1) return { kind: 'several', ids: selectedIds };

  const [id] = selectedIds;
  const node = model.nodes.get(id);
  const connection = model.connections.get(id);
  const element = model.elements.get(node?.elementId ?? id);
  if (element) return { kind: 'element', element, node };
  const relationship = model.relationships.get(connection?.relationshipId ?? id);
  if (relationship) return { kind: 'relationship', relationship, connection };
  const item = node ?? connection;
  if (item) return { kind: 'viewItem', item };

  const view = model.views.get(activeViewId);
  if (!view) throw new RangeError(`activeViewId ${activeViewId} is not in the model`);
  return { kind: 'view', view };
}

interface InspectorHeading {
  /** Absent for several items. */
  recordId?: string;
  title: string;
  detail: string;
}

function describeSelection(model: Model, ids: readonly string[]): string {
  const elementCount = ids.filter((id) => model.nodes.get(id)?.elementId).length;
  const relationshipCount = ids.filter((id) => model.connections.get(id)?.relationshipId).length;
  const counts = {
    element: elementCount,
    relationship: relationshipCount,
    'other item': ids.length - elementCount - relationshipCount,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

function getRecordHeading(model: Model, recordId: string): InspectorHeading {
  const { title, typeLabel } = getRecordSummary(model, recordId);
  return { recordId, title, detail: typeLabel };
}

export function getInspectorHeading(model: Model, subject: InspectorSubject): InspectorHeading {
  switch (subject.kind) {
    case 'view':
      return {
        ...getRecordHeading(model, subject.view.id),
        detail: `View · ${formatViewSize(model, subject.view.id)}`,
      };
    case 'element':
      return getRecordHeading(model, subject.element.id);
    case 'relationship':
      return {
        ...getRecordHeading(model, subject.relationship.id),
        title: formatRelationshipSentence(model, subject.relationship),
      };
    case 'viewItem':
      return getRecordHeading(model, subject.item.id);
    case 'several':
      return {
        title: formatCount(subject.ids.length, 'item'),
        detail: describeSelection(model, subject.ids),
      };
  }
}
