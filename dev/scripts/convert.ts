import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { EXPORT_FORMATS, MODEL_FORMATS } from '../../src/exchange/exportFormats';
import { importModel } from '../../src/exchange/importModel';
import { describeRefusal } from '../../src/exchange/refusal';
import { formatNotice } from '../../src/exchange/report';
import { computeLayout } from '../../src/layout/layoutView';
import { applyCommands } from '../../src/model/commands/applyCommands';
import { runChecks } from '../../src/model/checks/runChecks';
import type { Model } from '../../src/model/records';

const USAGE =
  'Usage: npm run -s convert -- FILE... [--report | --check] [--layout layered|grid] [--format exchange|archi]';
const REFUSAL_EXIT_CODE = 2;

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      report: { type: 'boolean' },
      check: { type: 'boolean' },
      layout: { type: 'string' },
      format: { type: 'string', default: 'exchange' },
    },
  });
  if (positionals.length === 0) throw new RangeError('expected a FILE, got none');
  const format = MODEL_FORMATS.find((name) => name === values.format);
  if (!format) throw new RangeError(`--format must be exchange or archi, got "${values.format}"`);
  const algorithm = (['layered', 'grid'] as const).find((name) => name === values.layout);
  if (values.layout !== undefined && !algorithm)
    throw new RangeError(`--layout must be layered or grid, got "${values.layout}"`);
  return { ...values, algorithm, format, files: positionals.map((path) => readFileSync(path)) };
}

function layOutViews(model: Model, algorithm: 'layered' | 'grid'): Model {
  const commands = [...model.views.keys()].map((id) => computeLayout(model, id, { algorithm }));
  return applyCommands(model, commands, 'pro').model;
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, undefined, 2));
}

function convertFile({
  files,
  algorithm,
  format,
  ...flags
}: ReturnType<typeof parseArguments>): number {
  const result = importModel(files);
  if (result.code === 'refused') {
    const { cause, advice } = describeRefusal(result.refusal);
    console.error(`${cause} ${advice}`);
    return REFUSAL_EXIT_CODE;
  }

  const { notices, ...counts } = result.report;
  const messages = notices.map(formatNotice);
  if (flags.report) {
    printJson({ ...counts, messages });
    return 0;
  }
  for (const message of messages) console.error(message);
  const model = algorithm ? layOutViews(result.model, algorithm) : result.model;
  if (flags.check)
    printJson(
      runChecks(model).map(({ rule, recordIds, message }) => ({ rule, recordIds, message })),
    );
  else process.stdout.write(EXPORT_FORMATS[format].exportModel(model));
  return 0;
}

function runScript(): number {
  let options: ReturnType<typeof parseArguments>;
  try {
    options = parseArguments();
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
    return 1;
  }
  return convertFile(options);
}

process.exitCode = runScript();
