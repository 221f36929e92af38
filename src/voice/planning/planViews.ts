import { isSameName } from '../../model/identity';
import { createId } from '../../model/ids';
import type { ArrangeAlgorithm } from '../statement';
import type { Planner } from './planner';

/** What the transcript adds afterwards goes on this view. One with the same name is reused. */
export function planView(planner: Planner, spokenName: string): void {
  const key = `view|${spokenName}`;
  if (planner.skipDroppedStep(key)) return;
  const name = planner.edits.get(key)?.name ?? spokenName;
  const existing = planner.draft.views.getAll().find((view) => isSameName(view.name, name));
  const id = existing?.id ?? createId();
  if (!existing && !planner.tryCommands([{ type: 'createView', id, fields: { name } }])) return;
  planner.plan.viewId = id;
  planner.antecedents.record([], []);
  planner.addStep({ kind: 'addView', key, name, isExisting: existing !== undefined });
}

export function planNote(planner: Planner, text: string): void {
  const key = `note|${text}`;
  if (planner.skipDroppedStep(key)) return;
  const { noteTexts } = planner.getAdditions();
  if (!noteTexts.includes(text)) noteTexts.push(text);
  planner.antecedents.record([], []);
  planner.addStep({ kind: 'addNote', key, text });
}

export function planArrangement(planner: Planner, algorithm: ArrangeAlgorithm): void {
  const key = `arrange|${algorithm}`;
  if (planner.skipDroppedStep(key)) return;
  planner.getAdditions().algorithm = algorithm;
  planner.addStep({ kind: 'arrange', key, algorithm });
}
