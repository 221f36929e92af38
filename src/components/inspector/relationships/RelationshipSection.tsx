import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RelationshipGlyph } from '../../../canvas/RelationshipGlyph';
import { useEditorState } from '../../../context/editorContext';
import { ShowOnViewButton } from '../../records/ShowOnViewButton';
import { AppText } from '../../ui/AppText';
import { InspectorRow, RowSection } from '../InspectorRows';
import { getRelationshipLinks } from './relationshipLinks';

const GLYPH_WIDTH = 36;

interface RelationshipSectionProps {
  conceptId: string;
  children?: ReactNode;
}

/** The relationships of an element or relationship, each leading to itself. */
export function RelationshipSection({ conceptId, children }: RelationshipSectionProps) {
  const model = useEditorState((state) => state.model);
  const revealRecord = useEditorState((state) => state.revealRecord);
  return (
    <RowSection
      title="Relationships"
      items={getRelationshipLinks(model, conceptId)}
      renderItem={({ relationship: { id, type, accessType, isDirected }, phrase, otherName }) => (
        <InspectorRow
          key={id}
          label={`${phrase} ${otherName}`}
          onPress={() => revealRecord(id)}
          accessory={<ShowOnViewButton recordId={id} name={`“${phrase} ${otherName}”`} />}
        >
          <RelationshipGlyph {...{ type, accessType, isDirected }} width={GLYPH_WIDTH} />
          <AppText color="mutedText" numberOfLines={3} style={styles.text}>
            {phrase} <AppText variant="emphasis">{otherName}</AppText>
          </AppText>
        </InspectorRow>
      )}
    >
      {children}
    </RowSection>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
