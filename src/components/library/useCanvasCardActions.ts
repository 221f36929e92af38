import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useStores } from '../../context/appContext';
import { useFailureReport } from '../../hooks/useFailureReport';
import { copyModel } from '../../model/templates/copyModel';
import { describeRejection } from '../../model/commands/rejection';
import { createEmptyModel } from '../../model/defaults';
import { MAX_CANVAS_NAME_LENGTH } from '../../model/limits';
import type { Model } from '../../model/records';
import { buildStarterModel } from '../../model/templates/starterModel';
import type { Template } from '../../model/templates/templates';
import { formatCount } from '../../model/wording/wording';
import { RETENTION_DAY_COUNT } from '../../storage/deletionRepository';
import type { CanvasSummary, SaveStatus } from '../../stores/library/canvasSession';

const RETENTION_MESSAGE = `It stays in Recently deleted for at least ${RETENTION_DAY_COUNT} days, with its chats and versions.`;

const DELETION_MESSAGES: Record<SaveStatus, string> = {
  memoryOnly: "Its elements and views are deleted with it. This can't be undone.",
  saving: RETENTION_MESSAGE,
  saved: RETENTION_MESSAGE,
  failed: `What couldn't be saved is lost. The rest stays in Recently deleted for at least ${RETENTION_DAY_COUNT} days.`,
};

export type CanvasCardActions = ReturnType<typeof useCanvasCardActions>;

export function useCanvasCardActions() {
  const stores = useStores();
  const navigation = useNavigation();
  const reportFailure = useFailureReport();

  return useMemo(() => {
    const library = stores.library.getState();
    const feedback = stores.feedback.getState();

    function addCanvas(model: Model): boolean {
      const result = library.addCanvas(model);
      if (result.code === 'canvasLimitReached') feedback.openUpgrade();
      if (result.code === 'elementLimitExceeded') {
        feedback.showToast({
          tone: 'warning',
          title: 'Too large for a free canvas',
          detail: `It is ${formatCount(result.excessElementCount, 'element')} over the limit.`,
          action: { label: 'See Pro', onPress: feedback.openUpgrade },
        });
      }
      return result.code === 'added';
    }

    function openCanvas(canvasId: string): void {
      if (navigation.isFocused()) navigation.navigate('Editor', { canvasId });
    }

    /** The first tap of a double tap moves the focus to the editor, so the second creates nothing. */
    function addAndOpenCanvas(model: Model): void {
      if (navigation.isFocused() && addCanvas(model)) openCanvas(model.canvas.id);
    }

    async function renameCanvas({ id, name: initialValue }: CanvasSummary): Promise<void> {
      const answer = feedback.requestText({
        title: 'Rename canvas',
        label: 'Name',
        initialValue,
        confirmLabel: 'Rename',
        maxLength: MAX_CANVAS_NAME_LENGTH,
        blankError: 'Enter a name for the canvas.',
      });
      // The canvas loads behind the dialog, so that the name applies before a deferred expiry of Pro.
      const [name, editor] = await Promise.all([answer, library.openCanvas(id)]);
      if (name === undefined) return;
      const { execute } = editor.getState();
      const [rejection] = execute([{ type: 'updateCanvas', fields: { name } }]).rejections;
      if (rejection)
        return feedback.showToast({ tone: 'warning', ...describeRejection(rejection) });
      await library.saveCanvas(id);
    }

    async function duplicateCanvas({ id }: CanvasSummary): Promise<void> {
      const { model } = (await library.openCanvas(id)).getState();
      addCanvas(copyModel(model, stores.library.getState().summaries.values()));
    }

    async function deleteCanvas({ id, name, saveStatus }: CanvasSummary): Promise<void> {
      const isConfirmed = await feedback.requestConfirmation({
        title: `Delete “${name}”?`,
        message: DELETION_MESSAGES[saveStatus],
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const isRecoverable = await library.deleteCanvas(id);
      if (!isRecoverable) return;
      const { recoverCanvas } = stores.recentlyDeleted.getState();
      feedback.showToast({
        tone: 'success',
        title: 'Moved to Recently deleted',
        action: {
          label: 'Undo',
          onPress: () => reportFailure("Couldn't restore the canvas", recoverCanvas(id)),
        },
      });
    }

    return {
      openCanvas,
      createCanvas: () =>
        addAndOpenCanvas(createEmptyModel({ gridSize: stores.settings.getState().gridSize })),
      createFromTemplate: (template: Template) =>
        addAndOpenCanvas(buildStarterModel(template, stores.settings.getState().gridSize)),
      renameCanvas: (summary: CanvasSummary) =>
        reportFailure("Couldn't rename the canvas", renameCanvas(summary)),
      duplicateCanvas: (summary: CanvasSummary) =>
        reportFailure("Couldn't duplicate the canvas", duplicateCanvas(summary)),
      deleteCanvas: (summary: CanvasSummary) =>
        reportFailure("Couldn't delete the canvas", deleteCanvas(summary)),
    };
  }, [stores, navigation, reportFailure]);
}
