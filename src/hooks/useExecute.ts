import { useCallback } from 'react';

import { useEditor } from '../context/editorContext';
import { describeRejection, type Rejection } from '../model/commands/rejection';
import type { EditorState } from '../stores/editor/editorStore';
import { useFeedback } from './useFeedback';

const TIER_REJECTION_CODES: readonly Rejection['code'][] = [
  'elementLimitReached',
  'elementTypeLocked',
  'readOnly',
];

export function useShowRejection(): (rejection: Rejection) => void {
  const { showToast, openUpgrade } = useFeedback();
  return useCallback(
    (rejection) => {
      const action = TIER_REJECTION_CODES.includes(rejection.code)
        ? { label: 'See Pro', onPress: openUpgrade }
        : undefined;
      showToast({ tone: 'warning', ...describeRejection(rejection), action });
    },
    [showToast, openUpgrade],
  );
}

/** Executes commands on the open canvas and explains the first rejection in a toast. */
export function useExecute(): EditorState['execute'] {
  const editor = useEditor();
  const showRejection = useShowRejection();
  return useCallback(
    (commands, source, options) => {
      const result = editor.getState().execute(commands, source, options);
      const rejection = result.rejections.find(Boolean);
      if (rejection) showRejection(rejection);
      return result;
    },
    [editor, showRejection],
  );
}
