import type { GapAnalysis } from '../analysis/gaps/analyzeGap';
import type { Bounds } from '../geometry/bounds';
import type { Command, NodeContent, ViewItemFields } from '../model/commands/command';
import { CONTAINER_HEADER_HEIGHT, CONTAINER_PADDING } from '../model/commands/containerBounds';
import { createId } from '../model/ids';
import type { Model } from '../model/records';

const CELL = { width: 160, height: 80 };
const PITCH = { x: CELL.width + CONTAINER_PADDING, y: CELL.height + CONTAINER_PADDING };
const SECTION_GAP = 80;
const PLATEAU_GAP = 120;
const GAP_WIDTH = 240;
const MIN_COLUMN_COUNT = 3;

const SECTIONS = {
  retired: { label: 'Retired', hex: '#d92d20' },
  new: { label: 'New', hex: '#15803d' },
};

interface SavedGap extends GapAnalysis {
  gapId: string;
  associations: readonly Command<'createRelationship'>[];
}

/** Of a grid with about as many columns as rows, centred on x = 0. */
function getSectionBounds(cellCount: number) {
  const columnCount = Math.min(
    cellCount,
    Math.max(Math.ceil(Math.sqrt(cellCount)), MIN_COLUMN_COUNT),
  );
  const width = columnCount * PITCH.x + CONTAINER_PADDING;
  const height = Math.ceil(cellCount / columnCount) * PITCH.y + CONTAINER_HEADER_HEIGHT;
  return { columnCount, x: -width / 2, width, height };
}

/**
 * Draws the Gap between its plateaus, with what is retired above it and what is new below. One line to
 * each group stands for the associations with its elements, which would be a tangle.
 */
export function buildGapDiagram(model: Model, viewId: string, gap: SavedGap): Command[] {
  const commands: Command[] = [];

  function addNode(
    content: NodeContent,
    bounds: Bounds,
    parentId?: string,
    fields?: ViewItemFields,
  ) {
    const id = createId();
    const { x, y, ...size } = bounds;
    commands.push({
      type: 'createNode',
      id,
      viewId,
      content,
      position: { x, y },
      size,
      parentId,
      fields,
    });
    return id;
  }

  const gapBounds = { x: -GAP_WIDTH / 2, y: 0, width: GAP_WIDTH, height: CELL.height };
  const gapNodeId = addNode({ kind: 'element', elementId: gap.gapId }, gapBounds);

  for (const { id: relationshipId, sourceId, targetId } of gap.associations) {
    const isBaseline = sourceId === gap.baselineId;
    if (!isBaseline && targetId !== gap.targetId) continue;
    const distance = GAP_WIDTH / 2 + PLATEAU_GAP;
    const bounds = { ...CELL, x: isBaseline ? -distance - CELL.width : distance, y: 0 };
    const nodeId = addNode(
      { kind: 'element', elementId: isBaseline ? sourceId : targetId },
      bounds,
    );
    const ends = isBaseline
      ? { sourceId: nodeId, targetId: gapNodeId }
      : { sourceId: gapNodeId, targetId: nodeId };
    commands.push({ type: 'createConnection', id: createId(), viewId, relationshipId, ...ends });
  }

  for (const status of ['retired', 'new'] as const) {
    const elementIds = gap.idsByStatus[status].filter((id) => model.elements.has(id));
    if (elementIds.length === 0) continue;
    const { label, hex } = SECTIONS[status];
    const { columnCount, ...section } = getSectionBounds(elementIds.length);
    const top = status === 'new' ? CELL.height + SECTION_GAP : -SECTION_GAP - section.height;
    const style = { lineColor: { hex }, isLineColorDerived: false, lineWidth: 2 };
    const groupId = addNode({ kind: 'group' }, { ...section, y: top }, undefined, { label, style });
    elementIds.forEach((elementId, index) => {
      const x = section.x + CONTAINER_PADDING + (index % columnCount) * PITCH.x;
      const y = top + CONTAINER_HEADER_HEIGHT + Math.floor(index / columnCount) * PITCH.y;
      addNode({ kind: 'element', elementId }, { ...CELL, x, y }, groupId);
    });
    commands.push({
      type: 'createConnection',
      id: createId(),
      viewId,
      sourceId: gapNodeId,
      targetId: groupId,
    });
  }
  return commands;
}
