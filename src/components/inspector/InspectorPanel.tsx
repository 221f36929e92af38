import { useEditorState } from '../../context/editorContext';
import { canEdit } from '../../stores/editor/editorStore';
import { SubjectDetails } from '../details/SubjectDetails';
import { ActionMenuButton } from '../editor/actions/ActionButton';
import { SELECTION_MENU } from '../editor/actions/actionLists';
import { IconTile, RecordTile } from '../records/RecordTile';
import { ElementInspector } from './elements/ElementInspector';
import { InspectorLayout } from './InspectorLayout';
import {
  getInspectorHeading,
  getInspectorSubject,
  type InspectorSubject,
} from './inspectorSubject';
import { RelationshipInspector } from './relationships/RelationshipInspector';
import { SelectionInspector } from './SelectionInspector';
import { ViewInspector } from './views/ViewInspector';
import { ViewItemInspector } from './views/ViewItemInspector';

function SubjectContent({ subject }: { subject: InspectorSubject }) {
  switch (subject.kind) {
    case 'view':
      return <ViewInspector {...subject} />;
    case 'element':
      return <ElementInspector {...subject} />;
    case 'relationship':
      return <RelationshipInspector {...subject} />;
    case 'viewItem':
      return <ViewItemInspector {...subject} />;
    case 'several':
      return <SelectionInspector {...subject} />;
  }
}

/** The details of the selection, or of the view when nothing is selected. */
export function InspectorPanel({ onClose }: { onClose(): void }) {
  const model = useEditorState((state) => state.model);
  const activeViewId = useEditorState((state) => state.activeViewId);
  const selectedIds = useEditorState((state) => state.selectedIds);
  const isEditable = useEditorState(canEdit);
  const subject = getInspectorSubject(model, activeViewId, selectedIds);
  const { recordId, title, detail } = getInspectorHeading(model, subject);
  return (
    // The key ends any edit and resets the scroll position when another record is shown.
    <InspectorLayout
      key={recordId}
      title={title}
      detail={detail}
      tile={
        recordId ? (
          <RecordTile model={model} recordId={recordId} />
        ) : (
          <IconTile icon="copy-outline" />
        )
      }
      // The floating selection menu is hidden while a reader has this panel.
      trailing={
        !isEditable &&
        selectedIds.length > 0 && <ActionMenuButton label="More actions" list={SELECTION_MENU} />
      }
      onClose={onClose}
    >
      {isEditable ? <SubjectContent subject={subject} /> : <SubjectDetails subject={subject} />}
    </InspectorLayout>
  );
}
