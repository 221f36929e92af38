import { ProgressDialog } from '../ui/ProgressDialog';
import type { ReportProgress } from './useReport';

/** The conversion to PDF reports no progress, so it has the rest of the bar. */
const DRAWING_SHARE = 0.8;

interface ReportProgressDialogProps {
  progress: ReportProgress;
  onCancel(): void;
}

export function ReportProgressDialog({ progress, onCancel }: ReportProgressDialogProps) {
  const isDrawing = progress.step === 'drawing';
  return (
    <ProgressDialog
      title="Making the report"
      status={isDrawing ? 'Drawing the views…' : 'Laying out the pages…'}
      barLabel="Report progress"
      fraction={(isDrawing ? progress.fraction : 1) * DRAWING_SHARE}
      onCancel={onCancel}
    />
  );
}
