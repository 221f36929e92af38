import type { PausableTask } from '../../../tasks/pausableTask';
import type { Command } from '../../../model/commands/command';
import type { Tier } from '../../../model/limits';
import { appendToGroup } from '../../../model/queries/references';
import type { Model } from '../../../model/records';
import { hasKeyColumn } from '../columns';
import { parseElementType, parseRelationshipType } from '../typeCells';
import { planElementRow } from './planElementRow';
import { planRelationshipRow } from './planRelationshipRow';
import { RowDraft } from './rowDraft';
import { listDataRows, type RowOptions } from './rowOptions';
import { RowFaultError, type RowOutcome, type RowResult, type RowStatus } from './rowOutcome';
import { createRowParser, type ParsedRow } from './rowValues';

/** The first row of Archi's elements.csv describes the model itself. */
const ARCHI_MODEL_TYPE = /^archimatemodel$/i;

/** Rows that may rename an element come before those that match by name, and relationships last. */
const PHASES = ['identifiedElements', 'namedElements', 'relationships'] as const;

type Phase = (typeof PHASES)[number];

export interface RowPlan {
  /** The model that `commands` apply to without a rejection. */
  model: Model;
  commands: readonly Command[];
  /** In the order of the rows. */
  outcomes: Record<RowStatus, RowOutcome[]>;
}

function isRelationshipRow({ type, source, target }: ParsedRow): boolean {
  if (parseElementType(type)) return false;
  return source !== '' || target !== '' || parseRelationshipType(type) !== undefined;
}

function getPhase(model: Model, row: ParsedRow): Phase {
  if (isRelationshipRow(row)) return 'relationships';
  return model.elements.has(row.id) ? 'identifiedElements' : 'namedElements';
}

function getName(rowDraft: RowDraft, idOrName: string): string {
  return rowDraft.findConcept(idOrName)?.name || idOrName;
}

function getRowTitle(rowDraft: RowDraft, row: ParsedRow, phase: Phase): string {
  if (phase === 'relationships' && (row.source || row.target))
    return `${getName(rowDraft, row.source) || '?'} → ${getName(rowDraft, row.target) || '?'}`;
  return row.name || getName(rowDraft, row.id) || 'Without a name';
}

/** What the rows would do to `model`. A refused row changes nothing, and the others still apply. */
export function* planRows(model: Model, options: RowOptions, tier: Tier): PausableTask<RowPlan> {
  const parseRow = createRowParser(options);
  const rowsByPhase = new Map<Phase, ParsedRow[]>();
  const listedIds = new Set<string>();
  const sheetRows = hasKeyColumn(options.columns) ? listDataRows(options) : [];
  for (const sheetRow of sheetRows) {
    const row = parseRow(sheetRow);
    if (ARCHI_MODEL_TYPE.test(row.type)) continue;
    appendToGroup(rowsByPhase, getPhase(model, row), row);
    listedIds.add(row.id);
    yield 0;
  }
  const rowDraft = new RowDraft(model, listedIds, tier);

  function planRow(row: ParsedRow, phase: Phase): RowResult {
    try {
      if (row.hasExtraCells) throw new RowFaultError({ code: 'extraCells' });
      return phase === 'relationships'
        ? planRelationshipRow(rowDraft, row, options.relationshipType)
        : planElementRow(rowDraft, row, options.elementType);
    } catch (error) {
      if (error instanceof RowFaultError) return { status: 'refused', fault: error.fault };
      throw error;
    }
  }

  const planned: RowOutcome[] = [];
  for (const phase of PHASES) {
    for (const row of rowsByPhase.get(phase) ?? []) {
      const title = getRowTitle(rowDraft, row, phase);
      planned.push({ rowNumber: row.number, title, ...planRow(row, phase) });
      yield planned.length / sheetRows.length;
    }
  }
  planned.sort((first, second) => first.rowNumber - second.rowNumber);
  const outcomes: RowPlan['outcomes'] = { added: [], changed: [], unchanged: [], refused: [] };
  for (const outcome of planned) outcomes[outcome.status].push(outcome);
  return { model, commands: rowDraft.commands, outcomes };
}
