import { parseHexColor } from '../appearance/fillColors';
import { isSameValue } from '../comparison/isSameValue';
import { getNameKey } from '../identity';
import type { CommandHandler } from './validation';

export const setCategoryColor: CommandHandler<'setCategoryColor'> = (
  draft,
  { propertyName, value, hex },
) => {
  if (hex !== undefined && parseHexColor(hex) !== hex) {
    throw new RangeError(`hex must be a lower-case #rrggbb color, got ${hex}`);
  }
  const { categoryColors = [] } = draft.canvas;
  const propertyKey = getNameKey(propertyName);
  const valueKey = getNameKey(value);
  const previous = categoryColors.find(
    (color) => color.propertyKey === propertyKey && color.valueKey === valueKey,
  );
  const chosen = hex === undefined ? undefined : { propertyKey, valueKey, hex, isChosen: true };
  if (isSameValue(previous?.isChosen ? previous : undefined, chosen)) return;

  const otherColors = categoryColors.filter((color) => color !== previous);
  draft.canvas = {
    ...draft.canvas,
    categoryColors: chosen ? [...otherColors, chosen] : otherColors,
  };
};
