import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../theme/theme';
import type { ColorName } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the theme's named set, such as a layer's stroke. */
  tint?: string;
}

export function Icon({ name, size = 20, color = 'primaryText', tint }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
