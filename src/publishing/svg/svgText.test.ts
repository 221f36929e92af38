import fc from 'fast-check';

import { loadHeadlessDrawingKit } from '../../../dev/headlessDrawingKit';
import type { TextStyle } from '../../canvas/drawing/painter';
import { containsBounds, expandBounds } from '../../geometry/bounds';
import { PAPER_COLORS } from '../paper';
import { fitLines, formatText } from './svgText';

const BOX = { x: 10, y: 20, width: 100, height: 48 };
const STYLE: TextStyle = {
  color: '#000000',
  fontSize: 13,
  weight: 'medium',
  align: 'center',
  verticalAlign: 'middle',
};

const getLines = (text: string) =>
  fitLines(text, STYLE, [BOX]).lines.map((line) => line.text.trimEnd());

it.each([
  ['Home & Away Policy Administration', ['Home & Away', 'Policy', 'Administration']],
  ['Order-to-cash-reporting', ['Order-to-cash-', 'reporting']],
  ['One\r\n\r\nTwo', ['One', '', 'Two']],
  ['顧客関係管理システム', ['顧客関係管理シ', 'ステム']],
])('breaks %j into %j', (text, expectedLines) => {
  expect(getLines(text)).toEqual(expectedLines);
});

it.each(['CRM', 'Customer Relationship Management System', 'Kundenverwaltung', 'Счёт клиента'])(
  'gives "%s" the bounds that Skia gives it',
  async (text) => {
    const kit = await loadHeadlessDrawingKit();
    let skiaBounds;
    kit.recordPicture(
      {
        bounds: BOX,
        draw: (painter) => (skiaBounds = painter.layOutText(text, STYLE, [BOX]).bounds),
      },
      PAPER_COLORS,
    );

    const { bounds } = fitLines(text, STYLE, [BOX]);

    expect(bounds.height).toBe(skiaBounds.height);
    expect(Math.abs(bounds.width - skiaBounds.width)).toBeLessThan(2);
  },
);

it('keeps any text inside its box', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (text) =>
      containsBounds(expandBounds(BOX, 0.01), fitLines(text, STYLE, [BOX]).bounds),
    ),
    { seed: 1 },
  );
});

it('ends a text that is cut off with an ellipsis, and keeps it whole as a tooltip', () => {
  const text = 'word '.repeat(60).trim();

  const element = formatText(text, STYLE, fitLines(text, STYLE, [BOX]));

  expect(element).toMatch(new RegExp(`^<g><title>${text}</title>.*…</tspan></text></g>$`));
});
