import { loadHeadlessDrawingKit } from '../../../dev/headlessDrawingKit';
import { estimateTextWidth } from '../../layout/labels/textMetrics';
import { LIGHT_COLORS } from '../../theme/colors';
import type { DrawingKit } from './drawingKit';

const STYLE = {
  color: '#000000',
  fontSize: 11,
  weight: 'regular',
  align: 'left',
  verticalAlign: 'top',
} as const;

let kit: DrawingKit;
beforeAll(async () => {
  kit = await loadHeadlessDrawingKit();
});

function getDrawnWidth(text: string, ...sizes: [width: number, height: number][]): number {
  const boxes = sizes.map(([width, height]) => ({ x: 0, y: 0, width, height }));
  let width = 0;
  const draw = (painter) => void (width = painter.layOutText(text, STYLE, boxes).bounds.width);
  kit.recordPicture({ bounds: boxes[0], draw }, LIGHT_COLORS).dispose();
  return width;
}

it.each(['Claim form (electronic)', 'WAREHOUSE 24/7', 'Überweisung für März'])(
  'draws "%s" in the width that the layout estimates',
  (text) => {
    expect(getDrawnWidth(text, [1000, 100])).toBeLessThanOrEqual(estimateTextWidth(text, 11));
  },
);

it('truncates a name in the box that keeps its words whole', () => {
  const name = 'Telecommunications infrastructure management department';

  expect(getDrawnWidth(name, [90, 20], [60, 40])).toBeGreaterThan(60);
});
