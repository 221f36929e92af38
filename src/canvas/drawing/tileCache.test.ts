import { createTileCache } from './tileCache';

it('records a bounded number of tiles for an area of a million units', () => {
  const recordTile = jest.fn();

  createTileCache().getPictures({ x: 0, y: 0, width: 1e6, height: 1e6 }, recordTile);

  expect(recordTile).toHaveBeenCalledTimes(169);
});
