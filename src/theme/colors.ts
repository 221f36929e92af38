import type { Layer } from '../notation/layers';

export interface LayerColors {
  fill: string;
  stroke: string;
}

export interface ThemeColors {
  screenBackground: string;
  surfaceBackground: string;
  /** For a menu or toast, which can lie on a surface. A shadow does not show in the dark theme. */
  raisedBackground: string;
  insetBackground: string;
  canvasBackground: string;
  gridDot: string;
  border: string;
  primaryText: string;
  mutedText: string;
  accent: string;
  accentForeground: string;
  accentBackground: string;
  connectorStroke: string;
  selectionStroke: string;
  success: string;
  error: string;
  warning: string;
  backdrop: string;
  pressedBackground: string;
  errorForeground: string;
  layers: Record<Layer, LayerColors>;
}

export const LIGHT_COLORS: ThemeColors = {
  screenBackground: '#F2F2F7',
  surfaceBackground: '#FFFFFF',
  raisedBackground: '#FFFFFF',
  insetBackground: '#F2F2F7',
  canvasBackground: '#FAFAFC',
  gridDot: '#CFCFD8',
  border: '#E1E5E9',
  primaryText: '#1A1A1A',
  mutedText: '#68686F',
  accent: '#085FCA',
  accentForeground: '#FFFFFF',
  accentBackground: '#0A6CE01A',
  connectorStroke: '#4A4A55',
  selectionStroke: '#0A6CE0',
  success: '#1E9E4A',
  error: '#D42B20',
  warning: '#9A5B00',
  backdrop: '#00000066',
  pressedBackground: '#0000000F',
  errorForeground: '#FFFFFF',
  layers: {
    strategy: { fill: '#FBE3B8', stroke: '#A9782A' },
    business: { fill: '#FFF6BD', stroke: '#9C8618' },
    application: { fill: '#C9F0FA', stroke: '#2585A0' },
    technology: { fill: '#D2EFC6', stroke: '#4C8B37' },
    physical: { fill: '#D2EFC6', stroke: '#4C8B37' },
    motivation: { fill: '#DEDAFC', stroke: '#6B5FC7' },
    implementation: { fill: '#FDDEE1', stroke: '#BD5866' },
    other: { fill: '#F4F4F7', stroke: '#74747C' },
  },
};

export const DARK_COLORS: ThemeColors = {
  screenBackground: '#1A1A22',
  surfaceBackground: '#242430',
  raisedBackground: '#32323F',
  insetBackground: '#2E2E3A',
  canvasBackground: '#1A1A22',
  gridDot: '#3C3C4A',
  border: '#FFFFFF24',
  primaryText: '#F1F5F9',
  mutedText: '#A1A1AA',
  accent: '#10B981',
  accentForeground: '#10231C',
  accentBackground: '#10B98126',
  connectorStroke: '#B9BCC8',
  selectionStroke: '#5AA9FF',
  success: '#22B357',
  error: '#F87171',
  warning: '#FBBF24',
  backdrop: '#00000099',
  pressedBackground: '#FFFFFF14',
  errorForeground: '#2A0E0E',
  layers: {
    strategy: { fill: '#4A3A20', stroke: '#E0B25F' },
    business: { fill: '#45401D', stroke: '#E3D160' },
    application: { fill: '#1B4150', stroke: '#62C9E6' },
    technology: { fill: '#27431F', stroke: '#8BD171' },
    physical: { fill: '#27431F', stroke: '#8BD171' },
    motivation: { fill: '#35305E', stroke: '#A99FF5' },
    implementation: { fill: '#52292F', stroke: '#F09AA6' },
    other: { fill: '#2E2E3A', stroke: '#A1A1AA' },
  },
};
