import { useMemo } from 'react';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import type { AppearanceSettings } from '../../../model/appearance/appearanceSettings';
import {
  buildAppearanceCommands,
  getSharedAppearance,
  type SharedAppearance,
} from '../../../model/editing/appearanceEditing';

export interface AppearanceControls extends SharedAppearance {
  itemIds: readonly string[];
  changeSettings(change: AppearanceSettings): void;
}

/** The appearance that these nodes and connections share, and the way to change it. */
export function useAppearance(itemIds: readonly string[]): AppearanceControls {
  const editor = useEditor();
  const execute = useExecute();
  const model = useEditorState((state) => state.model);
  const shared = useMemo(() => getSharedAppearance(model, itemIds), [model, itemIds]);
  return {
    ...shared,
    itemIds,
    changeSettings: (change) =>
      execute(buildAppearanceCommands(editor.getState().model, itemIds, change)),
  };
}
