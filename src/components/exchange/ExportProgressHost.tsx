import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { ProgressDialog } from '../ui/ProgressDialog';

const STATUSES = { exchange: 'Writing the exchange file…', archi: 'Writing the Archi file…' };

export function ExportProgressHost() {
  const progress = useStore(useStores().feedback, (state) => state.exportProgress);
  if (!progress) return null;
  return (
    <ProgressDialog
      title="Exporting"
      status={STATUSES[progress.format]}
      barLabel="Export progress"
      fraction={progress.fraction}
      onCancel={progress.cancel}
    />
  );
}
