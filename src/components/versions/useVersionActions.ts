import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useRef } from 'react';

import { useStores } from '../../context/appContext';
import { useEditor } from '../../context/editorContext';
import { useShowRejection } from '../../hooks/useExecute';
import { useFailureReport } from '../../hooks/useFailureReport';
import { useFeedback } from '../../hooks/useFeedback';
import { copyModel } from '../../model/templates/copyModel';
import type { RouteParameters } from '../../navigation/routes';
import { renameVersion } from '../../storage/versions/versionRepository';
import { showUndoToast } from '../../stores/editor/undoFeedback';
import { restoreVersion } from '../../stores/library/restoreVersion';
import { useOpenComparison } from '../review/useOpenComparison';
import { VERSION_NAME_REQUEST } from './versionNameRequest';
import { formatVersionTime } from './versionWording';

/** What the user can do with the version that the surrounding screen and editor show. */
export function useVersionActions() {
  const navigation = useNavigation<StackNavigationProp<RouteParameters, 'Version'>>();
  const { canvasId, version } = useRoute<RouteProp<RouteParameters, 'Version'>>().params;
  const { database, library, feedback, entitlement } = useStores();
  const { requestConfirmation, requestText, showToast, openUpgrade } = useFeedback();
  const editor = useEditor();
  const { model } = editor.getInitialState();
  const reportFailure = useFailureReport();
  const showRejection = useShowRejection();
  const openComparison = useOpenComparison();
  const isRestoringRef = useRef(false);

  async function confirmRestore(): Promise<void> {
    const time = formatVersionTime(version, Date.now());
    const isConfirmed = await requestConfirmation({
      title: 'Restore this version?',
      message: `The canvas goes back to ${time}. Its current state is kept as a version, and you can undo the restore.`,
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;

    const result = await restoreVersion(library, canvasId, model);
    switch (result.code) {
      case 'rejected':
        return showRejection(result.rejection);
      case 'unchanged':
        return showToast({ tone: 'info', title: 'The canvas is already the same as this version' });
      case 'saveFailed':
        return showToast({
          tone: 'error',
          title: "Couldn't restore the version",
          detail: "The canvas as it is now couldn't be saved first. Nothing was changed.",
        });
      case 'restored':
        navigation.popTo('Editor', { canvasId });
        showUndoToast(await library.getState().openCanvas(canvasId), feedback, result.stepId, {
          tone: 'success',
          title: 'Version restored',
          detail: `The canvas is as it was on ${time}.`,
        });
    }
  }

  function startRestore(): void {
    if (isRestoringRef.current) return;
    isRestoringRef.current = true;
    const task = confirmRestore().finally(() => (isRestoringRef.current = false));
    reportFailure("Couldn't restore the version", task);
  }

  async function compareWithToday(): Promise<void> {
    const today = (await library.getState().openCanvas(canvasId)).getState().model;
    openComparison({
      title: `Changes since ${formatVersionTime(version, Date.now())}`,
      before: model,
      after: today,
      viewId: editor.getState().activeViewId,
      action: {
        label: 'Restore this version',
        // A restore closes the comparison together with the screens below it.
        run() {
          startRestore();
          return false;
        },
      },
    });
  }

  async function nameVersion(): Promise<void> {
    const name = await requestText({ ...VERSION_NAME_REQUEST, initialValue: version.name ?? '' });
    if (name === undefined) return;
    await renameVersion(database, { canvasId, sequence: version.sequence }, name);
    navigation.setParams({ version: { ...version, name } });
  }

  function copyToNewCanvas(): void {
    if (entitlement.getState().tier === 'free') return openUpgrade();
    const copy = copyModel(model, library.getState().summaries.values());
    library.getState().addCanvas(copy);
    navigation.popToTop();
    navigation.navigate('Editor', { canvasId: copy.canvas.id });
    showToast({ tone: 'success', title: 'Copied to a new canvas', detail: copy.canvas.name });
  }

  return {
    startRestore,
    copyToNewCanvas,
    compareWithToday: () => reportFailure("Couldn't compare the version", compareWithToday()),
    nameVersion: () => reportFailure("Couldn't name the version", nameVersion()),
  };
}
