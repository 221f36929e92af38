import { useState } from 'react';
import { View } from 'react-native';

import { useOperation } from '../../../hooks/useOperation';
import { planTypeChange } from '../../../model/editing/typeChange';
import type { Element, ViewNode } from '../../../model/records';
import { ELEMENT_GUIDE } from '../../../notation/definitions';
import { ELEMENT_TYPES } from '../../../notation/elementTypes';
import { useActions, useActionStatus } from '../../editor/actions/useActions';
import { ElementTypeSheet } from '../../editor/ElementTypeSheet';
import { AddRelationshipAction } from '../relationships/AddRelationshipAction';
import { OccurrenceSection } from '../views/OccurrenceSection';
import { DeletionActions } from '../DeletionActions';
import { ItemAppearanceSection } from '../appearance/ItemAppearanceSection';
import { Definition } from '../InspectorLayout';
import { ActionRow } from '../InspectorRows';
import { PropertySection } from '../properties/PropertySection';
import { SpecializationSection } from '../SpecializationSection';
import { RecordTextField } from '../text/RecordTextField';
import { RelationshipSection } from '../relationships/RelationshipSection';

function ChangeTypeAction({ element }: { element: Element }) {
  const runOperation = useOperation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ActionRow icon="shuffle-outline" label="Change type" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ElementTypeSheet
          title="Change type"
          types={ELEMENT_TYPES.filter((type) => type !== element.type)}
          onSelect={(type) => {
            setIsChoosing(false);
            void runOperation((model, viewId) => planTypeChange(model, viewId, element.id, type));
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function ImpactAction() {
  const { runAction } = useActions();
  const { isAvailable, icon } = useActionStatus('impact');
  if (!isAvailable) return null;
  return <ActionRow icon={icon} label="Show impact" onPress={() => runAction('impact')} />;
}

export function ElementInspector({ element, node }: { element: Element; node?: ViewNode }) {
  const { id, type } = element;
  return (
    <>
      <RecordTextField recordId={id} field="name" label="Name" />
      <RecordTextField
        recordId={id}
        field="description"
        label="Description"
        placeholder="What it is and why it matters"
      />
      <RelationshipSection conceptId={id}>
        {node && <AddRelationshipAction sourceNode={node} />}
        <ImpactAction />
      </RelationshipSection>
      <PropertySection record={element} />
      <SpecializationSection concept={element} />
      {node && <ItemAppearanceSection itemIds={[node.id]} />}
      <Definition text={ELEMENT_GUIDE[type].definition} />
      <OccurrenceSection conceptId={id} />
      <View>
        <ChangeTypeAction element={element} />
        <DeletionActions itemIds={node ? [node.id] : []} recordIds={[id]} />
      </View>
    </>
  );
}
