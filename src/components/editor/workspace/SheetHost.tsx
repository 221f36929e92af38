import { ShortcutSheet } from '../../keyboard/ShortcutSheet';
import { PaletteSheet } from '../../palette/PaletteSheet';
import { usePaletteGroups } from '../../palette/usePaletteGroups';
import { PresentationSheet } from '../../presenting/PresentationSheet';
import { ReportSheet } from '../../sharing/ReportSheet';
import { RelationshipPicker } from '../connecting/RelationshipPicker';
import { QuickAddSheet } from '../sketching/QuickAddSheet';
import { useNodeCreation } from '../actions/useNodeCreation';
import { useWorkspace, useWorkspaceState } from './workspaceContext';

export function SheetHost() {
  const { closeSheet } = useWorkspace().getInitialState();
  const sheet = useWorkspaceState((state) => state.sheet);
  const paletteGroups = usePaletteGroups();
  const { createInFreeSpace } = useNodeCreation();

  switch (sheet?.kind) {
    case undefined:
    case 'commandBar': // KeyboardCommands renders it.
      return null;
    case 'shortcuts':
      return <ShortcutSheet onClose={closeSheet} />;
    case 'relationship':
      return <RelationshipPicker request={sheet} onClose={closeSheet} />;
    case 'quickAdd':
      return <QuickAddSheet sourceId={sheet.sourceId} onClose={closeSheet} />;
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
  }
}
