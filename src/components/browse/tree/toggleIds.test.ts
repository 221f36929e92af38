import { toggleIds } from './toggleIds';

it('appends the missing ids of a partly selected group', () => {
  expect(toggleIds(['b', 'x'], ['a', 'b', 'c'])).toEqual(['b', 'x', 'a', 'c']);
});

it('removes a wholly selected group and keeps the order of the rest', () => {
  expect(toggleIds(['y', 'a', 'x', 'b'], ['a', 'b'])).toEqual(['y', 'x']);
});
