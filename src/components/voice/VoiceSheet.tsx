import type { Point } from '../../geometry/bounds';
import { Sheet } from '../ui/Sheet';

interface VoiceSheetProps {
  onClose(): void;
  onSentToAgent(): void;
  getPlacementPoint(): Point;
}

export function VoiceSheet({ onClose }: VoiceSheetProps) {
  return (
    <Sheet title="Voice builder" onClose={onClose}>
      {null}
    </Sheet>
  );
}
