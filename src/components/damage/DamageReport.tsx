import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { useEditor, useEditorState } from '../../context/editorContext';
import { useFeedback } from '../../hooks/useFeedback';
import { copyModel } from '../../model/templates/copyModel';
import { ImportNoticeRow } from '../exchange/ImportNoticeRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog, DialogActions } from '../ui/Dialog';
import { getDamageNotices } from './damageNotices';

/** Says, each time a damaged canvas opens, what was set aside and what was repaired. */
export function DamageReport() {
  const navigation = useNavigation();
  const editor = useEditor();
  const { library } = useStores();
  const { showToast, openUpgrade } = useFeedback();
  const canvasId = useEditorState((state) => state.model.canvas.id);
  const damages = useStore(library, (state) => state.summaries.get(canvasId)?.damages);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!damages || isDismissed) return null;

  function openRepairedCopy(): void {
    setIsDismissed(true);
    const { addCanvas, summaries } = library.getState();
    const result = addCanvas(copyModel(editor.getState().model, summaries.values()));
    if (result.code !== 'added') return openUpgrade();
    navigation.dispatch(StackActions.replace('Editor', { canvasId: result.canvasId }));
    showToast({
      tone: 'success',
      title: 'Repaired copy created',
      detail: 'The damaged canvas is still in your list, with its chat.',
    });
  }

  return (
    <Dialog title="Part of this canvas is damaged" onCancel={() => setIsDismissed(true)}>
      <AppText color="mutedText">
        Everything else has opened. What was set aside stays on this device as it is, but isn't
        shown or exported.
      </AppText>
      <RowGroup>
        {getDamageNotices(damages).map((notice) => (
          <ImportNoticeRow key={notice.title} notice={notice} />
        ))}
      </RowGroup>
      <DialogActions>
        <Button label="Make a repaired copy" onPress={openRepairedCopy} />
        <Button label="Continue" variant="primary" onPress={() => setIsDismissed(true)} />
      </DialogActions>
    </Dialog>
  );
}
