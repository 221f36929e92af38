import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { useExecute } from '../../../hooks/useExecute';
import {
  getColorablePropertyNames,
  getPropertyLegend,
} from '../../../model/appearance/propertyColoring';
import type { PropertyLegend } from '../../../model/appearance/propertyColoring';
import { formatCount } from '../../../model/wording/wording';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { SelectField } from '../../ui/SelectField';

const NO_PROPERTY_LABEL = 'Layer';

function Legend({ propertyName, entries, omittedValueCount }: PropertyLegend) {
  return (
    <>
      <View style={styles.entries}>
        {entries.map(({ value, hex }) => (
          <View key={value} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: hex }]} />
            <AppText variant="caption" numberOfLines={1} style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {entries.length === 0 && (
        <AppText variant="caption" color="mutedText">
          No element on this view has a value for {propertyName}.
        </AppText>
      )}
      {omittedValueCount > 0 && (
        <AppText variant="caption" color="mutedText">
          No distinct colour is left for {formatCount(omittedValueCount, 'rarer value')}.
        </AppText>
      )}
    </>
  );
}

export function PropertyColorSection({ viewId }: { viewId: string }) {
  const model = useEditorState((state) => state.model);
  const execute = useExecute();
  const legend = getPropertyLegend(model, viewId);

  function getMenuItems(): MenuItem[] {
    const names = getColorablePropertyNames(model, viewId);
    const createItem = (colorPropertyName?: string): MenuItem => ({
      label: colorPropertyName ?? NO_PROPERTY_LABEL,
      isChecked: colorPropertyName === legend?.propertyName,
      onPress: () => execute([{ type: 'updateView', id: viewId, fields: { colorPropertyName } }]),
    });
    const detail =
      names.length === 0
        ? 'To colour by a property, first add one to an element of this view.'
        : "The notation's own colours";
    return [{ ...createItem(), detail }, ...names.map((name) => createItem(name))];
  }

  return (
    <Section title="Colour by">
      <SelectField
        label="Colour by"
        valueLabel={legend?.propertyName ?? NO_PROPERTY_LABEL}
        getItems={getMenuItems}
      />
      {legend && <Legend {...legend} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  value: { flexShrink: 1 },
});
