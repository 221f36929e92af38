import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';

/** The two lines of a HeaderBar's title that is no button. */
export function HeaderTitle({ title, detail }: { title?: string; detail: string }) {
  return (
    <View style={styles.texts}>
      <AppText role="heading" variant="cardTitle" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText" numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
