import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '../theme/tokens';

export type SizeClass = 'phone' | 'tablet' | 'wide';

/** A phone in landscape is as wide as a tablet, but too low for a tablet's layout. */
const MIN_TABLET_HEIGHT = 500;

export function useSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  if (width < BREAKPOINTS.tablet || height < MIN_TABLET_HEIGHT) return 'phone';
  return width < BREAKPOINTS.wide ? 'tablet' : 'wide';
}

export function useHasSidebar(): boolean {
  const { width } = useWindowDimensions();
  return useSizeClass() !== 'phone' && width >= BREAKPOINTS.sidebar;
}
