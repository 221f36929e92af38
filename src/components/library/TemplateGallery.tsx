import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementTile } from '../../canvas/ElementTile';
import { TEMPLATES, type Template } from '../../model/templates/templates';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

interface TemplateCardProps {
  template: Template;
  width: number;
  onSelect(template: Template): void;
}

const TemplateCard = memo(function TemplateCard({ template, width, onSelect }: TemplateCardProps) {
  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={`Template: ${template.name}`}
        onPress={() => onSelect(template)}
        style={styles.content}
      >
        <View style={styles.tiles}>
          {template.featuredTypes.map((type) => (
            <ElementTile key={type} type={type} size={36} />
          ))}
        </View>
        <AppText variant="cardTitle">{template.name}</AppText>
        <AppText variant="caption" color="mutedText">
          {template.summary}
        </AppText>
      </Touchable>
    </Card>
  );
});

interface TemplateGalleryProps {
  cardWidth: number;
  onSelect(template: Template): void;
  onPasteCells(): void;
}

export function TemplateGallery({ cardWidth, onSelect, onPasteCells }: TemplateGalleryProps) {
  return (
    <View style={styles.gallery}>
      <AppText role="heading" variant="sectionTitle">
        Start from a template
      </AppText>
      <View style={styles.cards}>
        {TEMPLATES.map((template) => (
          <TemplateCard
            key={template.name}
            template={template}
            width={cardWidth}
            onSelect={onSelect}
          />
        ))}
      </View>
      <Button
        variant="link"
        icon="clipboard-outline"
        label="Paste cells as a new canvas"
        onPress={onPasteCells}
        style={styles.pasteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.lg, marginTop: SPACING.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  pasteButton: { alignSelf: 'flex-start', maxWidth: '100%' },
  content: { gap: 2, padding: SPACING.lg - 2 },
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs + 2 },
});
