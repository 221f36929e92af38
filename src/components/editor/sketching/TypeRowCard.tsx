import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ElementTile } from '../../../canvas/ElementTile';
import { RelationshipGlyph } from '../../../canvas/RelationshipGlyph';
import { useEditorState } from '../../../context/editorContext';
import { reverseEnds } from '../../../model/editing/connecting';
import {
  getConnectionTypes,
  removeAddedConnection,
  type AddedConnection,
} from '../../../model/editing/quickAdd';
import type { ElementType } from '../../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../../notation/relationshipTypes';
import type { TypeRow } from '../../../stores/editor/typeRow';
import { SPACING } from '../../../theme/tokens';
import { getTypeLabel } from '../../palette/paletteGroups';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useWorkspace } from '../workspace/workspaceContext';
import { TypeChoices } from './TypeChoices';
import { useQuickAdd } from './useQuickAdd';

const MAX_WIDTH = 720;

function ElementChoices({ row, type }: { row: TypeRow; type: ElementType }) {
  const { openSheet } = useWorkspace().getInitialState();
  const { correctElement } = useQuickAdd();
  const { likelyTypes } = row;
  return (
    <TypeChoices<ElementType>
      label="Element type"
      types={likelyTypes.includes(type) ? likelyTypes : [type, ...likelyTypes]}
      selectedType={type}
      getLabel={getTypeLabel}
      renderGlyph={(choice) => <ElementTile type={choice} size={28} />}
      onSelect={correctElement}
    >
      <IconButton
        icon="ellipsis-horizontal"
        label="More types"
        onPress={() => openSheet({ kind: 'quickAdd', sourceId: row.node?.sourceId })}
      />
    </TypeChoices>
  );
}

function RelationshipChoices({ connection }: { connection: AddedConnection }) {
  const { correctConnection } = useQuickAdd();
  const model = useEditorState((state) => state.model);
  const baseModel = useMemo(() => removeAddedConnection(model, connection), [model, connection]);
  const relationshipId = model.connections.get(connection.id)?.relationshipId;
  const reversedEnds = reverseEnds(connection.ends);
  return (
    <TypeChoices
      label="Relationship type"
      isStacked
      types={getConnectionTypes(baseModel, connection.ends)}
      selectedType={model.relationships.get(relationshipId)?.type}
      getLabel={(type) => RELATIONSHIP_DEFINITIONS[type].label}
      renderGlyph={(type) => <RelationshipGlyph type={type} width={44} />}
      onSelect={(type) => correctConnection(connection.ends, type)}
    >
      <IconButton
        icon="swap-horizontal"
        label="Reverse"
        disabled={getConnectionTypes(baseModel, reversedEnds).length === 0}
        onPress={() => correctConnection(reversedEnds)}
      />
    </TypeChoices>
  );
}

/** The other types for what was just added, each one tap away. A note or a plain line has none. */
export function TypeRowCard({ row, maxWidth }: { row: TypeRow; maxWidth: number }) {
  const { node, connection } = row;
  const type = useEditorState(({ model }) => model.elements.get(node?.elementId)?.type);
  const hasRelationship = useEditorState(
    ({ model }) => model.connections.get(connection?.id)?.relationshipId !== undefined,
  );
  if (!type && !hasRelationship) return null;
  return (
    <Card
      isFloating
      testID="type-row"
      style={[styles.card, { maxWidth: Math.min(maxWidth, MAX_WIDTH) }]}
    >
      {type && <ElementChoices row={row} type={type} />}
      {connection && hasRelationship && <RelationshipChoices connection={connection} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.xs, gap: SPACING.xs } });
