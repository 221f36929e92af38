import type { Tier } from '../model/limits';
import { getFirstView } from '../model/queries/queries';
import type { Model } from '../model/records';
import { parseTranscript } from './grammar/parseTranscript';
import { formatName } from './naming';
import type { Plan, StepEdits } from './plan';
import { planAddition } from './planning/planAdditions';
import {
  planDescription,
  planElementTypeChange,
  planProperty,
  planRename,
} from './planning/planChanges';
import {
  planDisconnection,
  planElementDeletion,
  planRemovalFromView,
} from './planning/planDeletions';
import { Planner } from './planning/planner';
import { planChain, planRelations } from './planning/planRelationships';
import { planArrangement, planNote, planView } from './planning/planViews';
import type { Statement } from './statement';

/** About five minutes of speech. */
export const MAX_TRANSCRIPT_LENGTH = 4000;

interface PlanOptions {
  tier: Tier;
  /** The view to build on. Defaults to the first. */
  viewId?: string;
  /** What "it" and "them" mean until the transcript names an element. */
  selectedElementIds?: readonly string[];
  edits?: StepEdits;
}

function planStatement(planner: Planner, statement: Statement): void {
  switch (statement.kind) {
    case 'add':
      return planAddition(planner, statement.mentions, statement.isCommand ?? false);
    case 'relate':
      return planRelations(planner, statement.relations);
    case 'chain':
      return planChain(planner, statement.meanings);
    case 'disconnect':
      return planDisconnection(planner, statement.relation);
    case 'rename':
      return planRename(planner, statement.mention, formatName(statement.nameTokens));
    case 'changeType':
      return planElementTypeChange(planner, statement.mention, statement.elementType);
    case 'setProperty':
      return planProperty(planner, statement);
    case 'describe':
      return planDescription(planner, statement.mention, statement.description);
    case 'delete':
      return planElementDeletion(planner, statement.mentions);
    case 'removeFromView':
      return planRemovalFromView(planner, statement.mentions);
    case 'addView':
      return planView(planner, statement.name);
    case 'addNote':
      return planNote(planner, statement.text);
    case 'arrange':
      return planArrangement(planner, statement.algorithm);
    case 'retract':
      throw new RangeError('statement.kind "retract" must be resolved by parseTranscript');
    case 'omit':
      // The phrase may have introduced an element, so a later "it" must not mean an earlier one.
      if (statement.reason !== 'ignoredDetail') planner.antecedents.record([], []);
      return planner.reportProblem({ code: statement.reason });
  }
}

/** What `transcript` would do to `model`, and why any part of it would do nothing. */
export function planTranscript(
  model: Model,
  transcript: string,
  {
    tier,
    viewId = getFirstView(model).id,
    selectedElementIds = [],
    edits = new Map(),
  }: PlanOptions,
): Plan {
  const planner = new Planner(model, { tier, viewId, selectedElementIds, edits });
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    planner.reportProblem({ code: 'transcriptTooLong', maxLength: MAX_TRANSCRIPT_LENGTH });
    return planner.plan;
  }
  const clauses = parseTranscript(transcript, planner.looseIndex);
  clauses.forEach(({ text, statement }, index) => {
    planner.laterStatements = clauses.slice(index + 1).map((clause) => clause.statement);
    planner.planClause(text, () => planStatement(planner, statement));
  });
  return planner.plan;
}
