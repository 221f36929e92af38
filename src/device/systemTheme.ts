import { Appearance } from 'react-native';

import type { SystemThemeService } from '../services/systemTheme';

export const deviceSystemTheme: SystemThemeService = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
