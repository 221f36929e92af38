import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useAnchor } from '../../hooks/useAnchor';
import { useExecute } from '../../hooks/useExecute';
import { useFeedback } from '../../hooks/useFeedback';
import type { Relationship } from '../../model/records';
import { formatRelationshipSentence } from '../../model/recordSummary';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import type { MenuItem } from '../../stores/feedbackStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';
import { getReversalChoices, getTypeChoices, type TypeChoice } from './relationshipChoices';

export function RelationshipTypeSection({ relationship }: { relationship: Relationship }) {
  const model = useEditorState((state) => state.model);
  const isReadOnly = useEditorState((state) => state.isReadOnly);
  const execute = useExecute();
  const { showMenu } = useFeedback();
  const [anchorRef, measureAnchor] = useAnchor();
  const typeLabel = RELATIONSHIP_DEFINITIONS[relationship.type].label;
  const typeChoices = getTypeChoices(model, relationship);
  const reversalChoices = getReversalChoices(model, relationship);

  function createMenuItem({ result, command }: TypeChoice): MenuItem {
    return {
      label: RELATIONSHIP_DEFINITIONS[result.type].label,
      detail: formatRelationshipSentence(model, result),
      isChecked: result.type === relationship.type,
      onPress: () => execute([command]),
    };
  }

  async function reverseRelationship(): Promise<void> {
    const sameType = reversalChoices.find(({ result }) => result.type === relationship.type);
    if (sameType) return void execute([sameType.command]);
    const items = reversalChoices.map((choice) => {
      const item = createMenuItem(choice);
      return { ...item, label: `Reverse as ${item.label.toLowerCase()}` };
    });
    showMenu({ anchor: await measureAnchor(), items });
  }

  return (
    <Section title="Type">
      <View style={styles.controls}>
        <SelectField
          label="Type"
          valueLabel={typeLabel}
          disabled={isReadOnly || typeChoices.length === 0}
          getItems={() => typeChoices.map(createMenuItem)}
          style={styles.select}
        />
        {!isReadOnly && (
          <Button
            ref={anchorRef}
            variant="tinted"
            label="Reverse"
            disabled={reversalChoices.length === 0}
            onPress={reverseRelationship}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  select: { flex: 1 },
});
