import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import type { Relationship, ViewConnection } from '../../../model/records';
import { getRecordSummary } from '../../../model/wording/recordSummary';
import { isRelationshipAllowed } from '../../../model/commands/relationshipValidity';
import { RELATIONSHIP_GUIDE } from '../../../notation/definitions';
import { SPACING } from '../../../theme/tokens';
import { useConnecting } from '../../editor/connecting/useConnecting';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OccurrenceSection } from '../views/OccurrenceSection';
import { ItemAppearanceSection } from '../appearance/ItemAppearanceSection';
import { DeletionActions } from '../DeletionActions';
import { EndSection } from './EndSection';
import { Definition } from '../InspectorLayout';
import { PropertySection } from '../properties/PropertySection';
import { SpecializationSection } from '../SpecializationSection';
import { RecordTextField } from '../text/RecordTextField';
import { RelationshipAttributes } from './RelationshipAttributes';
import { RelationshipSection } from './RelationshipSection';

function ForbiddenNotice({ relationship }: { relationship: Relationship }) {
  const model = useEditorState((state) => state.model);
  if (isRelationshipAllowed(model, relationship)) return null;
  const [sourceType, targetType] = [relationship.sourceId, relationship.targetId].map((id) =>
    getRecordSummary(model, id).typeLabel.toLowerCase(),
  );
  return (
    <Notice
      tone="warning"
      title="Not valid in ArchiMate"
      detail={`There is no ${relationship.type} from ${sourceType} to ${targetType}. It is kept until you change, reverse or delete it.`}
    />
  );
}

function TypeButtons({ relationship }: { relationship: Relationship }) {
  const { changeRelationshipType, reverseRelationship } = useConnecting();
  return (
    <View style={styles.buttons}>
      <Button
        variant="tinted"
        label="Change type"
        style={styles.button}
        onPress={() => changeRelationshipType(relationship)}
      />
      <Button
        variant="tinted"
        label="Reverse"
        style={styles.button}
        onPress={() => reverseRelationship(relationship)}
      />
    </View>
  );
}

interface RelationshipInspectorProps {
  relationship: Relationship;
  connection?: ViewConnection;
}

export function RelationshipInspector({ relationship, connection }: RelationshipInspectorProps) {
  const { id, type } = relationship;
  const { sourceId, targetId } = connection ?? relationship;
  return (
    <>
      <ForbiddenNotice relationship={relationship} />
      <TypeButtons relationship={relationship} />
      <RelationshipAttributes relationship={relationship} />
      <RecordTextField
        recordId={id}
        field="name"
        label="Name"
        placeholder="Shown on its connector"
      />
      <RecordTextField
        recordId={id}
        field="description"
        label="Description"
        placeholder="Why these two are related"
      />
      <EndSection sourceId={sourceId} targetId={targetId} />
      <RelationshipSection conceptId={id} />
      <PropertySection record={relationship} />
      <SpecializationSection concept={relationship} />
      {connection && <ItemAppearanceSection itemIds={[connection.id]} />}
      <Definition text={RELATIONSHIP_GUIDE[type].definition} />
      <OccurrenceSection conceptId={id} />
      <DeletionActions itemIds={connection ? [connection.id] : []} recordIds={[id]} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
