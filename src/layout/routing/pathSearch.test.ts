import { PathSearch } from './pathSearch';
import { TileGrid } from './tileGrid';

it('yields during a search that visits many tiles', () => {
  const createNode = (index: number) => ({
    x: 100 * index,
    y: 100 * index,
    width: 50,
    height: 50,
    children: [],
  });
  const source = createNode(0);
  const target = createNode(30);
  const between = Array.from({ length: 29 }, (_, index) => createNode(index + 1));
  const request = {
    source: { node: source, sides: ['right'] },
    target: { node: target, sides: ['bottom'] },
  } as const;
  const search = new PathSearch(new TileGrid([source, ...between, target]), request, 0);

  expect(search.findPath(Infinity).next().done).toBe(false);
});
