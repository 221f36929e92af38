import { useEffect, useState } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { getThumbnailShapes, renderThumbnailUri } from '../../canvas/drawing/viewImages';
import { useDrawingKit } from '../../canvas/DrawingFontsProvider';
import { useStores } from '../../context/appContext';
import { logError } from '../../logging/log';
import type { CanvasHeader } from '../../storage/canvasRepository';
import { createStyleHook, useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export const PREVIEW_HEIGHT = 150;
const IMAGE_HEIGHT = PREVIEW_HEIGHT - 2 * SPACING.md;

/** `uri` is absent for an empty view. `version` identifies everything that the image depends on. */
type Preview = { version: string; uri?: string; isUnreadable?: boolean };

/** By canvas id. A list remounts the cards whose row changes, and they take their previews from here. */
export type PreviewCache = Map<string, Preview>;

interface CanvasPreviewProps {
  header: CanvasHeader;
  width: number;
  cache: PreviewCache;
}

function usePreview({ header, width, cache }: CanvasPreviewProps): Preview | undefined {
  const { library } = useStores();
  const kit = useDrawingKit();
  const colors = useColors();
  const { id, activeViewId, updatedAt } = header;
  const [preview, setPreview] = useState(() => cache.get(id));

  useEffect(() => {
    const version = [activeViewId, updatedAt, width, colors.canvasBackground].join(' ');
    if (cache.get(id)?.version === version) return;
    let isCurrent = true;

    async function loadPreview(): Promise<Preview> {
      try {
        const shapes = getThumbnailShapes(
          await library.getState().loadPreview({ id, activeViewId }),
          activeViewId,
        );
        const size = { width, height: IMAGE_HEIGHT };
        const uri = renderThumbnailUri(kit, shapes, { size, pixelRatio: PixelRatio.get(), colors });
        return { version, uri };
      } catch (error) {
        logError('Drawing a preview failed', error);
        return { version, isUnreadable: true };
      }
    }

    void loadPreview().then((loaded) => {
      if (!isCurrent) return;
      cache.set(id, loaded);
      setPreview(loaded);
    });
    return () => {
      isCurrent = false;
    };
  }, [library, kit, colors, cache, id, activeViewId, updatedAt, width]);

  return preview;
}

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

/** The canvas's last opened view, loaded when its card first comes on screen. */
export function CanvasPreview(props: CanvasPreviewProps) {
  const styles = useStyles();
  const width = props.width - 2 * SPACING.lg;
  const preview = usePreview({ ...props, width });

  function renderContent() {
    if (!preview) return null;
    const { uri, isUnreadable } = preview;
    if (isUnreadable) return <Placeholder icon="alert-circle-outline" text="Can't be read" />;
    if (!uri) return <Placeholder icon="shapes-outline" text="Nothing drawn yet" />;
    return (
      <Image
        aria-hidden
        source={{ uri }}
        fadeDuration={0}
        style={{ width, height: IMAGE_HEIGHT }}
      />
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
