import { StyleSheet } from 'react-native';

import { useEditor, useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Property } from '../../../model/records';
import { canEdit } from '../../../stores/editor/editorStore';
import { AppText } from '../../ui/AppText';
import { ActionRow, InspectorRow, RowSection } from '../InspectorRows';
import {
  collectProperties,
  deleteProperty,
  setProperties,
} from '../../../model/editing/propertyEditing';

interface PropertySectionProps {
  /** The canvas, a view, an element or a relationship. */
  record: { id: string; properties: readonly Property[] };
  title?: string;
  addLabel?: string;
}

export function PropertySection({
  record: { id, properties },
  title = 'Properties',
  addLabel = 'Add property',
}: PropertySectionProps) {
  const editor = useEditor();
  const execute = useExecute();
  const isEditable = useEditorState(canEdit);
  const { requestProperty } = useFeedback();

  /** An agent can change the selection or the record behind the dialog, so the record is read afterwards. */
  async function editProperty(property?: Property): Promise<void> {
    const knownProperties = collectProperties(editor.getState().model);
    const answer = await requestProperty({ property, ownProperties: properties, knownProperties });
    if (!answer) return;
    const { model } = editor.getState();
    if (answer !== 'delete') execute(setProperties(model, id, [{ ...answer, previous: property }]));
    else if (property) execute(deleteProperty(model, id, property));
  }

  return (
    <RowSection
      title={title}
      items={properties}
      renderItem={(property, index) => (
        <InspectorRow
          key={index}
          label={`${property.name}: ${property.value || 'no value'}`}
          onPress={isEditable ? () => editProperty(property) : undefined}
        >
          <AppText color="mutedText" numberOfLines={2} style={styles.name}>
            {property.name}
          </AppText>
          <AppText numberOfLines={isEditable ? 3 : undefined} style={styles.value}>
            {property.value}
          </AppText>
        </InspectorRow>
      )}
    >
      {isEditable && <ActionRow icon="add" label={addLabel} onPress={() => editProperty()} />}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
