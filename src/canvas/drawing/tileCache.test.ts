import { createTileCache } from './tileCache';

const ROW = { x: 0, y: 0, width: 3 * 1024, height: 1024 };
const LAST_TILE = { x: 2048, y: 0, width: 1024, height: 1024 };

function createRequest(overrides = {}) {
  return {
    area: ROW,
    visibleArea: ROW,
    recordTile: jest.fn(() => [{ dispose: jest.fn() }].values()),
    isOutOfTime: () => false,
    ...overrides,
  };
}

it('records a bounded number of tiles for an area of a million units', () => {
  const request = createRequest({ area: { x: 0, y: 0, width: 1e6, height: 1e6 } });

  createTileCache().getPictures(request);

  expect(request.recordTile).toHaveBeenCalledTimes(256);
});

describe('when time is out', () => {
  const isOutOfTime = () => true;

  it('records a visible tile first', () => {
    const request = createRequest({ visibleArea: LAST_TILE, isOutOfTime });

    createTileCache().getPictures(request);

    expect(request.recordTile.mock.calls).toEqual([[LAST_TILE]]);
  });

  it('resumes its recordings in the following calls', () => {
    const cache = createTileCache();

    const results = [1, 2, 3, 4].map(() => cache.getPictures(createRequest({ isOutOfTime })));

    expect(results.map(({ isComplete }) => isComplete)).toEqual([false, false, false, true]);
  });

  it('restarts the paused recording of a tile that is invalidated', () => {
    const cache = createTileCache();
    cache.getPictures(createRequest({ area: LAST_TILE, isOutOfTime }));
    const request = createRequest({ area: LAST_TILE });

    cache.invalidateAreas([LAST_TILE]);
    cache.getPictures(request);

    expect(request.recordTile).toHaveBeenCalledTimes(1);
  });

  it('keeps the previous picture of a stale tile', () => {
    const cache = createTileCache();
    const { pictures } = cache.getPictures(createRequest());

    cache.invalidateAll();

    expect(cache.getPictures(createRequest({ isOutOfTime })).pictures[0]).toBe(pictures[0]);
  });
});
