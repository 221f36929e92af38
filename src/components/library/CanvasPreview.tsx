import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ViewThumbnail } from '../../canvas/ViewThumbnail';
import { useStores } from '../../context/appContext';
import { getViewNodes } from '../../model/queries/queries';
import type { Model } from '../../model/records';
import type { CanvasSummary } from '../../stores/library/canvasSession';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Icon, type IconName } from '../ui/Icon';

const PREVIEW_HEIGHT = 150;

function Placeholder({ icon, text }: { icon: IconName; text: string }) {
  return (
    <>
      <Icon name={icon} size={24} color="mutedText" />
      <AppText variant="caption" color="mutedText">
        {text}
      </AppText>
    </>
  );
}

const UNREADABLE_PLACEHOLDER = <Placeholder icon="alert-circle-outline" text="Can't be read" />;

/** The canvas's last opened view, loaded when its card comes on screen. */
export function CanvasPreview({ summary, width }: { summary: CanvasSummary; width: number }) {
  const styles = useStyles();
  const { library } = useStores();
  const [preview, setPreview] = useState<Model | 'unreadable'>();
  const { id, activeViewId, updatedAt } = summary;

  useEffect(() => {
    let isCurrent = true;
    void library
      .getState()
      .loadPreview(id)
      .catch(() => 'unreadable' as const)
      .then((result) => isCurrent && setPreview(result));
    return () => {
      isCurrent = false;
    };
  }, [library, id, activeViewId, updatedAt]);

  function renderContent() {
    if (!preview) return null;
    if (preview === 'unreadable') return UNREADABLE_PLACEHOLDER;
    if (getViewNodes(preview, activeViewId).length === 0)
      return <Placeholder icon="shapes-outline" text="Nothing drawn yet" />;
    // A damaged record can be valid JSON and still fail to draw, which must not hide the list.
    return (
      <ErrorBoundary renderFallback={() => UNREADABLE_PLACEHOLDER}>
        <ViewThumbnail
          model={preview}
          viewId={activeViewId}
          width={width - 2 * SPACING.lg}
          height={PREVIEW_HEIGHT - 2 * SPACING.md}
        />
      </ErrorBoundary>
    );
  }

  return <View style={styles.preview}>{renderContent()}</View>;
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.canvasBackground,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
