import { isFollowed, listImpactLinks } from '../analysis/impact/impactLinks';
import { describeImpact, getImpactTitle } from '../analysis/impact/impactWording';
import type { Impact } from '../analysis/impact/traceImpact';
import type { Style } from '../model/appearance/style';
import { applyCommands } from '../model/commands/applyCommands';
import type { Command } from '../model/commands/command';
import { createId } from '../model/ids';
import { MAX_NAME_LENGTH } from '../model/limits';
import { getViewNodes } from '../model/queries/queries';
import type { Model } from '../model/records';
import { getUniqueViewName } from '../model/wording/viewNames';
import { truncateText } from '../model/wording/wording';
import type { PausableTask } from '../tasks/pausableTask';
import { buildPlacementCommands } from './placement';
import { tidyAdditions } from './showOnView';

const SUBJECT_STYLE: Style = {
  lineColor: { hex: '#d92d20' },
  isLineColorDerived: false,
  lineWidth: 3,
  font: { styles: ['bold'] },
};

/** Marks the subject, and joins with a plain line the elements that only a nesting relates. */
function buildAnnotationCommands(model: Model, viewId: string, impact: Impact): Command[] {
  const nodeIds = new Map(getViewNodes(model, viewId).map(({ id, elementId }) => [elementId, id]));
  const lineCommands = listImpactLinks(impact).flatMap((link): Command[] => {
    const endIds = [nodeIds.get(link.fromId), nodeIds.get(link.toId)];
    const [sourceId, targetId] = impact.rule.direction === 'affects' ? endIds : endIds.reverse();
    if (link.relationships.length > 0 || !sourceId || !targetId) return [];
    const fields = { label: 'contains', style: { targetArrowhead: 'open' } } as const;
    return [{ type: 'createConnection', id: createId(), viewId, sourceId, targetId, fields }];
  });
  const id = nodeIds.get(impact.subjectId);
  return id
    ? [{ type: 'updateViewItem', id, fields: { style: SUBJECT_STYLE } }, ...lineCommands]
    : lineCommands;
}

/** Creates the view `viewId` with the impact's elements and only the relationships that it followed. */
export function* buildImpactView(
  model: Model,
  viewId: string,
  impact: Impact,
): PausableTask<Command[]> {
  const commands: Command[] = [];
  let edited = model;
  function addCommands(addedCommands: readonly Command[]): void {
    commands.push(...addedCommands);
    edited = applyCommands(edited, addedCommands, 'pro').model;
  }

  const title = truncateText(getImpactTitle(model, impact), MAX_NAME_LENGTH);
  const fields = { name: getUniqueViewName(model, title), description: describeImpact(impact) };
  addCommands([{ type: 'createView', id: viewId, fields }]);
  const conceptIds = [
    impact.subjectId,
    ...impact.entries.map(({ elementId }) => elementId),
    ...[...model.relationships.values()]
      .filter((relationship) => isFollowed(impact, relationship))
      .map(({ id }) => id),
  ];
  addCommands(
    buildPlacementCommands(edited, viewId, conceptIds).filter(
      ({ type }) => type !== 'showRelationships',
    ),
  );
  addCommands(buildAnnotationCommands(edited, viewId, impact));
  return [...commands, ...(yield* tidyAdditions(model, edited, viewId))];
}
