import type { GapAnalysis } from '../analysis/gaps/analyzeGap';
import type { Command } from '../model/commands/command';
import { getNameKey } from '../model/identity';
import { createId } from '../model/ids';
import { MAX_NAME_LENGTH } from '../model/limits';
import type { Model } from '../model/records';
import { collectNameKeys, getCopyName } from '../model/wording/copyName';
import { getRecordSummary, quoteRecordTitle } from '../model/wording/recordSummary';
import { getUniqueViewName } from '../model/wording/viewNames';
import { truncateText } from '../model/wording/wording';
import { buildGapDiagram } from './gapDiagram';

type CreateRelationship = Command<'createRelationship'>;

function getGapName(model: Model, { baselineId, targetId }: GapAnalysis): string {
  const titles = [baselineId, targetId].map((id) => getRecordSummary(model, id).title);
  const name = truncateText(titles.join(' to '), MAX_NAME_LENGTH);
  const gaps = [...model.elements.values()].filter(({ type }) => type === 'Gap');
  const takenKeys = collectNameKeys(gaps);
  return takenKeys.has(getNameKey(name)) ? getCopyName(name, takenKeys, MAX_NAME_LENGTH) : name;
}

/** The baseline and what it loses lead to the Gap, which leads to the target and what it gains. */
function buildAssociations(model: Model, gapId: string, gap: GapAnalysis): CreateRelationship[] {
  const isElement = (id: string) => model.elements.has(id);
  const createAssociation = (
    sourceId: string,
    targetId: string,
    name: string,
  ): CreateRelationship => ({
    type: 'createRelationship',
    id: createId(),
    relationshipType: 'association',
    sourceId,
    targetId,
    fields: { name },
  });
  return [
    ...[gap.baselineId].filter(isElement).map((id) => createAssociation(id, gapId, 'baseline')),
    ...gap.idsByStatus.retired
      .filter(isElement)
      .map((id) => createAssociation(id, gapId, 'retired')),
    ...[gap.targetId].filter(isElement).map((id) => createAssociation(gapId, id, 'target')),
    ...gap.idsByStatus.new.filter(isElement).map((id) => createAssociation(gapId, id, 'new')),
  ];
}

/** Creates a Gap that is associated with the plateaus and the changed elements, on the new view `viewId`. */
export function buildGapView(model: Model, viewId: string, gap: GapAnalysis): Command[] {
  const gapId = createId();
  const name = getGapName(model, gap);
  const description = `What is new and retired between ${quoteRecordTitle(model, gap.baselineId)} and ${quoteRecordTitle(model, gap.targetId)}.`;
  const associations = buildAssociations(model, gapId, gap);
  const viewFields = { name: getUniqueViewName(model, name), description };
  return [
    { type: 'createElement', id: gapId, elementType: 'Gap', fields: { name, description } },
    ...associations,
    { type: 'createView', id: viewId, fields: viewFields },
    ...buildGapDiagram(model, viewId, { ...gap, gapId, associations }),
  ];
}
