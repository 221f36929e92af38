import { createId } from '../../model/ids';
import type { Model } from '../../model/records';
import type { MatrixQuery, SavedMatrix } from '../../model/savedTable';
import { isJunctionType } from '../../notation/elementTypes';
import { getCreatableTypes } from '../../notation/relationshipRanking';
import { formatMatrixTypes } from '../tableWording';

export type MatrixTypes = Omit<MatrixQuery, 'isIndirectShown'>;

const FALLBACK_TYPES: MatrixTypes = {
  sourceType: 'ApplicationComponent',
  relationshipType: 'serving',
  targetType: 'BusinessProcess',
};

/** The combinations of types that the model's relationships have, the most frequent first. */
export function rankMatrixTypes(model: Model): MatrixTypes[] {
  const usesByKey = new Map<string, { types: MatrixTypes; count: number }>();
  for (const { type: relationshipType, sourceId, targetId } of model.relationships.values()) {
    const sourceType = model.elements.get(sourceId)?.type;
    const targetType = model.elements.get(targetId)?.type;
    if (!sourceType || !targetType || [sourceType, targetType].some(isJunctionType)) continue;
    const key = `${sourceType} ${relationshipType} ${targetType}`;
    const use = usesByKey.get(key);
    if (use) use.count++;
    else usesByKey.set(key, { types: { sourceType, relationshipType, targetType }, count: 1 });
  }
  return [...usesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ types }) => types);
}

/** Without `types`, a matrix of the model's most frequent relationships. */
export function createMatrix(
  model: Model,
  types = rankMatrixTypes(model)[0] ?? FALLBACK_TYPES,
): SavedMatrix {
  const name = formatMatrixTypes(types);
  return { id: createId(), kind: 'matrix', name, ...types, isIndirectShown: true };
}

/**
 * A relationship type that the new element types forbid gives way to the most usual one. The name
 * follows the types for as long as the user has not changed it.
 */
export function changeMatrixTypes(matrix: SavedMatrix, changes: Partial<MatrixTypes>): SavedMatrix {
  const changed = { ...matrix, ...changes };
  const validTypes = getCreatableTypes(changed.sourceType, changed.targetType);
  if (!validTypes.includes(changed.relationshipType))
    changed.relationshipType = validTypes[0] ?? 'association';
  const hasDefaultName = matrix.name === formatMatrixTypes(matrix);
  return hasDefaultName ? { ...changed, name: formatMatrixTypes(changed) } : changed;
}
