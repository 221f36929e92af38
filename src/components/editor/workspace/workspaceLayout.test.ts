import { getWorkspaceLayout, isAboveBottomPanels } from './workspaceLayout';

const WIDE = {
  sizeClass: 'wide',
  windowSize: { width: 1194, height: 834 },
  safeArea: { top: 24, right: 0, bottom: 20, left: 0 },
  keyboardHeight: 0,
  panels: [],
  isEditable: true,
  isPaletteFolded: false,
  isReadOnly: false,
  barCount: 0,
} as const;
const PHONE = { ...WIDE, sizeClass: 'phone', windowSize: { width: 390, height: 844 } } as const;

it('covers the canvas with the palette, the inspector and the footer', () => {
  expect(getWorkspaceLayout({ ...WIDE, panels: ['inspector'] }).coveredInsets).toEqual({
    top: 0,
    left: 252,
    right: 280,
    bottom: 92,
  });
});

it("keeps a phone's diagram above a lowered chat", () => {
  const layout = getWorkspaceLayout({ ...PHONE, panels: ['chat'], isChatLowered: true });
  expect(layout.overlayInsets.bottom).toBe(422);
});

it('folds the palette to a rail beside the chat', () => {
  expect(getWorkspaceLayout({ ...WIDE, panels: ['chat'] }).paletteMode).toBe('rail');
});

it('leaves a reader the whole width', () => {
  expect(getWorkspaceLayout({ ...WIDE, isEditable: false })).toMatchObject({
    paletteMode: 'hidden',
    coveredInsets: { left: 0, right: 0 },
  });
});

it('shows a folded palette as a rail', () => {
  expect(getWorkspaceLayout({ ...WIDE, isPaletteFolded: true }).paletteMode).toBe('rail');
});

it('docks the views on the left and the details on the right', () => {
  const layout = getWorkspaceLayout({ ...WIDE, isEditable: false, panels: ['views', 'inspector'] });

  expect(layout.coveredInsets).toMatchObject({ left: 320, right: 320 });
});

it("shows a phone's inspector as a sheet over the lower half", () => {
  expect(getWorkspaceLayout({ ...PHONE, panels: ['inspector'] })).toMatchObject({
    sheetPanel: 'inspector',
    coveredInsets: { right: 0, bottom: 494 },
  });
});

it.each(['chat', 'find', 'views', 'checks'] as const)(
  "leaves the canvas its whole area behind a phone's %s sheet",
  (panel) => {
    expect(getWorkspaceLayout({ ...PHONE, panels: [panel] }).coveredInsets.bottom).toBe(240);
  },
);

it('keeps the edited node above the keyboard and the name suggestions', () => {
  expect(getWorkspaceLayout({ ...PHONE, keyboardHeight: 336 }).coveredInsets.bottom).toBe(408);
});

it('keeps the rail of a phone in landscape clear of the notch', () => {
  const layout = getWorkspaceLayout({
    ...PHONE,
    windowSize: { width: 844, height: 390 },
    safeArea: { top: 0, right: 47, bottom: 21, left: 47 },
  });

  expect(layout).toMatchObject({ paletteMode: 'rail', coveredInsets: { left: 111, right: 47 } });
});

it('keeps the diagram above the hint and paste bars', () => {
  expect(getWorkspaceLayout({ ...WIDE, barCount: 2 }).coveredInsets.bottom).toBe(212);
});

it('keeps the diagram below the read-only notice', () => {
  expect(getWorkspaceLayout({ ...WIDE, isReadOnly: true }).coveredInsets.top).toBe(72);
});

describe('isAboveBottomPanels', () => {
  const layout = getWorkspaceLayout({ ...PHONE, barCount: 1 });

  it('accepts a drop in the strip of the floating bars', () => {
    expect(isAboveBottomPanels(layout, 844, { x: 100, y: 670 })).toBe(true);
  });

  it('cancels a drag that returns to the tray', () => {
    expect(isAboveBottomPanels(layout, 844, { x: 100, y: 700 })).toBe(false);
  });
});
