export type PanelName =
  'inspector' | 'chat' | 'voice' | 'views' | 'find' | 'checks' | 'impact' | 'gap' | 'canvas';

/**
 * The open panels. The last is on screen, and only the inspector stays open beneath another. A wide
 * window also shows LEFT_PANEL beside it, which is then the first.
 */
export type PanelStack = readonly PanelName[];

export const LEFT_PANEL = 'views' satisfies PanelName;

export function addPanel(panels: PanelStack, panel: PanelName, isWide: boolean): PanelStack {
  const otherPanels = panels.filter((other) => other !== panel);
  if (isWide && panel === LEFT_PANEL) return [panel, ...otherPanels];
  const isKept = (other: PanelName) => other === 'inspector' || (isWide && other === LEFT_PANEL);
  return [...otherPanels.filter(isKept), panel];
}

/** The panels on screen. */
export function getShownPanels(panels: PanelStack, isWide: boolean): PanelStack {
  return panels.filter(
    (panel, index) => index === panels.length - 1 || (isWide && panel === LEFT_PANEL),
  );
}

/** The stack after the window has become wide or narrow. */
export function rebuildPanels(panels: PanelStack, isWide: boolean): PanelStack {
  return panels.reduce<PanelStack>((stack, panel) => addPanel(stack, panel, isWide), []);
}
