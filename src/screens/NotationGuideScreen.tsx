import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeTopic,
  getElementGroups,
  getRelationshipGroups,
  searchTopics,
  type GuideTopic,
} from '../components/guide/guideTopics';
import { MethodSteps } from '../components/guide/MethodSteps';
import { TopicDetail } from '../components/guide/TopicDetail';
import { TopicList } from '../components/guide/TopicList';
import { Page } from '../components/shell/Page';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { SearchField } from '../components/ui/SearchField';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SPACING } from '../theme/tokens';

const CHAPTERS = [
  { value: 'elements', label: 'Elements' },
  { value: 'relationships', label: 'Relationships' },
  { value: 'method', label: 'Method' },
] as const;

export function NotationGuideScreen() {
  const [chapter, setChapter] = useState<(typeof CHAPTERS)[number]['value']>('elements');
  const [query, setQuery] = useState('');
  const [topicStack, setTopicStack] = useState<GuideTopic[]>([]);
  const openTopic = (next: GuideTopic) => setTopicStack([...topicStack, next]);
  const topic = topicStack.at(-1);
  const isSearching = query.trim() !== '';

  function renderChapter() {
    if (isSearching) {
      const groups = searchTopics(query);
      if (groups.length > 0) return <TopicList groups={groups} onSelect={openTopic} />;
      return (
        <EmptyState
          icon="search-outline"
          title="Nothing matches"
          detail="Try a type such as process, or a word from its meaning."
        />
      );
    }
    if (chapter === 'method') return <MethodSteps onSelect={openTopic} />;
    return (
      <TopicList
        groups={chapter === 'elements' ? getElementGroups() : getRelationshipGroups()}
        onSelect={openTopic}
      />
    );
  }

  // The list stays mounted under a topic, so that it keeps its scroll position.
  return (
    <>
      <View aria-hidden={topic !== undefined} style={styles.fill}>
        <Page
          name="NotationGuide"
          title="Notation guide"
          subtitle="What each ArchiMate type means, and what it can connect to."
        >
          <View style={styles.controls}>
            <Card style={styles.control}>
              <SegmentedControl
                label="Chapter"
                options={CHAPTERS}
                value={isSearching ? undefined : chapter}
                onChange={(value) => {
                  setChapter(value);
                  setQuery('');
                }}
              />
            </Card>
            <SearchField
              placeholder="Search the guide"
              value={query}
              onChangeText={setQuery}
              isOutlined
              style={styles.control}
            />
          </View>
          {renderChapter()}
        </Page>
      </View>
      {topic && (
        <View style={StyleSheet.absoluteFill}>
          <Page
            key={topic.type}
            name="NotationGuide"
            title={describeTopic(topic).label}
            onBack={() => setTopicStack(topicStack.slice(0, -1))}
          >
            <TopicDetail topic={topic} onSelect={openTopic} />
          </Page>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, flexBasis: 300 },
});
