import type { Bounds } from '../../geometry/bounds';
import { followEndNodes, type BoundsChange } from './connectionFollowing';

const SOURCE = { x: 0, y: 0, width: 140, height: 60 };
const TARGET = { x: 400, y: 240, width: 140, height: 60 };

/** Leaves the source's right side, and enters the target's top. */
const L_ROUTE = {
  sourceAttachment: { x: 140, y: 30 },
  joints: [{ x: 470, y: 30 }],
  targetAttachment: { x: 470, y: 240 },
};

function moveBounds(before: Bounds, x: number, y: number): BoundsChange {
  return { before, after: { ...before, x: before.x + x, y: before.y + y } };
}

describe('followEndNodes', () => {
  it('translates the whole route when both ends move together', () => {
    expect(followEndNodes(L_ROUTE, moveBounds(SOURCE, 20, 40), moveBounds(TARGET, 20, 40))).toEqual(
      {
        sourceAttachment: { x: 160, y: 70 },
        joints: [{ x: 490, y: 70 }],
        targetAttachment: { x: 490, y: 280 },
      },
    );
  });

  it('keeps the route orthogonal when the source moves', () => {
    expect(followEndNodes(L_ROUTE, moveBounds(SOURCE, 20, 40), undefined)).toEqual({
      sourceAttachment: { x: 160, y: 70 },
      joints: [{ x: 470, y: 70 }],
      targetAttachment: { x: 470, y: 240 },
    });
  });

  it('keeps the route orthogonal when the target moves', () => {
    expect(followEndNodes(L_ROUTE, undefined, moveBounds(TARGET, -100, 20))).toEqual({
      sourceAttachment: { x: 140, y: 30 },
      joints: [{ x: 370, y: 30 }],
      targetAttachment: { x: 370, y: 260 },
    });
  });

  it('attaches to the opposite side of a node that moved past the joint', () => {
    const { sourceAttachment } = followEndNodes(L_ROUTE, moveBounds(SOURCE, 600, 0), undefined);

    expect(sourceAttachment).toEqual({ x: 600, y: 30 });
  });

  it('keeps the attachment at its relative position on a resized node', () => {
    const change = { before: SOURCE, after: { ...SOURCE, width: 200, height: 120 } };

    expect(followEndNodes(L_ROUTE, change, undefined).sourceAttachment).toEqual({ x: 200, y: 60 });
  });

  it('returns to automatic routing when the node covers the joint', () => {
    expect(followEndNodes(L_ROUTE, moveBounds(SOURCE, 400, 0), undefined)).toEqual({ joints: [] });
  });

  it('returns to automatic routing when the joint would enter the other node', () => {
    expect(followEndNodes(L_ROUTE, moveBounds(SOURCE, 0, 240), undefined)).toEqual({ joints: [] });
  });

  it('returns a straight route to automatic routing', () => {
    const route = { ...L_ROUTE, joints: [] };

    expect(followEndNodes(route, moveBounds(SOURCE, 0, 20), undefined)).toEqual({ joints: [] });
  });

  it('leaves the joints of a route without attachments where the user put them', () => {
    const route = { joints: [{ x: 470, y: 30 }] };

    expect(followEndNodes(route, moveBounds(SOURCE, 0, 100), undefined)).toEqual(route);
  });
});
