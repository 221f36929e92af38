import { z } from 'zod';

import { runChecks } from '../../model/checks/runChecks';
import { createRecordMatcher } from '../../model/queries/findRecords';
import { formatCount } from '../../model/wording/wording';
import { formatWithinLength } from '../budget';
import { formatOverview, formatView } from '../modelContext';
import { formatElement, formatElementDetails, quoteText } from '../modelText';
import { ELEMENT_REFERENCE, resolveElement, resolveView, VIEW_REFERENCE } from './lookup';
import { defineTool } from './tool';

const MAX_FINDING_LENGTH = 240;

export const describeModelTool = defineTool({
  label: 'Read the model',
  description:
    'With element: its description, properties, relationships and views. Otherwise: an overview of the model and the content of one view.',
  isEditing: false,
  schema: z.object({ element: ELEMENT_REFERENCE.optional(), view: VIEW_REFERENCE.optional() }),
  run({ element, view }, { workspace, maxResultLength }) {
    workspace.flushPlacements();
    const { model } = workspace;
    if (element)
      return formatElementDetails(model, resolveElement(model, element), maxResultLength);
    const overview = formatOverview(model, maxResultLength / 3);
    const viewLength = maxResultLength - overview.length;
    return `${overview}\n${formatView(model, resolveView(workspace, view), viewLength)}`;
  },
});

export const findElementsTool = defineTool({
  label: 'Find elements',
  description: 'Searches the whole model by name, type, layer, description and properties.',
  isEditing: false,
  schema: z.object({
    query: z.string().describe('Words that must all occur. Omit to list every element').optional(),
    offset: z.number().describe('Matches to skip, for the next page').optional(),
  }),
  run({ query = '', offset = 0 }, { workspace: { model }, maxResultLength }) {
    const matches = [...model.elements.values()].filter(createRecordMatcher(query));
    const page = matches.slice(Math.max(offset, 0));
    const lines = formatWithinLength(page, (item) => formatElement(model, item), maxResultLength);
    return `Found ${formatCount(matches.length, 'element')}.\n${lines}`.trim();
  },
});

export const checkModelTool = defineTool({
  label: 'Run the model checks',
  description: "Runs Lintel's model checks, such as invalid relationships and duplicates.",
  isEditing: false,
  schema: z.object({}),
  run(_, { workspace, maxResultLength }) {
    workspace.flushPlacements();
    const findings = runChecks(workspace.model);
    const lines = formatWithinLength(
      findings,
      ({ rule, message }) => `${rule}: ${quoteText(message, MAX_FINDING_LENGTH)}`,
      maxResultLength,
    );
    return `${formatCount(findings.length, 'finding')}.\n${lines}`.trim();
  },
});
