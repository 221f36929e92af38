import fc from 'fast-check';

import { recognizeInk } from './recognizeInk';

/** Parses `'x,y x,y ...'`. */
function parseStroke(text) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function createEllipse(radiusX, radiusY, turnCount = 1) {
  return Array.from({ length: 40 * turnCount + 1 }, (_, index) => ({
    x: radiusX * Math.cos((index * Math.PI) / 20),
    y: radiusY * Math.sin((index * Math.PI) / 20),
  }));
}

function getKind(...strokeTexts) {
  return recognizeInk(strokeTexts.map(parseStroke)).kind;
}

describe('boxes', () => {
  it('returns the bounds of a rectangle', () => {
    expect(recognizeInk([parseStroke('10,20 150,20 150,80 10,80 10,20')])).toEqual({
      kind: 'box',
      bounds: { x: 10, y: 20, width: 140, height: 60 },
    });
  });

  it.each([
    ['rounded corners', '15,0 125,0 140,12 140,48 125,60 15,60 0,48 0,12 15,0'],
    ['overshoot', '0,0 0,60 140,60 140,0 -25,-4'],
    ['a gap', '0,10 0,60 140,60 140,0 45,0'],
    ['a tilt', '0,0 138,24 128,83 -10,59 0,0'],
    ['a second outline', '0,0 140,0 140,60 0,60 0,2 142,3 141,62 2,63 1,1'],
  ])('accepts a rectangle with %s', (_, stroke) => {
    expect(getKind(stroke)).toBe('box');
  });

  it('accepts four separate sides', () => {
    expect(getKind('0,0 0,60', '140,-3 141,62', '-4,0 142,1', '140,60 3,61')).toBe('box');
  });

  it('accepts an uneven rectangle at any size, in either direction, from any corner', () => {
    const jitter = fc.integer({ min: -5, max: 5 });
    fc.assert(
      fc.property(
        fc.array(fc.record({ x: jitter, y: jitter }), { minLength: 4, maxLength: 4 }),
        fc.constantFrom(0.25, 1, 4),
        fc.boolean(),
        fc.nat(3),
        (offsets, scale, isReversed, startIndex) => {
          const corners = parseStroke('0,0 140,0 140,70 0,70').map(({ x, y }, index) => ({
            x: (x + offsets[index].x) * scale,
            y: (y + offsets[index].y) * scale,
          }));
          const stroke = [0, 1, 2, 3, 4].map((index) => corners[(startIndex + index) % 4]);
          expect(recognizeInk([isReversed ? stroke.reverse() : stroke]).kind).toBe('box');
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('lines', () => {
  it('returns the ends of a curved stroke', () => {
    expect(recognizeInk([parseStroke('0,0 60,25 140,10')])).toEqual({
      kind: 'line',
      start: { x: 0, y: 0 },
      end: { x: 140, y: 10 },
    });
  });

  it('accepts one right angle', () => {
    expect(getKind('0,0 100,0 100,100')).toBe('line');
  });
});

describe('scribbles', () => {
  it.each([
    ['horizontal', '0,0 120,8 4,18 118,26 2,38 121,47'],
    ['vertical', '0,0 12,60 24,2 37,58 50,0 61,61 75,3 88,60'],
    ['diagonal', '0,40 45,0 10,60 80,0 40,62 115,2 80,60'],
  ])('accepts a %s zigzag', (_, stroke) => {
    expect(getKind(stroke)).toBe('scribble');
  });

  it('accepts repeated circling', () => {
    expect(recognizeInk([createEllipse(30, 28, 5)]).kind).toBe('scribble');
  });
});

describe('other ink', () => {
  it.each([
    ['a bracket', '60,0 0,0 0,100 60,100'],
    ['a triangle', '0,100 60,0 120,100 0,100'],
    ['a diamond', '60,0 120,60 60,120 0,60 60,0'],
    ['a star', '20,100 50,0 80,100 0,38 100,38 20,100'],
    ['the letter W', '0,0 20,80 40,10 60,80 80,0'],
    ['a slipped tap', '0,0 4,0 4,4 0,4 0,0'],
    ['a single point', '5,5'],
  ])('ignores %s', (_, stroke) => {
    expect(getKind(stroke)).toBe('none');
  });

  it.each([
    ['a circle', createEllipse(60, 60)],
    ['a flat ellipse', createEllipse(150, 30)],
  ])('ignores %s', (_, stroke) => {
    expect(recognizeInk([stroke]).kind).toBe('none');
  });

  it('ignores a cross', () => {
    expect(getKind('0,50 100,50', '50,0 50,100')).toBe('none');
  });

  it('ignores an empty list of strokes', () => {
    expect(recognizeInk([]).kind).toBe('none');
  });
});
