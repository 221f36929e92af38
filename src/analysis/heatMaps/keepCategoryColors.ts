import type { CategoryColor } from '../../model/appearance/style';
import { defineTableIndex } from '../../model/collections/tableIndex';
import type { BatchResult } from '../../model/commands/applyCommands';
import { isSameValue } from '../../model/comparison/isSameValue';
import { getNameKey } from '../../model/identity';
import type { Model, View } from '../../model/records';
import { assignCategoryColors, getCategoryColors, getStoredColors } from './categoryColors';
import { getPropertyValues } from './propertyValues';

const getColoredViewIndex = defineTableIndex<View>(({ colorPropertyName }) =>
  colorPropertyName === undefined ? [] : [colorPropertyName],
);

function isChosenColor({ isChosen }: CategoryColor): boolean {
  return !!isChosen;
}

function isAutomaticColor({ isChosen }: CategoryColor): boolean {
  return !isChosen;
}

/** What to store for the property, or undefined when the edit left its categories as they were. */
function findColorsToStore(before: Model, after: Model, propertyName: string) {
  const values = getPropertyValues(after, propertyName);
  const hasSameInputs =
    values === getPropertyValues(before, propertyName) &&
    after.canvas.categoryColors === before.canvas.categoryColors;
  if (hasSameInputs || values.parser.kind !== 'text') return undefined;
  const previousColors = getCategoryColors(before, propertyName);
  const nextColors = getCategoryColors(after, propertyName);
  const isUnchanged =
    previousColors.size === nextColors.size &&
    [...nextColors].every(([key, color]) => isSameValue(color, previousColors.get(key)));
  if (isUnchanged) return undefined;

  const chosenColors = getStoredColors(after, propertyName).filter(isChosenColor);
  const keptColors = [...previousColors.values()].filter(isAutomaticColor);
  const colors = assignCategoryColors(after, propertyName, [...keptColors, ...chosenColors]);
  return [...[...colors.values()].filter(isAutomaticColor), ...chosenColors];
}

/**
 * An automatic colour depends on the property's other values. So an edit that changes the categories
 * of a heat map also stores the colours that they had, in the same undo step.
 */
export function keepCategoryColors(before: Model, result: BatchResult): BatchResult {
  const { model: after, diff } = result;
  if (diff.elements.length === 0 && !diff.canvas) return result;

  let { canvas } = after;
  for (const propertyName of getColoredViewIndex(after.views).keys()) {
    const colors = findColorsToStore(before, after, propertyName);
    if (!colors) continue;
    const key = getNameKey(propertyName);
    const otherColors = canvas.categoryColors?.filter(({ propertyKey }) => propertyKey !== key);
    canvas = { ...canvas, categoryColors: [...(otherColors ?? []), ...colors] };
  }
  if (canvas === after.canvas) return result;
  return {
    ...result,
    model: { ...after, canvas },
    diff: { ...diff, canvas: { before: before.canvas, after: canvas } },
  };
}
