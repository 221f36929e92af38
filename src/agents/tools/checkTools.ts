import { z } from 'zod';

import type { Finding, Fix } from '../../model/checks/finding';
import { runChecks } from '../../model/checks/runChecks';
import { planDeletion } from '../../model/editing/deletion';
import { appendToGroup } from '../../model/queries/references';
import type { Model } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import { formatReference, formatRelationship, quoteText } from '../modelText';
import { formatPage, PAGE_PARAMETERS } from './paging';
import { applyOperation, checkDeletion, checkViewChange } from './permissions';
import { defineTool, ToolError, type ToolContext } from './tool';

const MAX_FINDING_LENGTH = 240;

/** An id from `rule` and the first record, which stays valid when other findings are fixed. */
function getFindingId({ rule, recordIds }: Finding): string {
  return `${rule}:${recordIds[0]}`;
}

function formatFinding(model: Model, finding: Finding): string {
  const { message, recordIds, fix } = finding;
  const references = recordIds.flatMap((id) => {
    const [element, relationship] = [model.elements.get(id), model.relationships.get(id)];
    if (element) return formatReference(model, element);
    return relationship ? formatRelationship(model, relationship) : [];
  });
  return [
    `${quoteText(getFindingId(finding), Infinity)}: ${quoteText(message, MAX_FINDING_LENGTH)}`,
    references.length > 0 && `about ${references.join(', ')}`,
    fix && `fix: ${quoteText(fix.label)}`,
  ]
    .filter(Boolean)
    .join('; ');
}

export const checkModelTool = defineTool({
  label: 'Run the model checks',
  description:
    "Runs Lintel's model checks: invalid relationships, duplicates, unused content, empty views, viewpoint breaches and unexplained nesting. A row starts with the finding's id, and ends with its fix if it has one.",
  isEditing: false,
  schema: z.object(PAGE_PARAMETERS),
  run(page, { batch, maxResultLength }) {
    batch.flushViews();
    const findings = runChecks(batch.model);
    const findingsByRule = new Map<string, Finding[]>();
    for (const finding of findings) appendToGroup(findingsByRule, finding.rule, finding);
    const counts = [...findingsByRule].map(([rule, { length }]) => `${rule} ${length}`).join(', ');
    const heading = `${formatCount(findings.length, 'finding')}${counts && ` (${counts})`}.`;
    const rows = findings.map((finding) => formatFinding(batch.model, finding));
    return formatPage(heading, rows, page, maxResultLength);
  },
});

function applyFix(context: ToolContext, { rule, recordIds }: Finding, { commands }: Fix): void {
  const { batch } = context;
  if (rule === 'empty-view' || rule === 'unused-element')
    return applyOperation(context, planDeletion(batch.model, batch.viewId, recordIds));
  if (rule === 'viewpoint-violation') checkDeletion(context);
  for (const command of commands) {
    const view = command.type === 'createConnection' && batch.model.views.get(command.viewId);
    if (view) checkViewChange(context, view, 'fill');
  }
  batch.applyCommands(commands);
}

export const fixFindingsTool = defineTool({
  label: 'Fix findings',
  description: 'Applies the fix that check_model offers for each of these findings.',
  isEditing: true,
  schema: z.object({
    findings: z
      .array(z.string())
      .describe(
        'Finding ids. A rule name alone, such as invalid-relationship, means all of that rule',
      ),
  }),
  run({ findings: ids }, context) {
    context.batch.flushViews();
    const findings = runChecks(context.batch.model);
    const isNamedBy = (finding: Finding, id: string) =>
      finding.rule === id || getFindingId(finding) === id;
    const unfixableId = ids.find((id) => !findings.some((item) => item.fix && isNamedBy(item, id)));
    if (unfixableId !== undefined)
      throw new ToolError(`${quoteText(unfixableId)} has no fix. check_model lists the fixes.`);

    const named = findings.filter((finding) => ids.some((id) => isNamedBy(finding, id)));
    const labels = named.flatMap((finding) => {
      if (finding.fix) applyFix(context, finding, finding.fix);
      return finding.fix ? quoteText(finding.fix.label) : [];
    });
    return `Fixed ${labels.length} of ${formatCount(named.length, 'finding')}: ${[...new Set(labels)].join(', ')}.`;
  },
});
