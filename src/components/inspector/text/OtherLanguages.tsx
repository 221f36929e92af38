import { StyleSheet, View } from 'react-native';

import type { Translations } from '../../../model/records';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';

/** An imported text's other languages, which are kept for the export and cannot be edited. */
export function OtherLanguages({ translations }: { translations?: Translations }) {
  return translations?.others.map(({ language, text }, index) => (
    <View key={index} accessible style={styles.row}>
      <Badge label={language || 'Other'} />
      <AppText variant="caption" color="mutedText" selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1, paddingTop: 3 },
});
