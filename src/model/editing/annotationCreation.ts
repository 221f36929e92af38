import { getUnionBounds, type Bounds, type Point, type Size } from '../../geometry/bounds';
import { getLegendEntries } from '../appearance/legendEntries';
import { DEFAULT_LEGEND } from '../appearance/styleDefaults';
import type { Command, CommandParameters } from '../commands/command';
import { ELEMENT_SIZE } from '../defaults';
import { createId } from '../ids';
import { getViewNodes } from '../queries/queries';
import type { Model } from '../records';

const GAP = 40;
const TITLE_FONT_SIZE = 24;
const TITLE_HEIGHT = 60;
const MIN_TITLE_WIDTH = 400;
const LEGEND_COLUMN_WIDTH = 200;
const LEGEND_ROW_HEIGHT = 22;
const MIN_LEGEND_ROW_COUNT = 2;

export type Annotation =
  { kind: 'title' } | { kind: 'legend' } | { kind: 'viewLink'; referencedViewId: string };

type NoteParameters = Pick<CommandParameters['createNode'], 'content' | 'fields'> & {
  position: Point;
  size: Size;
};

function planTitle(model: Model, viewId: string, content: Bounds): NoteParameters {
  const label = model.views.get(viewId)?.name;
  const font = { size: TITLE_FONT_SIZE, styles: ['bold'] } as const;
  return {
    content: { kind: 'note' },
    position: { x: content.x, y: content.y - TITLE_HEIGHT - GAP / 2 },
    size: { width: Math.max(content.width, MIN_TITLE_WIDTH), height: TITLE_HEIGHT },
    fields: {
      label,
      style: { figure: 'borderless', fillColor: { opacity: 0 }, textPosition: 'middle', font },
    },
  };
}

function planLegend(model: Model, viewId: string, content: Bounds): NoteParameters {
  const entryCount = Math.max(
    getLegendEntries(model, viewId, DEFAULT_LEGEND).length,
    MIN_LEGEND_ROW_COUNT,
  );
  const rowCount = Math.min(entryCount, DEFAULT_LEGEND.rowsPerColumn);
  return {
    content: { kind: 'note' },
    position: { x: content.x + content.width + GAP, y: content.y },
    size: {
      width: Math.ceil(entryCount / rowCount) * LEGEND_COLUMN_WIDTH,
      height: (rowCount + 0.5) * LEGEND_ROW_HEIGHT,
    },
    fields: { style: { figure: 'box', legend: DEFAULT_LEGEND } },
  };
}

function planViewLink(referencedViewId: string, content: Bounds): NoteParameters {
  const position = { x: content.x, y: content.y + content.height + GAP };
  return { content: { kind: 'note', referencedViewId }, position, size: ELEMENT_SIZE };
}

/** Adds a title above the view's content, a legend to its right, or a link to another view below it. */
export function buildAnnotationCommands(
  model: Model,
  viewId: string,
  annotation: Annotation,
): { commands: Command[]; nodeId: string } {
  const content = getUnionBounds(getViewNodes(model, viewId)) ?? {
    x: GAP,
    y: 3 * GAP,
    width: 0,
    height: 0,
  };
  const parameters =
    annotation.kind === 'viewLink'
      ? planViewLink(annotation.referencedViewId, content)
      : { title: planTitle, legend: planLegend }[annotation.kind](model, viewId, content);
  const nodeId = createId();
  return { commands: [{ type: 'createNode', id: nodeId, viewId, ...parameters }], nodeId };
}
