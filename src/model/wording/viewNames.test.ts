import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { getNewViewName, getViewCopyName } from './viewNames';

const model = applyOrThrow(buildModel(), [
  { type: 'createView', id: 'a', fields: { name: 'Main view copy' } },
  { type: 'createView', id: 'b', fields: { name: 'View 4' } },
]);

it('proposes a name for a new view that no view has', () => {
  expect(getNewViewName(model)).toBe('View 5');
});

it('numbers a second copy', () => {
  expect(getViewCopyName(model, 'Main view')).toBe('Main view copy 2');
});

it('keeps the name of a copy within the limit', () => {
  expect(getViewCopyName(model, 'x'.repeat(120))).toBe(`${'x'.repeat(115)} copy`);
});

it('does not split a surrogate pair when it shortens a name', () => {
  expect(getViewCopyName(model, '😀'.repeat(60))).toBe(`${'😀'.repeat(57)} copy`);
});
