import { placeConnectionLabel } from './labelPosition';

const RIGHTWARD = [
  { x: 0, y: 0 },
  { x: 400, y: 0 },
];
const DOWNWARD = [
  { x: 0, y: 0 },
  { x: 0, y: 400 },
];

it.each([
  ['above a horizontal line', RIGHTWARD, {}, { x: 125, y: -48 }, 'center', 'bottom'],
  ['on a vertical line', DOWNWARD, {}, { x: -75, y: 178 }, 'center', 'middle'],
  ['at the source', RIGHTWARD, { labelPosition: 'source' }, { x: 18, y: -48 }, 'left', 'bottom'],
  ['at the target', DOWNWARD, { labelPosition: 'target' }, { x: 4, y: 338 }, 'left', 'bottom'],
  ['at its anchor', DOWNWARD, { labelAnchor: 'left' }, { x: -154, y: 178 }, 'right', 'middle'],
])('places a label %s', (_, route, style, origin, align, verticalAlign) => {
  expect(placeConnectionLabel({ route, style, label: 'pays', labelFraction: 0.5 })).toEqual({
    box: { ...origin, width: 150, height: 44 },
    align,
    verticalAlign,
  });
});
