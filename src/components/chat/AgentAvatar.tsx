import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '../../notation/layers';
import { ColorSchemeContext, useColors } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';

export const AVATAR_SIZE = 28;

interface AgentLook {
  icon: IconName;
  layer: Layer;
}

const LOOKS_BY_ROLE = new Map<string, AgentLook>([
  ['Planner', { icon: 'list-outline', layer: 'strategy' }],
  ['Method planner', { icon: 'footsteps-outline', layer: 'strategy' }],
  ['Framework planner', { icon: 'compass-outline', layer: 'strategy' }],
  ['Enterprise architect', { icon: 'construct-outline', layer: 'application' }],
  ['View manager', { icon: 'git-network-outline', layer: 'motivation' }],
  ['View illustrator', { icon: 'color-palette-outline', layer: 'business' }],
  ['Quality assessor', { icon: 'shield-checkmark-outline', layer: 'technology' }],
  ['Architecture narrator', { icon: 'book-outline', layer: 'implementation' }],
]);
const CUSTOM_ROLE_LAYERS: readonly Layer[] = [
  'application',
  'motivation',
  'technology',
  'implementation',
  'strategy',
];

/** A role of the user's own gets a colour that follows from its name. */
function getAgentLook(role: string): AgentLook {
  const hash = [...role].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const layer = CUSTOM_ROLE_LAYERS[hash % CUSTOM_ROLE_LAYERS.length] ?? 'other';
  return LOOKS_BY_ROLE.get(role) ?? { icon: 'person-outline', layer };
}

/** The light theme's layer strokes are too pale for text, so there the label has the text colour. */
export function useAgentLabelColor(role: string): string {
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  return isDark ? colors.layers[getAgentLook(role).layer].stroke : colors.primaryText;
}

export function AgentAvatar({ role, size = AVATAR_SIZE }: { role: string; size?: number }) {
  const { icon, layer } = getAgentLook(role);
  const { fill, stroke } = useColors().layers[layer];
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View style={[styles.avatar, shape]}>
      <Icon name={icon} size={Math.round(size * 0.56)} tint={stroke} />
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
