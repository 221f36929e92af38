import { createTileCache } from './tileCache';

const ROW = { x: 0, y: 0, width: 3 * 640, height: 640 };
const LAST_TILE = { x: 1280, y: 0, width: 640, height: 640 };

function createRequest(overrides = {}) {
  return {
    area: ROW,
    visibleArea: ROW,
    recordTile: jest.fn(() => ({ dispose: jest.fn() })),
    isOutOfTime: () => false,
    ...overrides,
  };
}

it('records a bounded number of tiles for an area of a million units', () => {
  const request = createRequest({ area: { x: 0, y: 0, width: 1e6, height: 1e6 } });

  createTileCache().getPictures(request);

  expect(request.recordTile).toHaveBeenCalledTimes(625);
});

describe('when time is out', () => {
  const isOutOfTime = () => true;

  it('records a visible tile first', () => {
    const request = createRequest({ visibleArea: LAST_TILE, isOutOfTime });

    createTileCache().getPictures(request);

    expect(request.recordTile.mock.calls).toEqual([[LAST_TILE]]);
  });

  it('is complete after one call for each tile', () => {
    const cache = createTileCache();

    const results = [1, 2, 3].map(() => cache.getPictures(createRequest({ isOutOfTime })));

    expect(results.map(({ isComplete }) => isComplete)).toEqual([false, false, true]);
  });

  it('keeps the previous picture of a stale tile', () => {
    const cache = createTileCache();
    const { pictures } = cache.getPictures(createRequest());

    cache.invalidateAll();

    expect(cache.getPictures(createRequest({ isOutOfTime })).pictures[0]).toBe(pictures[0]);
  });
});
