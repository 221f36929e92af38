import type { RowFault } from '../../exchange/spreadsheets/plan/rowOutcome';
import { useFeedback } from '../../hooks/useFeedback';
import { FREE_MAX_ELEMENT_COUNT } from '../../model/limits';
import { formatCount } from '../../model/wording/wording';
import type { RowPreview } from '../../stores/rows/rowImportStore';
import { Notice } from '../ui/Notice';
import { listElementTypeItems, type ChangeOptions } from './optionMenus';

function isTierFault(fault: RowFault): boolean {
  return (
    fault.code === 'rejected' &&
    (fault.rejection.code === 'elementLimitReached' || fault.rejection.code === 'elementTypeLocked')
  );
}

interface PreviewNoticesProps {
  preview: RowPreview;
  onChange: ChangeOptions;
}

/** What concerns many rows at once, with its remedy. */
export function PreviewNotices({ preview, onChange }: PreviewNoticesProps) {
  const { showMenu, openUpgrade } = useFeedback();
  const { added, changed, refused } = preview.plan.outcomes;
  const faults = refused.flatMap((outcome) => ('fault' in outcome ? [outcome.fault] : []));
  const untypedCount = faults.filter(({ code }) => code === 'missingType').length;
  const overTierCount = faults.filter(isTierFault).length;
  const chooseType = () =>
    showMenu({ anchor: undefined, items: listElementTypeItems(preview.options, onChange) });

  return (
    <>
      {preview.isRefreshed && (
        <Notice
          tone="warning"
          title="The canvas changed in the meantime"
          detail="Nothing was imported yet. Check the preview, and import again."
        />
      )}
      {untypedCount > 0 && (
        <Notice
          tone="info"
          title={`${formatCount(untypedCount, 'new row')} without a type`}
          detail="Say which kind of element this list holds."
          action={{ label: 'Choose a type', onPress: chooseType }}
        />
      )}
      {overTierCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(overTierCount, 'row')} beyond the free tier`}
          detail={`A free canvas holds ${FREE_MAX_ELEMENT_COUNT} elements, from the core palette.`}
          action={{ label: 'See Pro', onPress: openUpgrade }}
        />
      )}
      {added.length + changed.length + refused.length === 0 && (
        <Notice tone="success" title="Up to date" detail="The canvas already has all these rows." />
      )}
    </>
  );
}
