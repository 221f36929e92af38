import { PanelHeader } from '../ui/PanelHeader';

export function ViewsPanel({ onClose }: { onClose(): void; onShowDetails(): void }) {
  return <PanelHeader title="Views" onClose={onClose} />;
}
