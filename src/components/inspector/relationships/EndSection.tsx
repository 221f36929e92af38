import { useEditorState } from '../../../context/editorContext';
import { getRecordSummary } from '../../../model/wording/recordSummary';
import { RowSection } from '../InspectorRows';
import { RecordRow } from '../RecordRow';

/** The two ends of a relationship or a line. An imported line can lack one. */
export function EndSection({ sourceId, targetId }: { sourceId?: string; targetId?: string }) {
  const model = useEditorState((state) => state.model);
  const ends = [
    { label: 'Source', id: sourceId },
    { label: 'Target', id: targetId },
  ].flatMap(({ label, id }) => (id === undefined ? [] : [{ label, id }]));
  return (
    <RowSection
      title="Ends"
      items={ends}
      renderItem={({ label, id }) => (
        <RecordRow
          key={label}
          recordId={id}
          detail={`${label} · ${getRecordSummary(model, id).typeLabel}`}
        />
      )}
    />
  );
}
