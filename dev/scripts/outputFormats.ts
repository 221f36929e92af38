import { EXPORT_FORMATS, MODEL_FORMATS } from '../../src/exchange/exportFormats';
import { runTask } from '../../src/tasks/pausableTask';
import { buildViewTree, listMembers } from '../../src/model/folders/memberTree';
import type { Model } from '../../src/model/records';
import { createReport } from '../../src/publishing/report/report';
import { createViewSvg } from '../../src/publishing/svg/viewSvg';

const FORMATS = [...MODEL_FORMATS, 'html', 'svg'] as const;

type Formatter = (model: Model) => string | Uint8Array;

function formatReport(model: Model): string {
  const viewIds = listMembers(buildViewTree(model)).map(({ id }) => id);
  return runTask(createReport(model, viewIds, new Date())).html;
}

function formatViewSvg(model: Model, viewId: string | undefined): string {
  if (viewId !== undefined && model.views.has(viewId)) return createViewSvg(model, viewId);
  const views = [...model.views.values()].map(({ id, name }) => `  ${id}  ${name}`);
  const actual = viewId === undefined ? 'none' : `"${viewId}"`;
  throw new RangeError(
    `--format svg needs --view with one of these ids, got ${actual}:\n${views.join('\n')}`,
  );
}

/** The function that `--format` and `--view` select. */
export function getFormatter(formatName: string, viewId: string | undefined): Formatter {
  const format = FORMATS.find((name) => name === formatName);
  if (!format)
    throw new RangeError(`--format must be one of ${FORMATS.join(', ')}, got "${formatName}"`);
  if (format === 'svg') return (model) => formatViewSvg(model, viewId);
  if (viewId !== undefined) throw new RangeError(`--view needs --format svg, got "${format}"`);
  return format === 'html' ? formatReport : EXPORT_FORMATS[format].exportModel;
}
