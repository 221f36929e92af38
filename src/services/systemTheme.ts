export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemThemeService {
  /** Sets the colour scheme of what the system draws for the app: keyboards, pickers, share sheets. */
  setAppearance(appearance: ThemePreference): void;
}
