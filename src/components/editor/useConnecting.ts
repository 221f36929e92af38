import { useEditor } from '../../context/editorContext';
import { useFeedback } from '../../hooks/useFeedback';
import type { Command } from '../../model/command';
import {
  buildConnectCommands,
  getConceptEnds,
  getRelationshipOptions,
  reverseEnds,
} from '../../model/editing/connecting';
import { getNestingOffer } from '../../model/editing/nesting';
import type { Model, Relationship } from '../../model/records';
import type { RelationshipEnds } from '../../model/relationshipValidity';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { useExecuteAll } from './useExecuteAll';
import { useWorkspace } from './workspaceContext';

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

  /** Keeps the relationship's type where it is valid for `ends`, and otherwise asks for another. */
  function changeEnds(
    relationship: Relationship,
    ends: RelationshipEnds,
    buildCommand: (type: RelationshipType) => Command,
  ): void {
    const options = getRelationshipOptions(editor.getState().model, ends);
    const applyType = (type: RelationshipType) => void executeAll([buildCommand(type)]);
    if (options.types.includes(relationship.type)) return applyType(relationship.type);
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
        executeAll([{ type, id: relationship.id, relationshipType }]);
      });
    },

    reverseRelationship(relationship: Relationship): void {
      changeEnds(relationship, reverseEnds(relationship), (relationshipType) => ({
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
      changeEnds(
        relationship,
        { ...relationship, [`${end}Id`]: elementId },
        (relationshipType) => ({
          ...command,
          relationshipType,
        }),
      );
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
