import { createSheetRefusal } from '../../src/exchange/refusal';
import { hasKeyColumn } from '../../src/exchange/spreadsheets/columns';
import { planRows } from '../../src/exchange/spreadsheets/plan/planRows';
import { createRowOptions } from '../../src/exchange/spreadsheets/plan/rowOptions';
import { describeOutcome } from '../../src/exchange/spreadsheets/plan/rowWording';
import { readSheets } from '../../src/exchange/spreadsheets/read/readSheets';
import { parseElementType } from '../../src/exchange/spreadsheets/typeCells';
import { runTask } from '../../src/tasks/pausableTask';
import { applyCommands } from '../../src/model/commands/applyCommands';
import type { Model } from '../../src/model/records';
import type { ElementType } from '../../src/notation/elementTypes';

export function parseTypeArgument(text: string | undefined): ElementType | undefined {
  if (text === undefined) return undefined;
  const type = parseElementType(text);
  if (!type) throw new RangeError(`--type must be an element type, got "${text}"`);
  return type;
}

/** Reports on stderr. Rejects with a RefusalError for a spreadsheet that the app refuses. */
export async function applyRows(
  model: Model,
  content: Uint8Array,
  elementType: ElementType | undefined,
): Promise<Model> {
  const { sheets, defaultSheet } = await readSheets(content);
  const options = createRowOptions(defaultSheet, elementType);
  if (!hasKeyColumn(options.columns)) throw createSheetRefusal({ code: 'noKeyColumn' });
  const { commands, outcomes } = runTask(planRows(model, options, 'pro'));

  if (sheets.length > 1) console.error(`Only the sheet "${defaultSheet.name}" was read.`);
  for (const outcome of outcomes.refused)
    console.error(`Row ${outcome.rowNumber} is refused: ${describeOutcome(outcome)}`);
  const counts = Object.entries(outcomes).map(([status, { length }]) => `${length} ${status}`);
  console.error(`Rows: ${counts.join(', ')}.`);
  return applyCommands(model, commands, 'pro', { isAtomic: true }).model;
}
