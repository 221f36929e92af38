import { StyleSheet, View } from 'react-native';

import type { SkillPack } from '../../agents/skillPack';
import { getLeadAgent } from '../../agents/team';
import { SPACING } from '../../theme/tokens';
import { AgentAvatar } from '../chat/AgentAvatar';
import { usePageMetrics } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MIN_CARD_WIDTH = 340;
const GAP = SPACING.md;

interface SkillPackGridProps {
  packs: readonly SkillPack[];
  onOpen(packId: string): void;
}

export function SkillPackGrid({ packs, onOpen }: SkillPackGridProps) {
  const { contentWidth } = usePageMetrics();
  const columnCount = Math.max(Math.floor((contentWidth + GAP) / (MIN_CARD_WIDTH + GAP)), 1);
  const width = Math.floor((contentWidth - GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.grid}>
      {packs.map((pack) => (
        <Touchable
          key={pack.id}
          aria-label={`Open ${pack.name}`}
          style={{ width }}
          onPress={() => onOpen(pack.id)}
        >
          <Card style={styles.card}>
            <AgentAvatar role={getLeadAgent(pack).role} size={44} />
            <View style={styles.texts}>
              <AppText variant="cardTitle" numberOfLines={2}>
                {pack.name}
              </AppText>
              <AppText color="mutedText" numberOfLines={3}>
                {pack.description || pack.agents.map(({ role }) => role).join(', ')}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="mutedText" />
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  texts: { flex: 1, gap: 2 },
});
