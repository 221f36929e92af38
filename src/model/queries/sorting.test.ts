import { sortByText } from './sorting';

const getText = (text: string) => text;

it('ignores case and accents', () => {
  expect(sortByText(['Zone', 'étage', 'api'], getText)).toEqual(['api', 'étage', 'Zone']);
});

it('orders numbers by value', () => {
  expect(sortByText(['Step 10', 'Step 2'], getText)).toEqual(['Step 2', 'Step 10']);
});
