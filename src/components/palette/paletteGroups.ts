import { isShapeType, type NodeType } from '../../model/editing/creation';
import { appendToGroup } from '../../model/queries/references';
import { createTextMatcher } from '../../model/queries/textSearch';
import {
  ELEMENT_DEFINITIONS,
  ELEMENT_TYPES,
  getLayer,
  type ElementType,
} from '../../notation/elementTypes';
import { LAYER_LABELS, type Layer } from '../../notation/layers';
import { getViewpointTypes } from '../../notation/viewpoints';

export interface PaletteGroup<Type extends NodeType = NodeType> {
  title: string;
  /** Absent for a group that mixes layers, whose tiles then show their full labels. */
  layer?: Layer;
  types: readonly Type[];
}

const SHAPE_LABELS = { note: 'Note', group: 'Visual group' };

export const SHAPE_GROUP: PaletteGroup = { title: 'Notes and groups', types: ['note', 'group'] };

export function getTypeLabel(type: NodeType): string {
  return isShapeType(type) ? SHAPE_LABELS[type] : ELEMENT_DEFINITIONS[type].label;
}

/** The label without the layer's name, which the group's heading already gives: "Component". */
export function getShortTypeLabel(type: NodeType): string {
  const label = getTypeLabel(type).replace(
    /^(Business|Application|Technology|Implementation) /,
    '',
  );
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** The layers are in the order in which `types` first has them. */
export function groupByLayer(types: readonly ElementType[]): PaletteGroup<ElementType>[] {
  const typesByLayer = new Map<Layer, ElementType[]>();
  for (const type of types) appendToGroup(typesByLayer, getLayer(type), type);
  return [...typesByLayer].map(([layer, layerTypes]) => ({
    title: LAYER_LABELS[layer],
    layer,
    types: layerTypes,
  }));
}

/** The layers, with notes and visual groups in "Other", after the types of the view's viewpoint. */
export function getPaletteGroups(viewpoint: string | undefined): PaletteGroup[] {
  const layerGroups = groupByLayer(ELEMENT_TYPES).map((group) =>
    group.layer === 'other' ? { ...group, types: [...group.types, ...SHAPE_GROUP.types] } : group,
  );
  const viewpointTypes = getViewpointTypes(viewpoint);
  const types = ELEMENT_TYPES.filter((type) => viewpointTypes?.has(type));
  const isRestricted = types.length > 0 && types.length < ELEMENT_TYPES.length;
  return isRestricted ? [{ title: `${viewpoint} viewpoint`, types }, ...layerGroups] : layerGroups;
}

/** The groups with only their matching types. A type that two groups share is kept in the first. */
export function filterGroups<Type extends NodeType>(
  groups: readonly PaletteGroup<Type>[],
  query: string,
): PaletteGroup<Type>[] {
  const matchesQuery = createTextMatcher(query);
  const isSearching = query.trim() !== '';
  const isFirstOccurrence = (type: Type, group: PaletteGroup<Type>) =>
    groups.find(({ types }) => types.includes(type)) === group;
  return groups
    .map((group) => ({
      ...group,
      types: group.types.filter(
        (type) =>
          !isSearching ||
          (isFirstOccurrence(type, group) &&
            matchesQuery(
              getTypeLabel(type),
              isShapeType(type) ? '' : LAYER_LABELS[getLayer(type)],
            )),
      ),
    }))
    .filter(({ types }) => types.length > 0);
}
