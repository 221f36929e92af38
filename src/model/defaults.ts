import type { Size } from '../geometry/bounds';
import { isJunctionType, type ElementType } from '../notation/elementTypes';
import { createId } from './ids';
import { createEmptyTables, type Model, type View } from './records';

export const DEFAULT_CANVAS_NAME = 'Untitled canvas';
export const DEFAULT_VIEW_NAME = 'Main view';
export const DEFAULT_GRID_SIZE = 20;

export const ELEMENT_SIZE: Size = { width: 140, height: 60 };
const JUNCTION_SIZE: Size = { width: 20, height: 20 };
export const GROUP_SIZE: Size = { width: 360, height: 200 };
export const NOTE_SIZE: Size = { width: 180, height: 80 };

export function getDefaultSize(type: ElementType): Size {
  if (isJunctionType(type)) return JUNCTION_SIZE;
  return type === 'Grouping' ? GROUP_SIZE : ELEMENT_SIZE;
}

export function createEmptyModel({
  name = DEFAULT_CANVAS_NAME,
  gridSize = DEFAULT_GRID_SIZE,
} = {}): Model {
  const view: View = {
    id: createId(),
    name: DEFAULT_VIEW_NAME,
    description: '',
    sortIndex: 0,
    properties: [],
  };
  return {
    canvas: {
      id: createId(),
      name,
      description: '',
      snapToGrid: true,
      gridSize,
      properties: [],
      propertyDefinitions: [],
      organizations: [],
    },
    ...createEmptyTables(),
    views: new Map([[view.id, view]]),
  };
}
