import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';

/** The two lines of a HeaderBar's title that is no button. */
export function HeaderTitle({ title, detail }: { title?: string; detail: string }) {
  return (
    <View style={styles.texts}>
      <AppText
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
