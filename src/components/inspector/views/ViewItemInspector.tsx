import { useEditorState } from '../../../context/editorContext';
import { getChildNodes } from '../../../model/queries/queries';
import type { ViewConnection, ViewNode } from '../../../model/records';
import { getViewItemTypeLabel } from '../../../model/wording/recordSummary';
import { useDeletion } from '../../editor/actions/useDeletion';
import { EndSection } from '../relationships/EndSection';
import { ItemAppearanceSection } from '../appearance/ItemAppearanceSection';
import { Definition } from '../InspectorLayout';
import { ActionRow, RowSection } from '../InspectorRows';
import { RecordRow } from '../RecordRow';
import { RecordTextField } from '../text/RecordTextField';

/** A note, a view reference, a group or a plain line. */
export function ViewItemInspector({ item }: { item: ViewNode | ViewConnection }) {
  const model = useEditorState((state) => state.model);
  const { removeFromView } = useDeletion();
  const isNode = 'kind' in item;
  const isNote = isNode && item.kind === 'note' && item.referencedViewId === undefined;
  const hasText = !item.style?.legend && item.style?.figure !== 'image';
  const typeLabel = getViewItemTypeLabel(item).toLowerCase();
  return (
    <>
      <RowSection
        title="Leads to"
        items={item.referencedViewId === undefined ? [] : [item.referencedViewId]}
        renderItem={(viewId) => <RecordRow key={viewId} recordId={viewId} detail="Open view" />}
      />
      {hasText && (
        <RecordTextField
          recordId={item.id}
          field="name"
          label={isNote ? 'Text' : 'Name'}
          isMultiline={isNote}
        />
      )}
      <RecordTextField recordId={item.id} field="description" label="Description" />
      {isNode ? (
        <RowSection
          title="Contains"
          items={getChildNodes(model, item.id)}
          renderItem={({ id }) => <RecordRow key={id} recordId={id} />}
        />
      ) : (
        <EndSection sourceId={item.sourceId} targetId={item.targetId} />
      )}
      <ItemAppearanceSection itemIds={[item.id]} />
      <ActionRow
        icon="trash-outline"
        label={`Delete ${typeLabel}`}
        isDestructive
        onPress={() => removeFromView([item.id])}
      />
      <Definition
        text={`This ${typeLabel} belongs to its view only and has no meaning in the model.`}
      />
    </>
  );
}
