import { useMemo } from 'react';

import { useEditorState } from '../../context/editorContext';
import { getPaletteGroups, type PaletteGroup } from './paletteGroups';

export function usePaletteGroups(): PaletteGroup[] {
  const viewpoint = useEditorState((state) => state.model.views.get(state.activeViewId)?.viewpoint);
  return useMemo(() => getPaletteGroups(viewpoint), [viewpoint]);
}
