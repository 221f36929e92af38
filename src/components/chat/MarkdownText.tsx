import { useMemo } from 'react';
import { Platform, Text, View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { parseMarkdown, type TextBlock } from './markdownBlocks';

/** Deeper lists are not indented further, because the panel is narrow. */
const MAX_INDENT_COUNT = 3;

function Block({ block: { kind, spans, listDepth, marker } }: { block: TextBlock }) {
  const styles = useStyles();
  const indentCount = Math.min(Math.max(listDepth - 1, 0), MAX_INDENT_COUNT);
  return (
    <View style={[styles.row, styles[kind], { marginLeft: indentCount * SPACING.lg }]}>
      {listDepth > 0 && (
        <AppText color="mutedText" style={styles.marker}>
          {marker}
        </AppText>
      )}
      <AppText selectable variant={kind === 'heading' ? 'emphasis' : 'body'} style={styles.text}>
        {spans.map(({ text, isBold, isItalic, isCode, isStruck }, index) => (
          <Text
            key={index}
            style={[
              isBold && styles.bold,
              isItalic && styles.italic,
              isCode && styles.monospace,
              isStruck && styles.struck,
            ]}
          >
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

/** Draws Markdown with Text only, so a reply can neither load nor open an address. */
export function MarkdownText({ text }: { text: string }) {
  const styles = useStyles();
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  blocks: { gap: SPACING.sm - 2 },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  marker: { minWidth: SPACING.lg + SPACING.xs, paddingRight: SPACING.xs },
  paragraph: {},
  heading: { marginTop: SPACING.xs },
  code: { padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: colors.insetBackground },
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.gridDot },
  bold: { fontFamily: FONT_FAMILIES.semibold },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
}));
