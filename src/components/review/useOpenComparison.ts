import { createComparisonRequest, type Comparison } from '../../stores/review/reviewRequest';
import { useOpenReview } from './useOpenReview';

/** Returns a function that shows the differences between two models, above the current screen. */
export function useOpenComparison(): (comparison: Comparison) => void {
  const openReview = useOpenReview();
  return (comparison) => openReview(createComparisonRequest(comparison));
}
