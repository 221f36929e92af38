import type { ElementType } from '../../notation/elementTypes';
import { Sheet } from '../ui/Sheet';

interface ElementTypeSheetProps {
  title: string;
  types: readonly ElementType[];
  onSelect(type: ElementType): void;
  onClose(): void;
}

export function ElementTypeSheet({ title, onClose }: ElementTypeSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {null}
    </Sheet>
  );
}
