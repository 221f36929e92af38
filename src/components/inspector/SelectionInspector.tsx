import { useEditorState } from '../../context/editorContext';
import { DeletionActions } from './DeletionActions';
import { FillColorSection } from './appearance/FillColorSection';
import { RowSection } from './InspectorRows';
import { RecordRow } from './RecordRow';

/** Several nodes and connections of the active view. */
export function SelectionInspector({ ids }: { ids: readonly string[] }) {
  const nodes = useEditorState((state) => state.model.nodes);
  const isEditable = useEditorState((state) => !state.isReadOnly);
  return (
    <>
      <RowSection
        title="Selected"
        items={ids}
        renderItem={(id) => <RecordRow key={id} recordId={id} />}
      />
      <FillColorSection nodes={ids.flatMap((id) => nodes.get(id) ?? [])} />
      {isEditable && <DeletionActions itemIds={ids} recordIds={ids} />}
    </>
  );
}
