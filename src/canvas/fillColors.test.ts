import { FILL_COLORS, INK_COLORS, parseHexColor } from '../model/appearance/fillColors';
import { LIGHT_COLORS } from '../theme/colors';
import { getContrast } from './drawing/colorMath';

const hexes = FILL_COLORS.map(({ hex }) => hex);

/** The Euclidean distance in RGB, from 0 to 441. */
function getColorDistance(first: string, second: string): number {
  const getChannel = (hex: string, offset: number) => parseInt(hex.slice(offset, offset + 2), 16);
  return Math.hypot(
    ...[1, 3, 5].map((offset) => getChannel(first, offset) - getChannel(second, offset)),
  );
}

describe.each(FILL_COLORS)('the fill $label', ({ hex }) => {
  it('keeps dark text readable', () => {
    expect(getContrast(hex, LIGHT_COLORS.primaryText)).toBeGreaterThanOrEqual(4.5);
  });

  it('differs from the other fills and from every layer', () => {
    const layerHexes = Object.values(LIGHT_COLORS.layers).map(({ fill }) => fill);
    const otherHexes = [...hexes.filter((other) => other !== hex), ...layerHexes];

    expect(otherHexes.filter((other) => getColorDistance(hex, other) < 55)).toEqual([]);
  });
});

it.each(INK_COLORS)('keeps the line and text colour $label readable on white', ({ hex }) => {
  expect(getContrast(hex, '#ffffff')).toBeGreaterThanOrEqual(4.5);
});

it.each([
  [' #3B82F6 ', '#3b82f6'],
  ['f80', '#ff8800'],
  ['#12345', undefined],
  ['blue', undefined],
])('parses the colour %j as %s', (text, expectedHex) => {
  expect(parseHexColor(text)).toBe(expectedHex);
});
