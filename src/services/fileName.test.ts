import { formatFileName } from './fileName';

it.each([
  ['Order to delivery', 'Order to delivery.xml'],
  ['../As-is/To-be: 50%?', 'As-is To-be 50.xml'],
  ['目標アーキテクチャ', '目標アーキテクチャ.xml'],
  ['Two\nlines', 'Two lines.xml'],
  ['...', 'Lintel.xml'],
  ['😀'.repeat(80), `${'😀'.repeat(60)}.xml`],
])('names the file for the title %j', (title, expectedName) => {
  expect(formatFileName(title, 'xml')).toBe(expectedName);
});
