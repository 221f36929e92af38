import type { PausableTask } from '../../tasks/pausableTask';
import { getFolderDisplayName, getFolderPath } from '../../model/folders/folderTree';
import { getViewConnections, getViewNodes } from '../../model/queries/queries';
import type { Model, View } from '../../model/records';
import { formatCount } from '../../model/wording/wording';
import type { PrintDocument } from '../../services/sharing';
import { escapeMarkup } from '../markup';
import { createShapesDrawing, type ShapesDrawing } from '../paper';
import { createSvgDefinitions } from '../svg/svgDefinitions';
import { getViewTitle, requireView } from '../viewTitle';
import { formatDescription } from './descriptionHtml';
import { formatElementTable } from './elementTable';
import { createHtmlDocument } from './htmlDocument';
import { chooseOrientation, formatFigure, type FigureContext } from './viewFigure';

/** Shapes and connectors. This many make about 30 MB of HTML, which a web view must lay out at once. */
export const MAX_REPORT_ITEM_COUNT = 40_000;
/** The share of the work that builds the shapes of all views. */
const SHAPES_SHARE = 0.5;
const DATE_FORMAT = { day: 'numeric', month: 'long', year: 'numeric' } as const;

interface Chapter {
  view: View;
  number: number;
  /** Undefined for an empty view. */
  drawing: ShapesDrawing | undefined;
}

export function countReportItems(model: Model, viewIds: readonly string[]): number {
  return viewIds.reduce(
    (count, id) => count + getViewNodes(model, id).length + getViewConnections(model, id).length,
    0,
  );
}

/** Without the standard "Views" folder, which every view is in. */
function formatFolder(model: Model, view: View): string {
  const path = getFolderPath(model.folders, view.folderId).filter(({ section }) => !section);
  return path.map(getFolderDisplayName).join(' › ');
}

function formatChapterTitle(model: Model, { view, number }: Chapter): string {
  const { title } = getViewTitle(model, view.id);
  return `<span class="number">${number}</span><span>${escapeMarkup(title)}</span>`;
}

function formatCover({ canvas }: Model, viewCount: number, date: Date): string {
  const dateText = new Intl.DateTimeFormat('en-GB', DATE_FORMAT).format(date);
  return `<header class="cover">
<h1>${escapeMarkup(canvas.name)}</h1>
<p class="muted">${formatCount(viewCount, 'view')} · ${dateText}</p>
${formatDescription(canvas.description)}
</header>`;
}

/** A heading starts each run of views that share a folder. */
function formatContents(model: Model, chapters: readonly Chapter[]): string {
  const folders = chapters.map(({ view }) => formatFolder(model, view));
  const rows = chapters.map((chapter, index) => {
    const folder = folders[index];
    const isNewFolder = folder !== (folders[index - 1] ?? '');
    const heading = isNewFolder ? `<h3>${escapeMarkup(folder || 'Views')}</h3>` : '';
    const viewpoint = `<span class="muted">${escapeMarkup(chapter.view.viewpoint ?? '')}</span>`;
    return `${heading}<a href="#view-${chapter.number}">${formatChapterTitle(model, chapter)}${viewpoint}</a>`;
  });
  return `<nav id="contents">\n<h2>Contents</h2>\n${rows.join('\n')}\n</nav>`;
}

function formatChapter(context: FigureContext, chapter: Chapter): string {
  const { model } = context;
  const { view, number, drawing } = chapter;
  const facts = [formatFolder(model, view), view.viewpoint && `${view.viewpoint} viewpoint`];
  const description = formatDescription(view.description);
  return `<section id="view-${number}">
<header>
<a class="back" href="#contents">Contents</a>
<h2>${formatChapterTitle(model, chapter)}</h2>
<p class="muted">${escapeMarkup(facts.filter(Boolean).join(' · '))}</p>
</header>
${drawing ? formatFigure(context, view.id, drawing) : '<p class="diagram muted">This view is empty.</p>'}
${description && `<h3>Description</h3>${description}`}
${formatElementTable(model, view.id)}
</section>`;
}

/** The one document that is saved as HTML, converted to PDF and printed. It pauses after each view. */
export function* createReport(
  model: Model,
  viewIds: readonly string[],
  date: Date,
): PausableTask<PrintDocument> {
  const chapters: Chapter[] = [];
  for (const [index, id] of viewIds.entries()) {
    const view = requireView(model, id);
    chapters.push({ view, number: index + 1, drawing: createShapesDrawing(model, id) });
    yield (chapters.length / viewIds.length) * SHAPES_SHARE;
  }

  const orientation = chooseOrientation(chapters.flatMap(({ drawing }) => drawing?.bounds ?? []));
  const definitions = createSvgDefinitions();
  const parts = [formatCover(model, chapters.length, date), formatContents(model, chapters)];
  for (const chapter of chapters) {
    parts.push(formatChapter({ model, orientation, definitions }, chapter));
    yield SHAPES_SHARE + (chapter.number / chapters.length) * (1 - SHAPES_SHARE);
  }
  const body = parts.join('\n');
  return createHtmlDocument({ title: model.canvas.name, orientation, body, definitions });
}
