import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Composites `#rrggbb` or `#rrggbbaa` colours, the last on top, into channels from 0 to 1. */
function compositeColors(...hexColors) {
  return hexColors.reduce(
    (below, hex) => {
      const [red, green, blue, alpha = 1] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + below[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgrounds) {
  const luminances = [compositeColors(textColor), compositeColors(...backgrounds)].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  const textPairs = ['primaryText', 'mutedText', 'accent', 'error', 'warning'].flatMap((text) =>
    ['screenBackground', 'surfaceBackground', 'raisedBackground', 'insetBackground'].map(
      (background) => [text, [background]],
    ),
  );

  it.each([
    ...textPairs,
    ['accent', ['surfaceBackground', 'accentBackground']],
    ['accent', ['screenBackground', 'accentBackground']],
    ['mutedText', ['surfaceBackground', 'accentBackground']],
    ['accentForeground', ['accent']],
    ['errorForeground', ['error']],
  ])('has readable %s on %j', (text, backgrounds) => {
    expect(
      getContrast(
        colors[text],
        backgrounds.map((name) => colors[name]),
      ),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
