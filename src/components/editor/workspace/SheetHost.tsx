import { getCenter } from '../../../geometry/bounds';
import { PaletteSheet } from '../../palette/PaletteSheet';
import { usePaletteGroups } from '../../palette/usePaletteGroups';
import { PresentationSheet } from '../../presenting/PresentationSheet';
import { ReportSheet } from '../../sharing/ReportSheet';
import { VoiceSheet } from '../../voice/VoiceSheet';
import { useCanvasHandle } from '../canvasHandleContext';
import { QuickAddSheet } from '../connecting/QuickAddSheet';
import { RelationshipPicker } from '../connecting/RelationshipPicker';
import { useNodeCreation } from '../actions/useNodeCreation';
import { useWorkspace, useWorkspaceState } from './workspaceContext';

export function SheetHost() {
  const { closeSheet, openPanel } = useWorkspace().getInitialState();
  const sheet = useWorkspaceState((state) => state.sheet);
  const canvasHandle = useCanvasHandle();
  const paletteGroups = usePaletteGroups();
  const { createInFreeSpace } = useNodeCreation();

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'relationship':
      return <RelationshipPicker request={sheet} onClose={closeSheet} />;
    case 'quickAdd':
      return <QuickAddSheet sourceId={sheet.sourceId} center={sheet.center} onClose={closeSheet} />;
    case 'report':
      return <ReportSheet anchor={sheet.anchor} onClose={closeSheet} />;
    case 'paletteSearch':
      return (
        <PaletteSheet
          title="Add an element"
          groups={paletteGroups}
          onSelect={(type) => {
            closeSheet();
            createInFreeSpace(type);
          }}
          onClose={closeSheet}
        />
      );
    case 'presentation':
      return <PresentationSheet onClose={closeSheet} />;
    case 'voice':
      return (
        <VoiceSheet
          onClose={closeSheet}
          onSentToAgent={() => {
            closeSheet();
            openPanel('chat');
          }}
          getPlacementPoint={() =>
            canvasHandle.current
              ? getCenter(canvasHandle.current.getVisibleBounds())
              : { x: 0, y: 0 }
          }
        />
      );
  }
}
