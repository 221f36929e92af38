import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { CardGrid, type CardContext } from '../components/library/CardGrid';
import { formatUpdatedTime } from '../components/library/formatUpdatedTime';
import { PreviewCard } from '../components/library/PreviewCard';
import { useDeletedCanvasActions } from '../components/library/useDeletedCanvasActions';
import { Page } from '../components/shell/Page';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { useStores } from '../context/appContext';
import { useFeedback } from '../hooks/useFeedback';
import { useHasSidebar } from '../hooks/useSizeClass';
import { useTier } from '../hooks/useTier';
import { formatCount } from '../model/wording/wording';
import { RETENTION_DAY_COUNT, type DeletedCanvas } from '../storage/deletionRepository';

const RETENTION_TEXT = `A deleted canvas stays here with its chats and versions for at least ${RETENTION_DAY_COUNT} days.`;

function NoCanvases() {
  const { status, loadDeletedCanvases } = useStore(useStores().recentlyDeleted);
  const { openUpgrade } = useFeedback();
  const isFree = useTier() === 'free';

  if (status === 'loading') return <LoadingState label="Loading deleted canvases" />;
  if (status === 'unreadable')
    return (
      <EmptyState
        icon="alert-circle-outline"
        isError
        title="Deleted canvases can't be read"
        detail="Lintel couldn't read its storage, and has changed nothing."
      >
        <Button label="Retry" variant="tinted" onPress={loadDeletedCanvases} />
      </EmptyState>
    );
  if (isFree)
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Recently deleted is part of Pro"
        detail={`A free canvas is deleted at once. Pro keeps a deleted canvas for at least ${RETENTION_DAY_COUNT} days.`}
      >
        <Button label="See Pro" variant="tinted" onPress={openUpgrade} />
      </EmptyState>
    );
  return <EmptyState icon="trash-outline" title="No deleted canvases" detail={RETENTION_TEXT} />;
}

export function RecentlyDeletedScreen() {
  const { canvases, loadDeletedCanvases } = useStore(useStores().recentlyDeleted);
  const { recoverCanvas, purgeCanvases } = useDeletedCanvasActions();
  const hasSidebar = useHasSidebar();
  const hasCanvases = canvases.length > 0;
  useFocusEffect(useCallback(() => void loadDeletedCanvases(), [loadDeletedCanvases]));

  const renderCard = (canvas: DeletedCanvas, { width, now, previewCache }: CardContext) => (
    <PreviewCard
      header={canvas}
      detail={`${formatCount(canvas.elementCount, 'element')} · Deleted ${formatUpdatedTime(canvas.deletedAt, now)}`}
      width={width}
      previewCache={previewCache}
      label={`Restore ${canvas.name}`}
      onPress={() => recoverCanvas(canvas)}
      getMenuItems={() => [
        { label: 'Restore', icon: 'arrow-undo-outline', onPress: () => recoverCanvas(canvas) },
        {
          label: 'Delete permanently',
          icon: 'trash-outline',
          isDestructive: true,
          hasDividerAbove: true,
          onPress: () => purgeCanvases([canvas]),
        },
      ]}
    />
  );

  return (
    <Page
      name="RecentlyDeleted"
      title="Recently deleted"
      subtitle={hasCanvases ? RETENTION_TEXT : undefined}
      actions={
        hasCanvases && (
          <Button
            label="Delete all"
            variant={hasSidebar ? 'secondary' : 'link'}
            onPress={() => purgeCanvases(canvases)}
          />
        )
      }
      isScrollable={false}
    >
      <CardGrid
        items={canvases}
        renderCard={renderCard}
        header={hasCanvases && !hasSidebar && <AppText color="mutedText">{RETENTION_TEXT}</AppText>}
        emptyState={<NoCanvases />}
      />
    </Page>
  );
}
