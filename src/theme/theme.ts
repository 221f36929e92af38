import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Builds the style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
