import { formatCount } from '../../../model/wording/wording';
import { countErrors, formatFindingCounts } from '../../checks/findingCounts';
import { useFindings, useFindingsStatus } from '../../checks/useFindings';
import type { ColorName } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';

interface ChecksSummary {
  /** For the footer. It leaves out suggestions, which a sound model has too. */
  text: string;
  detail: string;
  icon: IconName;
  color: ColorName;
}

export function useChecksSummary(): ChecksSummary {
  const findings = useFindings();
  if (useFindingsStatus() === 'unchecked')
    return { text: 'Checking…', detail: 'Checking…', icon: 'time-outline', color: 'mutedText' };
  const detail = formatFindingCounts(findings);
  const errorCount = countErrors(findings);
  if (errorCount > 0) {
    const text = formatCount(errorCount, 'error');
    return { text, detail, icon: 'alert-circle-outline', color: 'error' };
  }
  const text = findings.length > 0 ? 'No errors' : 'No issues';
  return { text, detail, icon: 'checkmark-circle-outline', color: 'primaryText' };
}
