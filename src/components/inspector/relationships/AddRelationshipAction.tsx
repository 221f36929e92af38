import { useState } from 'react';

import { useEditorState } from '../../../context/editorContext';
import type { ViewNode } from '../../../model/records';
import { useConnecting } from '../../editor/connecting/useConnecting';
import { ActionRow } from '../InspectorRows';
import { RelationshipTargetSheet } from './RelationshipTargetSheet';

/** Starts a relationship without the canvas: a target from a list, then the relationship picker. */
export function AddRelationshipAction({ sourceNode }: { sourceNode: ViewNode }) {
  const model = useEditorState((state) => state.model);
  const { connectItems } = useConnecting();
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  return (
    <>
      <ActionRow icon="add" label="Add relationship" onPress={() => setIsChoosingTarget(true)} />
      {isChoosingTarget && (
        <RelationshipTargetSheet
          model={model}
          sourceNode={sourceNode}
          onSelect={(targetId) => {
            setIsChoosingTarget(false);
            connectItems(sourceNode.id, targetId, { shouldRoute: true });
          }}
          onClose={() => setIsChoosingTarget(false)}
        />
      )}
    </>
  );
}
