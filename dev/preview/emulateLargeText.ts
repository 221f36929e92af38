import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops the props that limit scaling, so they are read from the element's React components. */
function findMaxMultiplier(element: Element): number | undefined {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = fiberKey === undefined ? null : (Reflect.get(element, fiberKey) as Fiber | null);
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier !== undefined) return multiplier;
  }
  return undefined;
}

function enlargeTexts(fontScale: number): void {
  const selector = ':is(div[dir], span, h1, input, textarea):not([data-enlarged])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    element.dataset.enlarged = 'true';
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isIcon = fontFamily.includes('ionicons');
    const hasInheritedSize =
      element.tagName === 'SPAN' &&
      fontSize === getComputedStyle(element.parentElement ?? element).fontSize;
    if (isIcon || hasInheritedSize) continue;
    const scale = Math.min(fontScale, findMaxMultiplier(element) ?? fontScale);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** A browser has no system text size. This reports `fontScale` to layouts and enlarges text as a phone does. */
export function emulateLargeText(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => enlargeTexts(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
