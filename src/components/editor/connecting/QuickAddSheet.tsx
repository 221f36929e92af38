import { useEditorState } from '../../../context/editorContext';
import type { Point } from '../../../geometry/bounds';
import { getRelatableTypes } from '../../../model/editing/relatedElements';
import { getElementDisplayName } from '../../../model/queries/queries';
import { ELEMENT_TYPES, type ElementType } from '../../../notation/elementTypes';
import { groupByLayer, SHAPE_GROUP, type PaletteGroup } from '../../palette/paletteGroups';
import { PaletteSheet } from '../../palette/PaletteSheet';
import { useNodeCreation } from '../actions/useNodeCreation';

interface QuickAddSheetProps {
  sourceId: string;
  center: Point;
  onClose(): void;
}

function getGroups(sourceType: ElementType | undefined): PaletteGroup[] {
  if (!sourceType) return [...groupByLayer(ELEMENT_TYPES), SHAPE_GROUP];
  const { specificTypes, associationOnlyTypes } = getRelatableTypes(sourceType);
  const associationGroup = { title: 'By association only', types: associationOnlyTypes };
  return [...groupByLayer(specificTypes), associationGroup, SHAPE_GROUP];
}

/** Offers the types of a new node that is connected to `sourceId`. */
export function QuickAddSheet({ sourceId, center, onClose }: QuickAddSheetProps) {
  const { createConnected } = useNodeCreation();
  const source = useEditorState(({ model }) =>
    model.elements.get(model.nodes.get(sourceId)?.elementId),
  );
  return (
    <PaletteSheet
      title={source ? `Connect ${getElementDisplayName(source)} to a new…` : 'Connect to a new…'}
      groups={getGroups(source?.type)}
      onSelect={(type) => {
        onClose();
        createConnected(type, sourceId, center);
      }}
      onClose={onClose}
    />
  );
}
