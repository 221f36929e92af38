import { PanelHeader } from '../ui/PanelHeader';

export function ChecksPanel({ onClose }: { onClose(): void; onNavigate(): void }) {
  return <PanelHeader title="Model checks" onClose={onClose} />;
}
