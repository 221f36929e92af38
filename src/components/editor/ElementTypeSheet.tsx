import type { ElementType } from '../../notation/elementTypes';
import { groupByLayer } from '../palette/paletteGroups';
import { PaletteSheet } from '../palette/PaletteSheet';

interface ElementTypeSheetProps {
  title: string;
  types: readonly ElementType[];
  /** Not called for a type that the tier locks. The caller closes the sheet. */
  onSelect(type: ElementType): void;
  onClose(): void;
}

export function ElementTypeSheet({ types, ...props }: ElementTypeSheetProps) {
  return <PaletteSheet groups={groupByLayer(types)} {...props} />;
}
