import { useEditor } from '../../../context/editorContext';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Command } from '../../../model/commands/command';
import {
  buildConnectCommands,
  getConceptEnds,
  getRelationshipOptions,
  isDuplicateRelationship,
  reverseEnds,
} from '../../../model/editing/connecting';
import { getNestingOffer } from '../../../model/editing/nesting';
import type { Model, Relationship } from '../../../model/records';
import type { RelationshipEnds } from '../../../model/commands/relationshipValidity';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { useExecuteAll } from '../actions/useExecuteAll';
import { useWorkspace } from '../workspace/workspaceContext';

/** Creates and changes relationships, through the relationship picker where a type must be chosen. */
export function useConnecting() {
  const editor = useEditor();
  const { openSheet } = useWorkspace().getInitialState();
  const { showToast } = useFeedback();
  const { executeAll } = useExecuteAll();

  function pickRelationship(
    model: Model,
    ends: RelationshipEnds,
    onSelect: (type: RelationshipType, isReversed: boolean) => void,
    presentation: 'button' | 'list' = 'button',
  ): void {
    openSheet({
      kind: 'relationship',
      title: 'Choose a relationship',
      options: getRelationshipOptions(model, ends),
      reversed: { options: getRelationshipOptions(model, reverseEnds(ends)), presentation },
      onSelect,
    });
  }

  /** `changed` is the relationship as `command` would leave it. */
  function executeUnlessDuplicate(changed: Relationship, command: Command): void {
    if (!isDuplicateRelationship(editor.getState().model, changed))
      return void executeAll([command]);
    showToast({
      tone: 'info',
      title: 'Already connected that way',
      detail: 'The model has that relationship. To keep both, give this one its own label first.',
    });
  }

  /** Keeps the type of `changed` where it is valid for its new ends, and otherwise asks for another. */
  function changeEnds(
    changed: Relationship,
    buildCommand: (type: RelationshipType) => Command,
  ): void {
    const options = getRelationshipOptions(editor.getState().model, changed);
    const applyType = (type: RelationshipType) =>
      executeUnlessDuplicate({ ...changed, type }, buildCommand(type));
    if (options.types.includes(changed.type)) return applyType(changed.type);
    openSheet({
      kind: 'relationship',
      title: 'Choose a type that fits',
      options,
      onSelect: applyType,
    });
  }

  return {
    pickRelationship,

    connectItems(sourceId: string, targetId: string): void {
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
            detail: 'To add another relationship of this type, label this one first.',
          });
        }
        if (executeAll(commands)) setSelection([connectionId]);
      }
      const { model } = editor.getState();
      const conceptEnds = getConceptEnds(model, ends);
      if (conceptEnds) pickRelationship(model, conceptEnds, connect);
      else connect();
    },

    changeRelationshipType(relationship: Relationship): void {
      pickRelationship(editor.getState().model, relationship, (relationshipType, isReversed) => {
        const type = isReversed ? 'reverseRelationship' : 'updateRelationship';
        const changed = isReversed ? reverseEnds(relationship) : relationship;
        executeUnlessDuplicate(
          { ...changed, type: relationshipType },
          { type, id: relationship.id, relationshipType },
        );
      });
    },

    reverseRelationship(relationship: Relationship): void {
      changeEnds(reverseEnds(relationship), (relationshipType) => ({
        type: 'reverseRelationship',
        id: relationship.id,
        relationshipType,
      }));
    },

    reconnectEnd(connectionId: string, end: 'source' | 'target', nodeId: string): void {
      const { model } = editor.getState();
      const command = { type: 'reconnect', connectionId, end, nodeId } as const;
      const relationship = model.relationships.get(
        model.connections.get(connectionId)?.relationshipId ?? '',
      );
      const elementId = model.nodes.get(nodeId)?.elementId;
      if (!relationship || elementId === undefined || relationship[`${end}Id`] === elementId)
        return void executeAll([command]);
      changeEnds({ ...relationship, [`${end}Id`]: elementId }, (relationshipType) => ({
        ...command,
        relationshipType,
      }));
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
