import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeMatrixTypes, type MatrixTypes } from '../../../analysis/matrices/defaultMatrices';
import { useFeedback } from '../../../hooks/useFeedback';
import type { SavedMatrix } from '../../../model/savedTable';
import { ELEMENT_DEFINITIONS } from '../../../notation/elementTypes';
import { getCreatableTypes } from '../../../notation/relationshipRanking';
import { RELATIONSHIP_DEFINITIONS } from '../../../notation/relationshipTypes';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { QueryBar } from '../QueryBar';
import { QueryChip } from '../QueryChip';
import { TypeSheet } from '../TypeSheet';
import { useTableActions } from '../useTableActions';

const END_TITLES = { sourceType: 'Rows', targetType: 'Columns' };

export function MatrixQueryBar({ definition }: { definition: SavedMatrix }) {
  const { sourceType, relationshipType, targetType, isIndirectShown } = definition;
  const [editedEnd, setEditedEnd] = useState<keyof typeof END_TITLES>();
  const { showMenu } = useFeedback();
  const { applyTable } = useTableActions();
  const changeTypes = (changes: Partial<MatrixTypes>) =>
    applyTable(changeMatrixTypes(definition, changes));
  const { phrase } = RELATIONSHIP_DEFINITIONS[relationshipType];

  function getRelationshipItems(): MenuItem[] {
    return [
      ...getCreatableTypes(sourceType, targetType).map((type) => ({
        label: RELATIONSHIP_DEFINITIONS[type].label,
        detail: RELATIONSHIP_DEFINITIONS[type].phrase,
        isChecked: type === relationshipType,
        onPress: () => changeTypes({ relationshipType: type }),
      })),
      {
        label: 'Swap rows and columns',
        icon: 'swap-horizontal-outline',
        hasDividerAbove: true,
        onPress: () => changeTypes({ sourceType: targetType, targetType: sourceType }),
      },
    ];
  }

  function renderTypeChip(end: keyof typeof END_TITLES) {
    const { label } = ELEMENT_DEFINITIONS[definition[end]];
    return (
      <QueryChip
        label={label}
        aria-label={`${END_TITLES[end]}: ${label}`}
        onPress={() => setEditedEnd(end)}
      />
    );
  }

  return (
    <QueryBar style={styles.bar}>
      {renderTypeChip('sourceType')}
      <QueryChip
        label={phrase}
        aria-label={`Relationship: ${phrase}`}
        onPress={(anchor) => showMenu({ anchor, items: getRelationshipItems() })}
      />
      {renderTypeChip('targetType')}
      <View style={styles.switch}>
        <QueryChip
          role="checkbox"
          aria-checked={isIndirectShown}
          label="Show indirect"
          icon={isIndirectShown ? 'checkmark' : 'add'}
          isActive={isIndirectShown}
          onPress={() => applyTable({ ...definition, isIndirectShown: !isIndirectShown })}
        />
      </View>
      {editedEnd && (
        <TypeSheet
          title={END_TITLES[editedEnd]}
          selectedTypes={[definition[editedEnd]]}
          onSelect={(type) => {
            setEditedEnd(undefined);
            changeTypes({ [editedEnd]: type });
          }}
          onClose={() => setEditedEnd(undefined)}
        />
      )}
    </QueryBar>
  );
}

const styles = StyleSheet.create({ bar: { flexWrap: 'wrap' }, switch: { marginLeft: 'auto' } });
