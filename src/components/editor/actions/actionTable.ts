import type { MenuItem } from '../../../stores/app/feedbackStore';
import { useAnnotationActions } from './table/annotationActions';
import { useAppearanceActions } from './table/appearanceActions';
import { useArrangementActions } from './table/arrangementActions';
import { useAssistantActions } from './table/assistantActions';
import { useCanvasActions } from './table/canvasActions';
import { useClipboardActions } from './table/clipboardActions';
import { useConnectorActions } from './table/connectorActions';
import { useDeletionActions } from './table/deletionActions';
import { useHistoryActions } from './table/historyActions';
import { useImpactActions } from './table/impactActions';
import { useKeyboardActions } from './table/keyboardActions';
import { useMergeActions } from './table/mergeActions';
import { useNavigationActions } from './table/navigationActions';
import { useNudgeActions } from './table/nudgeActions';
import { READING_ACTIONS } from './table/readingActions';
import { useSavedTableActions } from './table/savedTableActions';
import { useSelectionActions } from './table/selectionActions';
import { useSharingActions } from './table/sharingActions';
import { useSpreadsheetActions } from './table/spreadsheetActions';
import { useSketchActions } from './table/sketchActions';

/** Every action of the editor, by id. `actionLists.ts` says where each is listed. */
export function useActionTable(getLayoutItems: () => MenuItem[]) {
  return {
    ...READING_ACTIONS,
    ...useHistoryActions(),
    ...useAnnotationActions(),
    ...useAppearanceActions(),
    ...useArrangementActions(getLayoutItems),
    ...useAssistantActions(),
    ...useCanvasActions(),
    ...useClipboardActions(),
    ...useConnectorActions(),
    ...useDeletionActions(),
    ...useImpactActions(),
    ...useKeyboardActions(),
    ...useMergeActions(),
    ...useNavigationActions(),
    ...useNudgeActions(),
    ...useSavedTableActions(),
    ...useSelectionActions(),
    ...useSharingActions(),
    ...useSpreadsheetActions(),
    ...useSketchActions(),
  };
}

export type ActionId = keyof ReturnType<typeof useActionTable>;
