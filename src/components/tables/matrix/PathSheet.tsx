import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findIndirectPath, type CellEnds } from '../../../analysis/matrices/buildMatrix';
import { formatStep } from '../../../analysis/tableWording';
import { useEditorState } from '../../../context/editorContext';
import { getConceptDisplayName } from '../../../model/queries/queries';
import type { MatrixQuery } from '../../../model/savedTable';
import { formatCount } from '../../../model/wording/wording';
import { RELATIONSHIP_DEFINITIONS } from '../../../notation/relationshipTypes';
import { RecordTile } from '../../records/RecordTile';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useShowDetails } from '../useShowDetails';

interface PathSheetProps {
  query: MatrixQuery;
  ends: CellEnds;
  /** Absent when the relationship cannot be added. */
  onAdd?(): void;
  onClose(): void;
}

/** The chain of relationships from which an indirect one is derived. */
export function PathSheet({ query, ends, onAdd, onClose }: PathSheetProps) {
  const model = useEditorState((state) => state.model);
  const showDetails = useShowDetails();
  const steps = useMemo(() => findIndirectPath(model, query, ends), [model, query, ends]);
  // An agent can delete a part of the chain while the sheet is open.
  if (steps.length === 0) return null;
  const title = [
    getConceptDisplayName(model, ends.sourceId),
    RELATIONSHIP_DEFINITIONS[query.relationshipType].phrase,
    getConceptDisplayName(model, ends.targetId),
  ].join(' ');

  return (
    <Sheet title={title} closeLabel="Done" onClose={onClose}>
      <AppText color="mutedText">
        Indirect. ArchiMate's rules derive it in {formatCount(steps.length, 'step')}.
      </AppText>
      <View>
        {steps.map((step, index) => {
          const { id, type, targetId } = step.relationship;
          const { label } = RELATIONSHIP_DEFINITIONS[type];
          return (
            <ListRow
              key={index}
              title={`${index + 1}. ${formatStep(model, step)}`}
              detail={targetId === step.targetId ? label : `${label}, through a junction`}
              leading={<RecordTile model={model} recordId={id} />}
              style={styles.step}
              onPress={() => {
                onClose();
                showDetails(id);
              }}
            />
          );
        })}
      </View>
      {onAdd && (
        <Button
          label="Add as a direct relationship"
          icon="add"
          variant="tinted"
          onPress={() => {
            onClose();
            onAdd();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { paddingHorizontal: 0 } });
