import { getWorkspaceLayout } from './workspaceLayout';

const WIDE = {
  sizeClass: 'wide',
  windowSize: { width: 1194, height: 834 },
  safeArea: { top: 24, right: 0, bottom: 20, left: 0 },
  keyboardHeight: 0,
  panel: undefined,
  isReadOnly: false,
  isEditingText: false,
  isPicking: false,
} as const;
const PHONE = { ...WIDE, sizeClass: 'phone', windowSize: { width: 390, height: 844 } } as const;

it('covers the canvas with the palette, the inspector and the footer', () => {
  expect(getWorkspaceLayout({ ...WIDE, panel: 'inspector' }).coveredInsets).toEqual({
    top: 0,
    left: 252,
    right: 280,
    bottom: 92,
  });
});

it('keeps the selection above the relationship picker', () => {
  expect(getWorkspaceLayout({ ...WIDE, isPicking: true }).coveredInsets.bottom).toBe(430);
});

it('folds the palette to a rail beside the chat', () => {
  expect(getWorkspaceLayout({ ...WIDE, panel: 'chat' }).paletteMode).toBe('rail');
});

it('hides the palette of a read-only canvas', () => {
  expect(getWorkspaceLayout({ ...WIDE, isReadOnly: true }).paletteMode).toBe('hidden');
});

it("shows a phone's panel as a sheet over the lower half", () => {
  expect(getWorkspaceLayout({ ...PHONE, panel: 'inspector' })).toMatchObject({
    dockedPanelWidth: 0,
    coveredInsets: { right: 0, bottom: 422 },
  });
});

it("leaves the canvas its whole area behind a phone's chat", () => {
  expect(getWorkspaceLayout({ ...PHONE, panel: 'chat' }).coveredInsets.bottom).toBe(164);
});

it('keeps the edited node above the keyboard and the name suggestions', () => {
  expect(
    getWorkspaceLayout({ ...PHONE, keyboardHeight: 336, isEditingText: true }).coveredInsets.bottom,
  ).toBe(408);
});

it('keeps the rail of a phone in landscape clear of the notch', () => {
  const layout = getWorkspaceLayout({
    ...PHONE,
    windowSize: { width: 844, height: 390 },
    safeArea: { top: 0, right: 47, bottom: 21, left: 47 },
  });

  expect(layout).toMatchObject({ paletteMode: 'rail', coveredInsets: { left: 111, right: 47 } });
});
