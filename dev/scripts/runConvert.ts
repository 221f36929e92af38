import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DEFAULT_IMPACT_RULE } from '../../src/analysis/impact/impactRule';
import { traceImpact } from '../../src/analysis/impact/traceImpact';
import { importModel, type ImportedFile } from '../../src/exchange/importModel';
import type { BaseCandidate } from '../../src/exchange/merging/findBase';
import { matchIds } from '../../src/exchange/merging/matchIds';
import { prepareMerge } from '../../src/exchange/merging/prepareMerge';
import { describeRefusal, RefusalError } from '../../src/exchange/refusal';
import { formatNotice } from '../../src/exchange/report';
import { computeLayout } from '../../src/layout/layoutView';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { runChecks } from '../../src/model/checks/runChecks';
import { applyMerge } from '../../src/model/merge/applyMerge';
import type { Model } from '../../src/model/records';
import { describeConflict } from '../../src/model/wording/conflictWording';
import { applyRows, parseTypeArgument } from './applyRows';
import { getFormatter } from './outputFormats';

const USAGE =
  'Usage: npm run -s convert -- FILE... [--report | --check | --impact ID] [--layout layered|nested|grid] [--format exchange|archi|html | --format svg --view ID] [--merge THEIRS [--base BASE]] [--rows SHEET [--type TYPE]]';
const REFUSAL_EXIT_CODE = 2;

function parseArguments(scriptArguments: string[]) {
  const { values, positionals } = parseArgs({
    args: scriptArguments,
    allowPositionals: true,
    options: {
      report: { type: 'boolean' },
      check: { type: 'boolean' },
      impact: { type: 'string' },
      layout: { type: 'string' },
      merge: { type: 'string' },
      base: { type: 'string' },
      rows: { type: 'string' },
      type: { type: 'string' },
      format: { type: 'string', default: 'exchange' },
      view: { type: 'string' },
    },
  });
  if (positionals.length === 0) throw new RangeError('expected a FILE, got none');
  const formatModel = getFormatter(values.format, values.view);
  const algorithm = (['layered', 'nested', 'grid'] as const).find((name) => name === values.layout);
  if (values.layout !== undefined && !algorithm)
    throw new RangeError(`--layout must be layered, nested or grid, got "${values.layout}"`);
  if (values.base !== undefined && values.merge === undefined)
    throw new RangeError('--base needs --merge');
  if (values.type !== undefined && values.rows === undefined)
    throw new RangeError('--type needs --rows');
  const rowType = parseTypeArgument(values.type);
  const [merge, base, rows] = [values.merge, values.base, values.rows].map((path) =>
    path === undefined ? undefined : readFileSync(path),
  );
  const files = positionals.map((path) => readFileSync(path));
  return { ...values, algorithm, formatModel, files, merge, base, rows, rowType };
}

function layOutViews(model: Model, algorithm: 'layered' | 'nested' | 'grid'): Model {
  const commands = [...model.views.keys()].map((id) => computeLayout(model, id, { algorithm }));
  return applyCommands(model, commands, 'pro').model;
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, undefined, 2));
}

function printImpact(model: Model, id: string): void {
  if (!model.elements.has(id))
    throw new RangeError(`--impact must be the id of an element, got "${id}"`);
  const { entries } = traceImpact(model, id, DEFAULT_IMPACT_RULE);
  printJson(entries.map(({ elementId, depth }) => ({ elementId, depth })));
}

/** Throws a RefusalError for a file that the app refuses. */
function importFile(content: Uint8Array | readonly Uint8Array[]): ImportedFile {
  const result = importModel(content);
  if (result.code === 'refused') throw new RefusalError(result.refusal);
  return result;
}

/** Takes every change, and keeps the value of `ours` in a conflict. */
function mergeFile(ours: Model, content: Uint8Array, baseContent?: Uint8Array): Model {
  const file = importFile(content);
  const candidates: BaseCandidate[] = baseContent
    ? [{ model: matchIds(importFile(baseContent).model, [ours]), origin: 'import' }]
    : [];
  const { plan } = prepareMerge(ours, file, candidates);
  const { model, convertedIds, removedConnections } = applyMerge(plan, plan.changes);
  for (const notice of file.report.notices) console.error(`THEIRS: ${formatNotice(notice)}`);
  if (baseContent && !plan.base) console.error('BASE is another model, and was not used.');
  for (const conflict of plan.conflicts) {
    const { title, detail, ours: kept, theirs } = describeConflict(plan, conflict);
    console.error(
      `Conflict in ${title} (${conflict.subject.id}): ${detail}. FILE: ${kept}. THEIRS: ${theirs}.`,
    );
  }
  for (const id of convertedIds) console.error(`Relationship ${id} became an association.`);
  for (const { id } of removedConnections)
    console.error(`Connection ${id} was removed, because its relationship has other ends.`);
  return model;
}

async function convertFile({
  files,
  merge,
  base,
  rows,
  rowType,
  algorithm,
  formatModel,
  ...flags
}: ReturnType<typeof parseArguments>): Promise<void> {
  const result = importFile(files);
  const { notices, ...counts } = result.report;
  const messages = notices.map(formatNotice);
  if (flags.report) return printJson({ ...counts, messages });
  for (const message of messages) console.error(message);
  const merged = merge ? mergeFile(result.model, merge, base) : result.model;
  const filled = rows ? await applyRows(merged, rows, rowType) : merged;
  const model = algorithm ? layOutViews(filled, algorithm) : filled;
  if (flags.impact !== undefined) return printImpact(model, flags.impact);
  if (flags.check)
    printJson(
      runChecks(model).map(({ rule, recordIds, message }) => ({ rule, recordIds, message })),
    );
  else process.stdout.write(formatModel(model));
}

/** Prints the result, and resolves with the exit code. */
export async function runConvert(scriptArguments: string[]): Promise<number> {
  try {
    await convertFile(parseArguments(scriptArguments));
    return 0;
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
      return 1;
    }
    const { cause, advice } = describeRefusal(error.refusal);
    console.error(`${cause} ${advice}`);
    return REFUSAL_EXIT_CODE;
  }
}
