import { StyleSheet, View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { RelationshipGlyph } from '../../canvas/RelationshipGlyph';
import { SPACING } from '../../theme/tokens';
import { usePageMetrics } from '../shell/Page';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeTopic, type GuideTopic, type TopicGroup } from './guideTopics';

const MIN_CARD_WIDTH = 320;

export function TopicGlyph({ topic, size }: { topic: GuideTopic; size: number }) {
  return topic.kind === 'element' ? (
    <ElementTile type={topic.type} size={size} />
  ) : (
    <RelationshipGlyph type={topic.type} width={size + SPACING.lg} />
  );
}

export function TopicList({
  groups,
  onSelect,
}: {
  groups: TopicGroup[];
  onSelect(topic: GuideTopic): void;
}) {
  const { contentWidth } = usePageMetrics();
  const columnCount = Math.max(Math.floor(contentWidth / MIN_CARD_WIDTH), 1);
  const width = Math.floor((contentWidth - (columnCount - 1) * SPACING.sm) / columnCount);

  return groups.map(({ title, topics }) => (
    <Section key={title} title={title}>
      <View style={styles.cards}>
        {topics.map((topic) => {
          const { label, definition } = describeTopic(topic);
          return (
            <Card key={topic.type} style={{ width }}>
              <ListRow
                aria-label={label}
                title={label}
                detail={definition}
                leading={<TopicGlyph topic={topic} size={44} />}
                onPress={() => onSelect(topic)}
                style={styles.row}
              />
            </Card>
          );
        })}
      </View>
    </Section>
  ));
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  row: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
