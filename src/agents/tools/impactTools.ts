import { z } from 'zod';

import { getImpactPath, listImpactLinks, type ImpactLink } from '../../analysis/impact/impactLinks';
import {
  DEFAULT_IMPACT_RULE,
  DEPENDENCY_KINDS,
  IMPACT_DIRECTIONS,
} from '../../analysis/impact/impactRule';
import { describeImpact, formatLinkSentence } from '../../analysis/impact/impactWording';
import { traceImpact, type Impact } from '../../analysis/impact/traceImpact';
import { buildImpactView } from '../../layout/impactView';
import { runTaskInSlices } from '../../tasks/pausableTask';
import { createId } from '../../model/ids';
import type { Model } from '../../model/records';
import { formatElement, formatViewReference, quoteText } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement, resolveView } from './lookup';
import { formatPage, PAGE_PARAMETERS } from './paging';
import { createKeywordSchema, defineTool, ToolError } from './tool';

const MAX_SENTENCE_LENGTH = 300;

const IMPACT_SCHEMA = z.object({
  element: ELEMENT_REFERENCE,
  direction: createKeywordSchema(IMPACT_DIRECTIONS).describe('Default: affects').optional(),
  kinds: z
    .array(createKeywordSchema(DEPENDENCY_KINDS))
    .describe('Default: structure and serving')
    .optional(),
  maxDepth: z.number().optional(),
});

function traceRequestedImpact(model: Model, request: z.output<typeof IMPACT_SCHEMA>): Impact {
  const { element, direction = DEFAULT_IMPACT_RULE.direction, kinds = [], maxDepth = 0 } = request;
  return traceImpact(model, resolveElement(model, element).id, {
    direction,
    kinds: kinds.length > 0 ? kinds : DEFAULT_IMPACT_RULE.kinds,
    maxDepth: maxDepth >= 1 ? Math.floor(maxDepth) : undefined,
  });
}

function formatLink(model: Model, impact: Impact, link: ImpactLink): string {
  const element = formatElement(model, resolveElement(model, link.toId));
  const reason = quoteText(formatLinkSentence(model, impact, link), MAX_SENTENCE_LENGTH);
  return `step ${impact.findEntry(link.toId)?.depth}: ${element}, because ${reason}`;
}

function listEntries(model: Model, impact: Impact): string[] {
  return listImpactLinks(impact).map((link) => formatLink(model, impact, link));
}

export const traceImpactTool = defineTool({
  label: 'Trace impact',
  description:
    'Lists everything that an element affects or needs, nearest first, with the reason for each. With to: only the shortest path to that element.',
  isEditing: false,
  schema: IMPACT_SCHEMA.extend({ to: ELEMENT_REFERENCE.optional(), ...PAGE_PARAMETERS }),
  run(request, { batch: { model }, maxResultLength }) {
    const impact = traceRequestedImpact(model, request);
    if (!request.to)
      return formatPage(
        describeImpact(impact),
        listEntries(model, impact),
        request,
        maxResultLength,
      );

    const path = getImpactPath(impact, resolveElement(model, request.to).id);
    if (path.length === 0) return 'No path in this direction with these kinds of dependency.';
    const rows = path.map((link) => formatLink(model, impact, link));
    return formatPage('The shortest path:', rows, request, maxResultLength);
  },
});

export const createImpactViewTool = defineTool({
  label: 'Create impact views',
  description:
    'Creates a named, arranged view of what trace_impact finds, makes it the current view, and lists its elements as trace_impact does.',
  isEditing: true,
  schema: IMPACT_SCHEMA,
  async run(request, { batch, signal, maxResultLength }) {
    const impact = traceRequestedImpact(batch.model, request);
    if (impact.entries.length === 0) throw new ToolError(describeImpact(impact));
    const viewId = createId();
    const task = buildImpactView(batch.model, viewId, impact);
    const commands = await runTaskInSlices(task, { signal });
    if (!commands) throw new ToolError('The layout was cancelled.');

    batch.applyCommands(commands);
    batch.viewId = viewId;
    batch.arrangedViewIds.add(viewId);
    const view = formatViewReference(batch.model, resolveView(batch, viewId));
    const heading = `Created view ${view}. ${describeImpact(impact)}`;
    return formatPage(heading, listEntries(batch.model, impact), {}, maxResultLength);
  },
});
