import { useMemo } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { parseMarkdown, type SpanSplitter, type TextBlock } from './markdownBlocks';
import { MarkdownSpans } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';

/** Deeper lists are not indented further, because the panel is narrow. */
const MAX_INDENT_COUNT = 3;

function Block({ block: { kind, spans, listDepth, marker, isChecked } }: { block: TextBlock }) {
  const styles = useStyles();
  const indentCount = Math.min(Math.max(listDepth - 1, 0), MAX_INDENT_COUNT);
  return (
    <View style={[styles.row, styles[kind], { marginLeft: indentCount * SPACING.lg }]}>
      {isChecked !== undefined && (
        <View
          accessible
          aria-label={isChecked ? 'Done' : 'To do'}
          style={[styles.marker, styles.checkbox]}
        >
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={16}
            color={isChecked ? 'success' : 'mutedText'}
          />
        </View>
      )}
      {listDepth > 0 && isChecked === undefined && (
        <AppText color="mutedText" style={styles.marker}>
          {marker}
        </AppText>
      )}
      <AppText selectable variant={kind === 'heading' ? 'emphasis' : 'body'} style={styles.text}>
        <MarkdownSpans spans={spans} />
      </AppText>
    </View>
  );
}

/** Draws Markdown with Text only, so a reply can neither load nor open an address. */
export function MarkdownText({ text, splitSpan }: { text: string; splitSpan?: SpanSplitter }) {
  const styles = useStyles();
  const blocks = useMemo(() => parseMarkdown(text, splitSpan), [text, splitSpan]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) =>
        block.kind === 'table' ? (
          <MarkdownTable key={index} table={block} />
        ) : (
          <Block key={index} block={block} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  blocks: { gap: SPACING.sm - 2 },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  marker: { minWidth: SPACING.lg + SPACING.xs, paddingRight: SPACING.xs },
  checkbox: { paddingTop: 2 },
  paragraph: {},
  heading: { marginTop: SPACING.xs },
  code: { padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: colors.insetBackground },
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.gridDot },
}));
