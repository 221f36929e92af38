import { useEditorState } from '../../../context/editorContext';
import { getRelatableTypes } from '../../../model/editing/relatedElements';
import { getElementDisplayName } from '../../../model/queries/queries';
import { ELEMENT_TYPES, type ElementType } from '../../../notation/elementTypes';
import { groupByLayer, SHAPE_GROUP, type PaletteGroup } from '../../palette/paletteGroups';
import { PaletteSheet } from '../../palette/PaletteSheet';
import { useQuickAdd } from './useQuickAdd';

interface QuickAddSheetProps {
  sourceId: string | undefined;
  onClose(): void;
}

function getGroups(sourceType: ElementType | undefined): PaletteGroup[] {
  if (!sourceType) return [...groupByLayer(ELEMENT_TYPES), SHAPE_GROUP];
  const { specificTypes, associationOnlyTypes } = getRelatableTypes(sourceType);
  const associationGroup = { title: 'By association only', types: associationOnlyTypes };
  return [...groupByLayer(specificTypes), associationGroup, SHAPE_GROUP];
}

/** Offers every type for the node that was just added, first those that fit `sourceId`. */
export function QuickAddSheet({ sourceId, onClose }: QuickAddSheetProps) {
  const { correctElement } = useQuickAdd();
  const source = useEditorState(({ model }) =>
    model.elements.get(model.nodes.get(sourceId)?.elementId),
  );
  return (
    <PaletteSheet
      title={source ? `Connect ${getElementDisplayName(source)} to a new…` : 'Choose a type'}
      groups={getGroups(source?.type)}
      onSelect={(type) => {
        onClose();
        correctElement(type);
      }}
      onClose={onClose}
    />
  );
}
