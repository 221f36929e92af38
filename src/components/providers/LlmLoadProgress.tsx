import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** Renders only while an on-device model is being loaded into memory. */
export function LlmLoadProgress() {
  const fraction = useStore(useStores().deviceLlms, (state) => state.loadFraction);
  if (fraction === undefined) return null;
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="mutedText">
        Loading the AI model · {Math.round(fraction * 100)}%
      </AppText>
      <ProgressBar fraction={fraction} label="Loading the AI model" />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
