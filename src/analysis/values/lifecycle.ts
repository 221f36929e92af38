import { getNameKey } from '../../model/identity';

export type LifecycleStage = 'planned' | 'active' | 'phasingOut' | 'retired';

const WORDS_BY_STAGE: Record<LifecycleStage, string[]> = {
  planned: ['proposed', 'plan', 'planned', 'target', 'in development', 'pilot', 'phase in'],
  active: ['active', 'live', 'production', 'in production', 'in use', 'operational', 'current'],
  phasingOut: ['phase out', 'phasing out', 'deprecated', 'legacy', 'sunset', 'retiring'],
  retired: ['end of life', 'eol', 'retired', 'decommissioned', 'obsolete', 'inactive'],
};

const STAGES_BY_WORD = new Map(
  Object.entries(WORDS_BY_STAGE).flatMap(([stage, words]) =>
    words.map((word) => [word, stage as LifecycleStage]),
  ),
);

const WORDS = [...STAGES_BY_WORD.keys()];

function getWord(value: string): string {
  return getNameKey(value.replace(/[-_]/g, ' '));
}

/** Ascends with the lifecycle, also within a stage. It is highest for a value that names no stage. */
export function getLifecycleRank(value: string): number {
  const index = WORDS.indexOf(getWord(value));
  return index < 0 ? WORDS.length : index;
}

/** The stage that a property value such as "Phase-out" names. */
export function getLifecycleStage(value: string): LifecycleStage | undefined {
  return STAGES_BY_WORD.get(getWord(value));
}
