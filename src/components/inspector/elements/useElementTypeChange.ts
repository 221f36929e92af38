import { useEditor } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import type { ElementType } from '../../../notation/elementTypes';
import { getTypeChangeConfirmation } from './elementTypeChange';

/** Changes an element's type, after a confirmation when relationships would become invalid. */
export function useElementTypeChange(): (id: string, elementType: ElementType) => Promise<void> {
  const editor = useEditor();
  const execute = useExecute();
  const { requestConfirmation } = useFeedback();
  return async (id, elementType) => {
    const { model, tier } = editor.getState();
    const confirmation = getTypeChangeConfirmation(model, tier, id, elementType);
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    execute([{ type: 'changeElementType', id, elementType, shouldConvertRelationships: true }]);
  };
}
