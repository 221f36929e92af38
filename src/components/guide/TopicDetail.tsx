import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RelationshipGlyph } from '../../canvas/RelationshipGlyph';
import { formatCount, getRelationshipPhrase } from '../../model/wording/wording';
import { RELATIONSHIP_RULE_SUMMARIES } from '../../notation/definitions';
import { TABLE_ELEMENT_TYPES } from '../../notation/elementGroups';
import { ELEMENT_DEFINITIONS, type ElementType } from '../../notation/elementTypes';
import { LAYER_LABELS } from '../../notation/layers';
import { RELATIONSHIP_TYPES, type RelationshipType } from '../../notation/relationshipTypes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeTopic, getEndTypes, getRelatedTypes, type GuideTopic } from './guideTopics';
import { TopicGlyph } from './TopicList';
import { TypeChips } from './TypeChips';

type SelectTopic = (topic: GuideTopic) => void;

interface TypeSetRowProps {
  title: string;
  types: ElementType[];
  leading?: ReactNode;
  onSelect: SelectTopic;
}

function TypeSetRow({ title, types, leading, onSelect }: TypeSetRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (types.length === TABLE_ELEMENT_TYPES.length)
    return <ListRow title={title} detail="Any element" leading={leading} />;
  return (
    <>
      <ListRow
        title={title}
        detail={formatCount(types.length, 'element type')}
        leading={leading}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.chips}>
          <TypeChips types={types} onSelect={onSelect} />
        </View>
      )}
    </>
  );
}

function ElementConnections({ type, onSelect }: { type: ElementType; onSelect: SelectTopic }) {
  return (['outgoing', 'incoming'] as const).map((direction) => (
    <Section
      key={direction}
      title={direction === 'outgoing' ? 'Relationships from it' : 'Relationships to it'}
    >
      <RowGroup>
        {RELATIONSHIP_TYPES.map((relationshipType) => {
          const types = getRelatedTypes(type, relationshipType, direction);
          const title = `It ${getRelationshipPhrase({ type: relationshipType }, direction)}`;
          return (
            types.some((otherType) => otherType !== 'Grouping') && (
              <TypeSetRow
                key={relationshipType}
                title={title}
                types={types}
                leading={<RelationshipGlyph type={relationshipType} width={48} />}
                onSelect={onSelect}
              />
            )
          );
        })}
      </RowGroup>
    </Section>
  ));
}

/** An end that any type can be says nothing that the rule does not, so it gets no row. */
function RelationshipEnds({ type, onSelect }: { type: RelationshipType; onSelect: SelectTopic }) {
  const ends = [
    { title: 'From', types: getEndTypes(type, 'outgoing') },
    { title: 'To', types: getEndTypes(type, 'incoming') },
  ].filter(({ types }) => types.length < TABLE_ELEMENT_TYPES.length);
  return (
    <Section title="What it can connect">
      <Card style={styles.rule}>
        <AppText>{RELATIONSHIP_RULE_SUMMARIES[type]}</AppText>
      </Card>
      {ends.length > 0 && (
        <RowGroup>
          {ends.map((end) => (
            <TypeSetRow key={end.title} {...end} onSelect={onSelect} />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" color="mutedText">
        Open an element type to see its exact partners.
      </AppText>
    </Section>
  );
}

export function TopicDetail({ topic, onSelect }: { topic: GuideTopic; onSelect: SelectTopic }) {
  const { definition, example } = describeTopic(topic);
  const elementDefinition = topic.kind === 'element' ? ELEMENT_DEFINITIONS[topic.type] : undefined;
  return (
    <View style={styles.column}>
      <Card style={styles.summary}>
        <TopicGlyph topic={topic} size={72} />
        <View style={styles.texts}>
          {elementDefinition && (
            <View style={styles.badges}>
              <Badge label={LAYER_LABELS[elementDefinition.layer]} />
              {!elementDefinition.isCore && <Badge label="Pro" isAccented />}
            </View>
          )}
          <AppText variant="cardTitle">{definition}</AppText>
          <AppText color="mutedText">Example: {example}</AppText>
        </View>
      </Card>
      {topic.kind === 'element' ? (
        <ElementConnections type={topic.type} onSelect={onSelect} />
      ) : (
        <RelationshipEnds type={topic.type} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 760, gap: SPACING.xl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  rule: { padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
