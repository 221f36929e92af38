import { buildModel } from '../../../test/support/modelBuilder';
import type { Layer } from '../../notation/layers';
import { buildOutlineRows, sortElements } from './outline';

const { elements } = buildModel({
  elements: { Shop: 'ApplicationComponent', Café: 'BusinessActor', Billing: 'ApplicationService' },
});

function getRowTexts(query: string, collapsedLayers: Layer[] = []): string[] {
  return buildOutlineRows(sortElements(elements), query, new Set(collapsedLayers)).map((row) =>
    row.kind === 'layer' ? `${row.layer} (${row.elementCount})` : row.element.name,
  );
}

it('groups elements by layer and sorts them by name', () => {
  expect(getRowTexts('')).toEqual(['business (1)', 'Café', 'application (2)', 'Billing', 'Shop']);
});

it('matches a name regardless of case and accents', () => {
  expect(getRowTexts('cafe')).toEqual(['business (1)', 'Café']);
});

it('matches a type', () => {
  expect(getRowTexts('component')).toEqual(['application (1)', 'Shop']);
});

it('keeps only the heading of a collapsed layer', () => {
  expect(getRowTexts('', ['application'])).toEqual(['business (1)', 'Café', 'application (2)']);
});
