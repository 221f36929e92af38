import type { StyleProp, ViewStyle } from 'react-native';

import { useStores } from '../../../context/appContext';
import { useEditorState } from '../../../context/editorContext';
import { Notice } from '../../ui/Notice';
import { SAVE_FAILURE } from '../actions/useSaveCanvas';
import { useSaveStatus } from '../bars/useSaveStatus';

/** Renders nothing unless the canvas's last save failed. */
export function SaveFailureNotice(props: { isFloating?: boolean; style: StyleProp<ViewStyle> }) {
  const { library } = useStores();
  const canvasId = useEditorState((state) => state.model.canvas.id);
  if (useSaveStatus() !== 'failed') return null;
  const action = { label: 'Retry', onPress: () => library.getState().saveCanvas(canvasId) };
  return <Notice {...SAVE_FAILURE} action={action} {...props} />;
}
