import { useState } from 'react';

import { useStores } from '../../context/appContext';
import { useEditorState } from '../../context/editorContext';
import type { Bounds } from '../../geometry/bounds';
import { useTier } from '../../hooks/useTier';
import { buildViewTree, listMembers } from '../../model/folders/memberTree';
import { formatCount } from '../../model/wording/wording';
import { countReportItems, MAX_REPORT_ITEM_COUNT } from '../../publishing/report/report';
import { ViewChooser } from '../browse/chooser/ViewChooser';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ReportProgressDialog } from './ReportProgressDialog';
import { useReport, type ReportOutput } from './useReport';

const OUTPUT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'html', label: 'Web page' },
  { value: 'print', label: 'Print' },
] as const;

const OUTPUT_TEXTS = {
  pdf: { verb: 'Export', icon: 'share-outline', hint: 'A4 pages that stay sharp at any zoom.' },
  html: {
    verb: 'Export',
    icon: 'share-outline',
    hint: 'One file that opens offline in any browser.',
  },
  print: { verb: 'Print', icon: 'print-outline', hint: 'The same pages as the PDF, on white.' },
} as const;

const formatNumber = (count: number) => count.toLocaleString('en-GB');

interface ReportSheetProps {
  /** The control that the iPad's share popover points at. */
  anchor: Bounds | undefined;
  onClose(): void;
}

/** Stays open, with its choice of views, after a cancelled or failed report. */
export function ReportSheet({ anchor, onClose }: ReportSheetProps) {
  const { openUpgrade } = useStores().feedback.getInitialState();
  const isFree = useTier() === 'free';
  const model = useEditorState((state) => state.model);
  const [viewIds, setViewIds] = useState<readonly string[]>(() =>
    listMembers(buildViewTree(model)).map(({ id }) => id),
  );
  const [output, setOutput] = useState<ReportOutput>(isFree ? 'print' : 'pdf');
  const { progress, failureAdvice, startReport, cancelReport } = useReport(anchor, onClose);
  const { verb, icon, hint } = OUTPUT_TEXTS[output];
  const isLocked = isFree && output !== 'print';
  const itemCount = countReportItems(model, viewIds);
  const isTooLarge = itemCount > MAX_REPORT_ITEM_COUNT;

  function renderStatus() {
    if (isLocked)
      return (
        <Notice
          tone="info"
          title="Exporting files is part of Pro"
          detail="Printing the report is free."
        />
      );
    if (isTooLarge)
      return (
        <Notice
          tone="warning"
          title="Too much for one report"
          detail={`These views have ${formatNumber(itemCount)} shapes and connectors, and a report holds ${formatNumber(MAX_REPORT_ITEM_COUNT)}. Choose fewer views.`}
        />
      );
    if (failureAdvice)
      return <Notice tone="error" title="Couldn't make the report" detail={failureAdvice} />;
    return (
      <AppText variant="caption" color="mutedText">
        Each view with its legend, description and elements. {hint}
      </AppText>
    );
  }

  return (
    <>
      <ViewChooser
        title="Report"
        initialViewIds={viewIds}
        initialStep="choice"
        confirmIcon={isLocked ? 'lock-closed-outline' : icon}
        isConfirmDisabled={isTooLarge && !isLocked}
        getConfirmLabel={(count) =>
          isLocked ? 'See Pro' : `${verb} ${formatCount(count, 'view')}`
        }
        onChange={setViewIds}
        onConfirm={(chosenIds) => (isLocked ? openUpgrade() : void startReport(chosenIds, output))}
        onClose={onClose}
      >
        <SegmentedControl
          label="Format"
          options={OUTPUT_OPTIONS}
          value={output}
          onChange={setOutput}
        />
        {renderStatus()}
      </ViewChooser>
      {progress && <ReportProgressDialog progress={progress} onCancel={cancelReport} />}
    </>
  );
}
