import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ViewThumbnail } from '../../canvas/ViewThumbnail';
import { useEditorState } from '../../context/editorContext';
import type { Model } from '../../model/records';
import { createStyleHook } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

const SIZE = { width: 44, height: 32 };
/** A row that a fling carries past, or a run of keystrokes, ends before this and draws nothing. */
const DRAW_DELAY_MS = 150;

export const RowThumbnail = memo(function RowThumbnail({ viewId }: { viewId: string }) {
  const styles = useStyles();
  const model = useEditorState((state) => state.model);
  const [drawnModel, setDrawnModel] = useState<Model>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setDrawnModel(model), DRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [model]);

  return (
    <View style={styles.frame}>
      {drawnModel && <ViewThumbnail model={drawnModel} viewId={viewId} {...SIZE} />}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  frame: {
    width: SIZE.width + 2,
    height: SIZE.height + 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.canvasBackground,
    pointerEvents: 'none',
  },
}));
