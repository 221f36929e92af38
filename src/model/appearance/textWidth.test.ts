import { measureFontAdvances } from '../../../dev/fontAdvances';
import table from './fontAdvances.json';
import { measureTextWidth } from './textWidth';

it('holds the advances of the fonts that the app ships', async () => {
  expect(table).toEqual(await measureFontAdvances());
});

it('gives a combining accent no width', () => {
  expect(measureTextWidth('e\u0301', 'regular')).toBe(measureTextWidth('é', 'regular'));
});

it('measures bold text as wider', () => {
  expect(measureTextWidth('Ledger', 'bold')).toBeGreaterThan(measureTextWidth('Ledger', 'regular'));
});
