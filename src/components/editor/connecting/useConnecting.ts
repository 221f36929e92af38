import { useStores } from '../../../context/appContext';
import { useEditor } from '../../../context/editorContext';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOperation } from '../../../hooks/useOperation';
import { addRoutingCommands } from '../../../layout/showOnView';
import {
  buildConnectCommands,
  getConceptEnds,
  getRelationshipOptions,
  reverseEnds,
} from '../../../model/editing/connecting';
import { getNestingOffer } from '../../../model/editing/nesting';
import {
  getChangeableTypes,
  getReconnectedRelationship,
  planReconnection,
  planRelationshipTypeChange,
} from '../../../model/editing/relationshipChange';
import type { Model, Relationship } from '../../../model/records';
import type { RelationshipEnds } from '../../../model/commands/relationshipValidity';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { useExecuteAll } from '../actions/useExecuteAll';
import { useWorkspace } from '../workspace/workspaceContext';

/** Creates and changes relationships, through the relationship picker where a type must be chosen. */
export function useConnecting() {
  const editor = useEditor();
  const { openSheet } = useWorkspace().getInitialState();
  const { settings } = useStores();
  const { showToast } = useFeedback();
  const { executeAll } = useExecuteAll();
  const runOperation = useOperation();

  function pickRelationship(
    model: Model,
    ends: RelationshipEnds,
    onSelect: (type: RelationshipType, isReversed: boolean) => void,
  ): void {
    openSheet({
      kind: 'relationship',
      title: 'Choose a relationship',
      options: getRelationshipOptions(model, ends),
      reversedOptions: getRelationshipOptions(model, reverseEnds(ends)),
      onSelect,
    });
  }

  /** Keeps the type of `changed` where it is valid for its new ends, and otherwise asks for another. */
  function changeEnds(changed: Relationship, applyType: (type: RelationshipType) => void): void {
    const options = getRelationshipOptions(editor.getState().model, changed);
    if (options.types.includes(changed.type)) return applyType(changed.type);
    openSheet({
      kind: 'relationship',
      title: 'Choose a type that fits',
      options,
      onSelect: applyType,
    });
  }

  return {
    /** `shouldRoute` is for ends that were chosen from a list, out of sight of what lies between them. */
    connectItems(sourceId: string, targetId: string, { shouldRoute = false } = {}): void {
      const ends = { sourceId, targetId };
      function connect(type?: RelationshipType, isReversed = false): void {
        const { model, activeViewId, setSelection } = editor.getState();
        const { commands, connectionId } = buildConnectCommands(
          model,
          activeViewId,
          isReversed ? reverseEnds(ends) : ends,
          type,
        );
        if (commands.length === 0) {
          showToast({
            tone: 'info',
            title: 'Already connected',
            detail: 'To add another relationship of this type, name this one first.',
          });
        }
        if (!executeAll(shouldRoute ? addRoutingCommands(model, commands) : commands)) return;
        setSelection([connectionId]);
        if (!settings.getState().hasDismissedCanvasHint)
          settings.setState({ hasDismissedCanvasHint: true });
      }
      const { model } = editor.getState();
      const conceptEnds = getConceptEnds(model, ends);
      if (conceptEnds) pickRelationship(model, conceptEnds, connect);
      else connect();
    },

    changeRelationshipType(relationship: Relationship): void {
      const { id } = relationship;
      const { model } = editor.getState();
      openSheet({
        kind: 'relationship',
        title: 'Choose a relationship',
        options: getRelationshipOptions(
          model,
          relationship,
          getChangeableTypes(model, relationship),
        ),
        reversedOptions: getRelationshipOptions(model, reverseEnds(relationship)),
        onSelect(type, isReversed) {
          if (isReversed) executeAll([{ type: 'reverseRelationship', id, relationshipType: type }]);
          else void runOperation((current) => planRelationshipTypeChange(current, id, type));
        },
      });
    },

    reverseRelationship(relationship: Relationship): void {
      changeEnds(reverseEnds(relationship), (relationshipType) =>
        executeAll([{ type: 'reverseRelationship', id: relationship.id, relationshipType }]),
      );
    },

    reconnectEnd(connectionId: string, end: 'source' | 'target', nodeId: string): void {
      const reconnect = (relationshipType?: RelationshipType) =>
        void runOperation((model) =>
          planReconnection(model, { connectionId, end, nodeId, relationshipType }),
        );
      const changed = getReconnectedRelationship(editor.getState().model, {
        connectionId,
        end,
        nodeId,
      });
      if (changed) changeEnds(changed, reconnect);
      else reconnect();
    },

    /** `onDone` is called after the answer, or at once when no relationship fits. */
    offerNestingRelationship(
      nodeIds: readonly string[],
      parentId: string,
      onDone?: () => void,
    ): void {
      const offer = getNestingOffer(editor.getState().model, parentId, nodeIds);
      if (!offer) return onDone?.();
      openSheet({
        kind: 'relationship',
        title: 'Relate them too?',
        closeLabel: 'Just nest',
        options: offer.options,
        onSelect(type) {
          executeAll(offer.buildCommands(type));
          onDone?.();
        },
        onCancel: onDone,
      });
    },
  };
}
