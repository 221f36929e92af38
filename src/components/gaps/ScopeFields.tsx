import { StyleSheet, View } from 'react-native';

import { chooseScope, listScopes, type GapScopes } from '../../analysis/gaps/gapScopes';
import { useEditorState } from '../../context/editorContext';
import { getRecordSummary } from '../../model/wording/recordSummary';
import type { MenuItem } from '../../stores/app/feedbackStore';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { SelectField } from '../ui/SelectField';

interface ScopeFieldsProps {
  scopes: GapScopes;
  onChange(scopes: GapScopes): void;
}

function ScopeField({
  side,
  label,
  scopes,
  onChange,
}: ScopeFieldsProps & { side: keyof GapScopes; label: string }) {
  const model = useEditorState((state) => state.model);

  function getMenuItems(): MenuItem[] {
    const plateaus = listScopes(model, 'plateau');
    return [...plateaus, ...listScopes(model, 'view')].map(({ id }, index) => {
      const { title, typeLabel } = getRecordSummary(model, id);
      return {
        label: title,
        detail: typeLabel,
        isChecked: id === scopes[side],
        hasDividerAbove: index > 0 && index === plateaus.length,
        onPress: () => onChange(chooseScope(model, scopes, side, id)),
      };
    });
  }

  return (
    <SelectField
      label={label}
      valueLabel={getRecordSummary(model, scopes[side]).title}
      getItems={getMenuItems}
      style={styles.field}
    />
  );
}

export function ScopeFields(props: ScopeFieldsProps) {
  return (
    <View style={styles.row}>
      <ScopeField {...props} side="baselineId" label="Baseline" />
      <Icon name="arrow-forward" size={16} color="mutedText" />
      <ScopeField {...props} side="targetId" label="Target" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  field: { flex: 1 },
});
