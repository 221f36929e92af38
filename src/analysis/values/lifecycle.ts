import { getNameKey } from '../../model/identity';

export type LifecycleStage = 'planned' | 'active' | 'phasingOut' | 'retired';

const WORDS_BY_STAGE: Record<LifecycleStage, string[]> = {
  planned: ['plan', 'planned', 'proposed', 'phase in', 'pilot', 'in development', 'target'],
  active: ['active', 'live', 'production', 'in production', 'in use', 'operational', 'current'],
  phasingOut: ['phase out', 'phasing out', 'deprecated', 'legacy', 'sunset', 'retiring'],
  retired: ['end of life', 'eol', 'retired', 'decommissioned', 'obsolete', 'inactive'],
};

const STAGES_BY_WORD = new Map(
  Object.entries(WORDS_BY_STAGE).flatMap(([stage, words]) =>
    words.map((word) => [word, stage as LifecycleStage]),
  ),
);

/** The stage that a property value such as "Phase-out" names. */
export function getLifecycleStage(value: string): LifecycleStage | undefined {
  return STAGES_BY_WORD.get(getNameKey(value.replace(/[-_]/g, ' ')));
}
