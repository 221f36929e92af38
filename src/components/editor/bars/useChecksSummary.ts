import { formatCount } from '../../../model/wording/wording';
import { useFindings, useFindingsStatus } from '../../checks/useFindings';
import type { ColorName } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';

/** The model checks' indicator, in the footer or a phone's menu. */
export function useChecksSummary(): { text: string; icon: IconName; color: ColorName } {
  const findingCount = useFindings().length;
  if (useFindingsStatus() === 'unchecked')
    return { text: 'Checking…', icon: 'time-outline', color: 'mutedText' };
  return findingCount === 0
    ? { text: 'No issues', icon: 'checkmark-circle-outline', color: 'primaryText' }
    : { text: formatCount(findingCount, 'issue'), icon: 'warning-outline', color: 'warning' };
}
