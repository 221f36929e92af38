import { getCenter, type Point } from '../../geometry/bounds';
import type { ElementType } from '../../notation/elementTypes';
import type { RelationshipType } from '../../notation/relationshipTypes';
import { applyCommands } from '../commands/applyCommands';
import type { Command, ConceptFields, RelationshipFields } from '../commands/command';
import { createEmptyModel, DEFAULT_GRID_SIZE, ELEMENT_SIZE } from '../defaults';
import { createId } from '../ids';
import { getFirstView } from '../queries/queries';
import type { Model } from '../records';

const ORIGIN = 40;
const COLUMN_PITCH = 220;
const ROW_PITCH = 120;

interface Cell {
  column: number;
  row: number;
}

/** A small one-view model on a table of cells. Relationships name their ends by element name. */
export interface StarterModel {
  name: string;
  viewName: string;
  viewpoint?: string;
  elements: readonly (Cell & { name: string; type: ElementType; fields?: ConceptFields })[];
  relationships: readonly {
    source: string;
    type: RelationshipType;
    target: string;
    fields?: RelationshipFields;
    joint?: Cell;
  }[];
}

/** The origin and the pitches are rounded up to the grid, so that snapping keeps the gaps equal. */
function getCellPosition({ column, row }: Cell, gridSize: number): Point {
  const roundUp = (length: number) => Math.ceil(length / gridSize) * gridSize;
  return {
    x: roundUp(ORIGIN) + column * roundUp(COLUMN_PITCH),
    y: roundUp(ORIGIN) + row * roundUp(ROW_PITCH),
  };
}

export function buildStarterModel(starter: StarterModel, gridSize = DEFAULT_GRID_SIZE): Model {
  const emptyModel = createEmptyModel({ name: starter.name, gridSize });
  const viewId = getFirstView(emptyModel).id;
  const idsByName = new Map(
    starter.elements.map(({ name }) => [name, { elementId: createId(), nodeId: createId() }]),
  );

  function getIds(name: string) {
    const ids = idsByName.get(name);
    if (!ids) throw new RangeError(`starter "${starter.name}" has no element named "${name}"`);
    return ids;
  }

  const elementCommands = starter.elements.flatMap((element): Command[] => {
    const { elementId, nodeId } = getIds(element.name);
    return [
      {
        type: 'createElement',
        id: elementId,
        elementType: element.type,
        fields: { name: element.name, ...element.fields },
      },
      {
        type: 'createNode',
        id: nodeId,
        viewId,
        content: { kind: 'element', elementId },
        position: getCellPosition(element, gridSize),
      },
    ];
  });
  const relationshipCommands = starter.relationships.flatMap(
    ({ type, fields, joint, ...ends }): Command[] => {
      const [source, target] = [getIds(ends.source), getIds(ends.target)];
      const [relationshipId, id] = [createId(), createId()];
      const joints = joint
        ? [getCenter({ ...getCellPosition(joint, gridSize), ...ELEMENT_SIZE })]
        : [];
      return [
        {
          type: 'createRelationship',
          id: relationshipId,
          relationshipType: type,
          sourceId: source.elementId,
          targetId: target.elementId,
          fields,
        },
        {
          type: 'createConnection',
          id,
          viewId,
          relationshipId,
          sourceId: source.nodeId,
          targetId: target.nodeId,
        },
        { type: 'setGeometry', nodes: [], connections: [{ id, joints }] },
      ];
    },
  );
  const viewCommand: Command = {
    type: 'updateView',
    id: viewId,
    fields: { name: starter.viewName, viewpoint: starter.viewpoint },
  };

  const { model, rejections } = applyCommands(
    emptyModel,
    [viewCommand, ...elementCommands, ...relationshipCommands],
    'free',
  );
  const rejection = rejections.find(Boolean);
  if (rejection)
    throw new RangeError(`starter "${starter.name}" was rejected: ${JSON.stringify(rejection)}`);
  return model;
}
