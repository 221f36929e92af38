import { PanelHeader } from '../ui/PanelHeader';

export function FindPanel({ onClose }: { onClose(): void; onNavigate(): void }) {
  return <PanelHeader title="Find" onClose={onClose} />;
}
