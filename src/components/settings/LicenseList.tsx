import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTextMatcher } from '../../model/queries/textSearch';
import { SPACING } from '../../theme/tokens';
import { usePageMetrics } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { COMPONENT_NAMES, getLicenseParagraphs } from './licenses';

function LicenseCard({ name }: { name: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <ListRow
        title={name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
        }
      />
      {isExpanded && (
        <View style={styles.paragraphs}>
          {getLicenseParagraphs(name).map((paragraph, index) => (
            <AppText key={index} variant="caption" color="mutedText" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

export function LicenseList() {
  const [query, setQuery] = useState('');
  const { padding } = usePageMetrics();
  const insets = useSafeAreaInsets();
  const isMatch = createTextMatcher(query);
  return (
    <FlatList
      data={COMPONENT_NAMES.filter((name) => isMatch(name))}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <LicenseCard name={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: padding, paddingBottom: padding + insets.bottom },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText color="mutedText">
            Lintel is built on these libraries, fonts and data. Tap one to read its licence.
          </AppText>
          <SearchField
            isOutlined
            placeholder="Search licences"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search-outline" title="No match" detail="Try a shorter name." />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 704, gap: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  paragraphs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
