import type { Tier } from '../model/limits';
import { getFirstView } from '../model/queries/queries';
import type { Model } from '../model/records';
import { formatName } from './naming';
import { parseTranscript } from './parsing/parseTranscript';
import type { Plan } from './plan';
import {
  planAddition,
  planElementDeletion,
  planElementTypeChange,
  planRename,
} from './planning/planElements';
import { Planner } from './planning/planner';
import { planDisconnection, planRelation } from './planning/planRelationships';
import type { Statement } from './statement';

/** About five minutes of speech. */
export const MAX_TRANSCRIPT_LENGTH = 4000;

interface PlanOptions {
  tier: Tier;
  /** The view to build on. Defaults to the first. */
  viewId?: string;
  /** What "it" and "them" mean until the transcript names an element. */
  selectedElementIds?: readonly string[];
}

function planStatement(planner: Planner, statement: Statement): void {
  switch (statement.kind) {
    case 'add':
      return planAddition(planner, statement.mentions);
    case 'relate':
      return planRelation(planner, statement);
    case 'disconnect':
      return planDisconnection(planner, statement);
    case 'rename':
      return planRename(planner, statement.mention, formatName(statement.nameTokens));
    case 'changeType':
      return planElementTypeChange(planner, statement.mention, statement.elementType);
    case 'delete':
      return planElementDeletion(planner, statement.mentions);
    case 'arrange':
      planner.plan.steps.push(statement);
      return;
    case 'retract':
    case 'unknown':
      // The phrase may have introduced an element, so a later "it" must not mean an earlier one.
      planner.antecedents.recentIds.push(undefined);
      Object.assign(planner.antecedents, { subjectIds: [], objectIds: [] });
      return planner.reportProblem({
        code: statement.kind === 'retract' ? 'retracted' : 'notUnderstood',
      });
  }
}

/** What `transcript` would do to `model`, and why any part of it would do nothing. */
export function planTranscript(
  model: Model,
  transcript: string,
  { tier, viewId = getFirstView(model).id, selectedElementIds = [] }: PlanOptions,
): Plan {
  const planner = new Planner(model, tier, viewId, selectedElementIds);
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) {
    planner.reportProblem({ code: 'transcriptTooLong', maxLength: MAX_TRANSCRIPT_LENGTH });
    return planner.plan;
  }
  for (const { text, statement } of parseTranscript(transcript, planner.looseIndex)) {
    planner.phrase = text;
    planStatement(planner, statement);
  }
  return planner.plan;
}
