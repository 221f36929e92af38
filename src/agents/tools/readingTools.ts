import { z } from 'zod';

import { createRecordMatcher } from '../../model/queries/findRecords';
import { formatCount } from '../../model/wording/wording';
import { listOverview } from '../modelContext';
import { formatElement, listElementDetails, quoteText } from '../modelText';
import { formatViewHeading, listViewContent } from '../viewText';
import { ELEMENT_REFERENCE, resolveElement, resolveView } from './lookup';
import { formatPage, PAGE_PARAMETERS } from './paging';
import { defineTool } from './tool';

export const describeModelTool = defineTool({
  label: 'Read the model',
  description:
    'With element: its description, relationships, properties, views and folder. With view: its content from the top down, nested shapes indented. With neither: all views and folders.',
  isEditing: false,
  schema: z.object({
    element: ELEMENT_REFERENCE.optional(),
    view: z.string().describe('View name').optional(),
    ...PAGE_PARAMETERS,
  }),
  run({ element: elementReference, view: viewReference, ...page }, { batch, maxResultLength }) {
    batch.flushViews();
    const { model } = batch;
    const maxDescriptionLength = maxResultLength / 3;
    if (elementReference) {
      const element = resolveElement(model, elementReference);
      const rows = listElementDetails(model, element, maxDescriptionLength);
      return formatPage(formatElement(model, element), rows, page, maxResultLength);
    }
    if (!viewReference) return formatPage('', listOverview(model), page, maxResultLength);

    const view = resolveView(batch, viewReference);
    const description = view.description && ` ${quoteText(view.description, maxDescriptionLength)}`;
    const heading = `View ${formatViewHeading(model, view)}:${description}`;
    return formatPage(heading, listViewContent(model, view), page, maxResultLength);
  },
});

export const findElementsTool = defineTool({
  label: 'Find elements',
  description:
    'Searches all elements by name, type, layer, description and properties. Without query it lists all.',
  isEditing: false,
  schema: z.object(PAGE_PARAMETERS),
  run({ query = '', offset }, { batch: { model }, maxResultLength }) {
    const rows = [...model.elements.values()]
      .filter(createRecordMatcher(query))
      .map((element) => formatElement(model, element));
    const heading = `Found ${formatCount(rows.length, 'element')}.`;
    return formatPage(heading, rows, { offset }, maxResultLength);
  },
});
