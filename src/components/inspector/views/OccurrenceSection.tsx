import { useEditorState } from '../../../context/editorContext';
import { formatViewSize, getAppearances } from '../../../model/wording/recordSummary';
import { useCanShowOnView, useShowOnView } from '../../records/useShowOnView';
import { ActionRow, RowSection } from '../InspectorRows';
import { RecordRow } from '../RecordRow';

/** The views that show an element or a relationship, each leading to it there. */
export function OccurrenceSection({ conceptId }: { conceptId: string }) {
  const showOnView = useShowOnView();
  const canShow = useCanShowOnView(conceptId);
  const model = useEditorState((state) => state.model);
  const activeViewId = useEditorState((state) => state.activeViewId);
  return (
    <RowSection
      title="Appears in"
      items={getAppearances(model, conceptId)}
      emptyText="No view shows it."
      renderItem={({ id, viewId }) => (
        <RecordRow
          key={viewId}
          recordId={viewId}
          revealId={id}
          detail={viewId === activeViewId ? 'This view' : formatViewSize(model, viewId)}
        />
      )}
    >
      {canShow && (
        <ActionRow
          icon="add"
          label="Add to this view"
          onPress={() => void showOnView([conceptId])}
        />
      )}
    </RowSection>
  );
}
