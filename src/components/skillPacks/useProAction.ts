import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';

/** Wraps an action so that on the free tier it opens the Upgrade sheet instead. */
export function useProAction(): (action: () => unknown) => () => void {
  const tier = useTier();
  const { openUpgrade } = useFeedback();
  return (action) => (tier === 'pro' ? () => void action() : openUpgrade);
}
