import { PanelHeader } from '../ui/PanelHeader';

export function ChatPanel({ onClose }: { onClose(): void }) {
  return <PanelHeader title="AI chat" onClose={onClose} />;
}
