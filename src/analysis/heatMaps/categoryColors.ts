import { FILL_COLORS } from '../../model/appearance/fillColors';
import type { CategoryColor } from '../../model/appearance/style';
import { getNameKey } from '../../model/identity';
import { rankByCount } from '../../model/queries/sorting';
import type { Model } from '../../model/records';
import { getLifecycleStage, type LifecycleStage } from '../values/lifecycle';
import { getPropertyValues, type PropertyValues } from './propertyValues';

type ColorLabel = (typeof FILL_COLORS)[number]['label'];

/** A stage's second colour tells two of its words apart, such as "Live" and "In use". */
const COLORS_BY_STAGE: Record<LifecycleStage, ColorLabel[]> = {
  planned: ['Blue', 'Purple'],
  active: ['Green', 'Teal'],
  phasingOut: ['Orange', 'Yellow'],
  retired: ['Red', 'Pink'],
};
/** Among lifecycle words, any other value starts with a colour that suggests no stage. */
const STAGELESS_COLORS: ColorLabel[] = ['Grey', 'Brown', 'Purple', 'Pink'];
const PALETTE_HEXES = FILL_COLORS.map(({ hex }) => hex);

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const GENERATED_CHANNEL = { mean: 180, amplitude: 65 };

function getHexes(labels: readonly ColorLabel[]): string[] {
  return labels.flatMap((label) => FILL_COLORS.find((color) => color.label === label)?.hex ?? []);
}

/** For the values beyond the palette. Consecutive indexes have distant hues. */
function generateHex(index: number): string {
  const { mean, amplitude } = GENERATED_CHANNEL;
  const channels = [0, 1, 2].map((channelIndex) => {
    const angle = index * GOLDEN_ANGLE - (channelIndex * 2 * Math.PI) / 3;
    return Math.round(mean + amplitude * Math.cos(angle)).toString(16);
  });
  return `#${channels.join('')}`;
}

export function getStoredColors(model: Model, propertyName: string): CategoryColor[] {
  const propertyKey = getNameKey(propertyName);
  return (model.canvas.categoryColors ?? []).filter((color) => color.propertyKey === propertyKey);
}

/**
 * A colour for each value that the property has anywhere in the model, by the value's name key. A
 * value keeps its last entry in `fixedColors`. The others take free colours, the most frequent first.
 */
export function assignCategoryColors(
  model: Model,
  propertyName: string,
  fixedColors: readonly CategoryColor[],
): Map<string, CategoryColor> {
  const propertyKey = getNameKey(propertyName);
  const { getValueKeys, getTextCounts } = getPropertyValues(model, propertyName);
  const valueKeys = getValueKeys();
  const colors = new Map<string, CategoryColor>();
  for (const color of fixedColors)
    if (valueKeys.has(color.valueKey)) colors.set(color.valueKey, color);
  if (colors.size === valueKeys.size) return colors;

  const uncoloredKeys = rankByCount(
    [...getTextCounts()].filter(([text]) => !colors.has(getNameKey(text))),
  ).map(getNameKey);
  const takenHexes = new Set([...colors.values()].map(({ hex }) => hex));

  function assignColor(valueKey: string, preferredHexes: readonly string[], fallbackHex?: string) {
    if (colors.has(valueKey)) return;
    const freeHex = preferredHexes.find((hex) => !takenHexes.has(hex));
    const hex = freeHex ?? fallbackHex ?? generateHex(colors.size);
    takenHexes.add(hex);
    colors.set(valueKey, { propertyKey, valueKey, hex });
  }

  for (const valueKey of uncoloredKeys) {
    const stage = getLifecycleStage(valueKey);
    const stageHexes = stage && getHexes(COLORS_BY_STAGE[stage]);
    if (stageHexes) assignColor(valueKey, stageHexes, stageHexes[0]);
  }
  const isLifecycle = [...valueKeys].some(getLifecycleStage);
  const hexes = [...(isLifecycle ? getHexes(STAGELESS_COLORS) : []), ...PALETTE_HEXES];
  for (const valueKey of uncoloredKeys) assignColor(valueKey, hexes);
  return colors;
}

const lastAssignments = new WeakMap<
  PropertyValues,
  { storedColors?: readonly CategoryColor[]; colors: ReadonlyMap<string, CategoryColor> }
>();

/** The colours that the model shows. They are assigned again only when its values or stored colours change. */
export function getCategoryColors(
  model: Model,
  propertyName: string,
): ReadonlyMap<string, CategoryColor> {
  const values = getPropertyValues(model, propertyName);
  const storedColors = model.canvas.categoryColors;
  const last = lastAssignments.get(values);
  if (last && last.storedColors === storedColors) return last.colors;
  const colors = assignCategoryColors(model, propertyName, getStoredColors(model, propertyName));
  lastAssignments.set(values, { storedColors, colors });
  return colors;
}
