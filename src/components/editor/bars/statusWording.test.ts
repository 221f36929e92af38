import { formatCanvasStatus } from './statusWording';

it.each([
  ['saved', false, 'Saved · 13 elements'],
  ['saving', false, 'Saving… · 13 elements'],
  ['memoryOnly', false, 'Not saved · 13 of 25 elements'],
  ['saved', true, 'Read-only · 13 elements'],
  ['failed', true, 'Save failed · 13 elements'],
] as const)('describes the status %s with isReadOnly %s', (saveStatus, isReadOnly, expected) => {
  expect(formatCanvasStatus({ saveStatus, isReadOnly, elementCount: 13 })).toBe(expected);
});

it('shortens the free count for a phone', () => {
  expect(
    formatCanvasStatus({
      saveStatus: 'memoryOnly',
      isReadOnly: false,
      elementCount: 13,
      isCompact: true,
    }),
  ).toBe('Not saved · 13 of 25');
});
