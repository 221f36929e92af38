import { DeletionActions } from './DeletionActions';
import { ItemAppearanceSection } from './appearance/ItemAppearanceSection';
import { RowSection } from './InspectorRows';
import { RecordRow } from './RecordRow';

/** Several nodes and connections of the active view. */
export function SelectionInspector({ ids }: { ids: readonly string[] }) {
  return (
    <>
      <RowSection
        title="Selected"
        items={ids}
        renderItem={(id) => <RecordRow key={id} recordId={id} />}
      />
      <ItemAppearanceSection itemIds={ids} />
      <DeletionActions itemIds={ids} recordIds={ids} />
    </>
  );
}
