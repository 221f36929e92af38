import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../context/appContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { NodeType } from '../../model/editing/creation';
import { LAYER_LABELS } from '../../notation/layers';
import { createStyleHook } from '../../theme/theme';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { useNodeCreation } from '../editor/actions/useNodeCreation';
import {
  isAboveBottomPanels,
  PALETTE_WIDTH,
  RAIL_WIDTH,
  type WorkspaceLayout,
} from '../editor/workspace/workspaceLayout';
import { Backdrop } from '../ui/Backdrop';
import { DragPreview } from './DragPreview';
import { PaletteDragContext, type PaletteDrag } from './paletteDragContext';
import { PalettePanel } from './PalettePanel';
import { PaletteRail } from './PaletteRail';
import { PaletteTray } from './PaletteTray';
import { usePaletteGroups } from './usePaletteGroups';

/** Memoized, because the workspace renders on each progress report of a layout. */
export const Palette = memo(function Palette({ layout }: { layout: WorkspaceLayout }) {
  const { paletteMode: mode, overlayInsets } = layout;
  const windowHeight = useWindowDimensions().height;
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const { haptics } = useServices();
  const { settings } = useStores();
  const isFolded = useStore(settings, (state) => state.isPaletteFolded);
  const setIsFolded = (isPaletteFolded: boolean) => settings.setState({ isPaletteFolded });
  const groups = usePaletteGroups();
  const { createAtWindowPoint, createInFreeSpace } = useNodeCreation();
  const position = useSharedValue({ x: 0, y: 0 });
  const [draggedType, setDraggedType] = useState<NodeType>();
  const [flyout, setFlyout] = useState<'group' | 'search'>();
  const closeFlyout = () => setFlyout(undefined);
  const hasFlyout = mode === 'rail' && flyout !== undefined;
  useHardwareBack(closeFlyout, useIsFocused() && hasFlyout);

  // The user's choice of group holds until the viewpoint, and with it the default, changes.
  const defaultTitle = groups.find(({ layer }) => !layer)?.title ?? LAYER_LABELS.application;
  const [choice, setChoice] = useState<{ defaultTitle: string; title?: string }>();
  const openTitle = choice?.defaultTitle === defaultTitle ? choice.title : defaultTitle;
  const onOpenTitleChange = (title: string | undefined) => setChoice({ defaultTitle, title });
  const listProps = { groups, openTitle, onOpenTitleChange };

  // A new `drag` would make every tile build its gestures again whenever a panel opens.
  const startDrag = useLatestCallback<PaletteDrag['startDrag']>((type) => {
    haptics.playFeedback('grab');
    setDraggedType(type);
  });
  const endDrag = useLatestCallback<PaletteDrag['endDrag']>((type, releasePoint) => {
    setDraggedType(undefined);
    closeFlyout();
    if (releasePoint && isAboveBottomPanels(layout, windowHeight, releasePoint))
      createAtWindowPoint(type, releasePoint);
  });
  const tapTile = useLatestCallback<PaletteDrag['tapTile']>((type) => {
    setDraggedType(undefined);
    closeFlyout();
    createInFreeSpace(type);
  });
  const drag = useMemo(
    () => ({ position, startDrag, endDrag, tapTile }),
    [position, startDrag, endDrag, tapTile],
  );

  const getSideStyle = (width: number) => [
    styles.side,
    {
      width: safeArea.left + width,
      paddingLeft: safeArea.left,
      paddingBottom: overlayInsets.bottom,
    },
  ];

  return (
    <PaletteDragContext value={drag}>
      {mode === 'panel' && (
        <View style={getSideStyle(PALETTE_WIDTH)}>
          <PalettePanel {...listProps} onFold={() => setIsFolded(true)} />
        </View>
      )}
      {mode === 'rail' && (
        <View aria-hidden={hasFlyout} style={getSideStyle(RAIL_WIDTH)}>
          <PaletteRail
            groups={groups}
            onUnfold={layout.canFoldPalette ? () => setIsFolded(false) : undefined}
            onOpenSearch={() => setFlyout('search')}
            onOpenGroup={(title) => {
              onOpenTitleChange(title);
              setFlyout('group');
            }}
          />
        </View>
      )}
      {hasFlyout && (
        // Unmounting the flyout would cancel the drag, so it turns invisible to uncover the canvas.
        <View style={[StyleSheet.absoluteFill, draggedType !== undefined && styles.invisible]}>
          <Backdrop isDimmed={false} onPress={closeFlyout} />
          <View style={[getSideStyle(PALETTE_WIDTH), styles.floating]}>
            <PalettePanel {...listProps} isSearchFocused={flyout === 'search'} />
          </View>
        </View>
      )}
      {mode === 'tray' && (
        <View style={[styles.tray, { height: layout.trayHeight + safeArea.bottom }]}>
          <PaletteTray {...listProps} isFolded={isFolded} onFoldedChange={setIsFolded} />
        </View>
      )}
      {draggedType && <DragPreview type={draggedType} position={position} />}
    </PaletteDragContext>
  );
});

const useStyles = createStyleHook((colors) => ({
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surfaceBackground,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  invisible: { opacity: 0 },
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surfaceBackground,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
