import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useEditor, useEditorState } from '../../context/editorContext';
import { useExecute } from '../../hooks/useExecute';
import type { Property } from '../../model/records';
import { AppText } from '../ui/AppText';
import { ActionRow, InspectorRow, RowSection } from './InspectorRows';
import { PropertyDialog } from './PropertyDialog';
import { collectProperties, setProperty } from './propertyEditing';
import { buildUpdateCommand } from './recordEditing';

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
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const [dialog, setDialog] = useState<{ property?: Property; knownProperties: Property[] }>();

  function openDialog(property?: Property): void {
    setDialog({ property, knownProperties: collectProperties(editor.getState().model) });
  }

  function saveProperties(changedProperties: readonly Property[]): void {
    execute([buildUpdateCommand(editor.getState().model, id, { properties: changedProperties })]);
    setDialog(undefined);
  }

  return (
    <>
      <RowSection
        title={title}
        items={properties}
        renderItem={(property, index) => (
          <InspectorRow
            key={index}
            label={`${property.name}: ${property.value || 'no value'}`}
            onPress={isReadOnly ? undefined : () => openDialog(property)}
          >
            <AppText color="mutedText" numberOfLines={2} style={styles.name}>
              {property.name}
            </AppText>
            <AppText numberOfLines={isReadOnly ? undefined : 3} style={styles.value}>
              {property.value}
            </AppText>
          </InspectorRow>
        )}
      >
        {!isReadOnly && <ActionRow icon="add" label={addLabel} onPress={() => openDialog()} />}
      </RowSection>
      {dialog && (
        <PropertyDialog
          {...dialog}
          onSave={(entered) => saveProperties(setProperty(properties, dialog.property, entered))}
          onDelete={() => saveProperties(properties.filter((other) => other !== dialog.property))}
          onCancel={() => setDialog(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
