import { StyleSheet, View } from 'react-native';

import { parseTextBlocks } from '../../model/wording/textBlocks';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** Selectable text with its paragraphs and lists. */
export function FormattedText({ text }: { text: string }) {
  const blocks = parseTextBlocks(text);
  return (
    <View>
      {blocks.map((block, index) => (
        <View
          key={index}
          style={[
            styles.block,
            index > 0 && (block.marker ? styles.item : styles.paragraph),
            block.isNested && styles.nested,
          ]}
        >
          {!!block.marker && (
            <AppText color="mutedText" style={styles.marker}>
              {block.marker}
            </AppText>
          )}
          <AppText selectable style={styles.text}>
            {block.text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  paragraph: { marginTop: SPACING.md },
  item: { marginTop: SPACING.xs },
  nested: { marginLeft: SPACING.lg + SPACING.xs },
  marker: { minWidth: SPACING.lg + SPACING.xs, paddingRight: SPACING.xs },
  text: { flex: 1 },
});
