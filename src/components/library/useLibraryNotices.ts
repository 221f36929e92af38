import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';
import type { SaveStatus } from '../../stores/library/canvasSession';
import type { Toast } from '../../stores/app/feedbackStore';
import type { LibraryState } from '../../stores/library/libraryStore';

/** The standing notices above the canvas list, the most severe first. */
export function useLibraryNotices(library: LibraryState): Toast[] {
  const isFreeTier = useTier() === 'free';
  const { openUpgrade } = useFeedback();
  const hasStatus = (status: SaveStatus) =>
    [...library.summaries.values()].some(({ saveStatus }) => saveStatus === status);
  const notices: Toast[] = [];

  if (library.status === 'unreadable') {
    notices.push({
      tone: 'error',
      title: "Your saved canvases can't be read",
      detail:
        'They have not been changed or deleted. Check the free storage space, then try again.',
      action: { label: 'Retry', onPress: library.loadSummaries },
    });
  }
  if (library.status === 'newerVersion') {
    notices.push({
      tone: 'error',
      title: 'Update Lintel to open your canvases',
      detail: 'A newer version of Lintel saved them. They have not been changed or deleted.',
    });
  }
  if (hasStatus('failed')) {
    notices.push({
      tone: 'error',
      title: "Some changes aren't saved",
      detail:
        'Lintel keeps trying, but they are lost if the app closes. Check the free storage space.',
      action: { label: 'Retry', onPress: library.saveAllCanvases },
    });
  }
  if (isFreeTier) {
    notices.push({
      tone: 'warning',
      title: 'Unsaved canvases will be lost',
      detail: 'Free canvases last until the app closes.',
    });
  }
  if (isFreeTier && hasStatus('saved')) {
    notices.push({
      tone: 'info',
      title: 'Saved canvases are read-only',
      detail: 'They are kept whole, and you can edit them again with Pro.',
      action: { label: 'See Pro', onPress: openUpgrade },
    });
  }
  return notices;
}
