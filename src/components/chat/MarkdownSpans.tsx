import { createContext, use } from 'react';
import { Platform, Text } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/tokens';
import type { TextSpan } from './markdownBlocks';

/** Goes to an element that a reply names. Without it, names are plain text. */
export const ElementPressContext = createContext<((elementId: string) => void) | undefined>(
  undefined,
);

/** Must be inside a Text. */
export function MarkdownSpans({ spans }: { spans: readonly TextSpan[] }) {
  const styles = useStyles();
  const onPressElement = use(ElementPressContext);
  return spans.map(({ text, isBold, isItalic, isCode, isStrikethrough, elementId }, index) => {
    const onPress =
      onPressElement && elementId !== undefined ? () => onPressElement(elementId) : undefined;
    return (
      <Text
        key={index}
        role={onPress && 'link'}
        style={[
          isBold && styles.bold,
          isItalic && styles.italic,
          isCode && styles.monospace,
          isStrikethrough && styles.struck,
          onPress && styles.link,
        ]}
        onPress={onPress}
      >
        {text}
      </Text>
    );
  });
}

const useStyles = createStyleHook((colors) => ({
  bold: { fontFamily: FONT_FAMILIES.semibold },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
  link: { color: colors.accent },
}));
