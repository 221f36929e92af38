import { useStores } from '../../context/appContext';
import { useFailureReport } from '../../hooks/useFailureReport';
import { useFeedback } from '../../hooks/useFeedback';
import { formatCount } from '../../model/wording/wording';
import type { DeletedCanvas } from '../../storage/deletionRepository';

export function useDeletedCanvasActions() {
  const { recoverCanvas, purgeCanvases } = useStores().recentlyDeleted.getInitialState();
  const { requestConfirmation, showToast } = useFeedback();
  const reportFailure = useFailureReport();

  async function confirmRecovery({ id, name }: DeletedCanvas): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Restore “${name}”?`,
      message: 'It returns to your canvases, with its chats and versions.',
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    await recoverCanvas(id);
    showToast({ tone: 'success', title: 'Canvas restored', detail: `“${name}” is in Canvases.` });
  }

  async function confirmPurge(canvases: readonly DeletedCanvas[]): Promise<void> {
    const onlyCanvas = canvases.length === 1 ? canvases[0] : undefined;
    const subject = onlyCanvas
      ? `“${onlyCanvas.name}”`
      : formatCount(canvases.length, 'canvas', 'canvases');
    const isConfirmed = await requestConfirmation({
      title: `Delete ${subject} permanently?`,
      message: `${onlyCanvas ? 'Its' : 'Their'} elements, views, chats and versions are deleted from this device. This can't be undone.`,
      confirmLabel: 'Delete permanently',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await purgeCanvases(canvases.map(({ id }) => id));
    showToast({ tone: 'success', title: 'Deleted permanently' });
  }

  return {
    recoverCanvas: (canvas: DeletedCanvas) =>
      reportFailure("Couldn't restore the canvas", confirmRecovery(canvas)),
    purgeCanvases: (canvases: readonly DeletedCanvas[]) =>
      reportFailure("Couldn't delete permanently", confirmPurge(canvases)),
  };
}
