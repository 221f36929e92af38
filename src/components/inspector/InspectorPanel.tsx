import { PanelHeader } from '../ui/PanelHeader';

export function InspectorPanel({ onClose }: { onClose(): void }) {
  return <PanelHeader title="Details" onClose={onClose} />;
}
