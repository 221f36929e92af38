import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useStores } from '../../context/appContext';
import { SPACING } from '../../theme/tokens';
import { ProblemLog } from '../settings/ProblemLog';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** The stores live above the error boundary, so a render error loses no canvas, saved or not. */
export function ErrorScreen({ onRetry }: { onRetry(): void }) {
  const { feedback } = useStores();
  const [isShowingLog, setIsShowingLog] = useState(false);

  function returnToCanvases(): void {
    // What floats above the screens could throw again.
    feedback.setState({ toast: undefined, menu: undefined, isUpgradeOpen: false });
    onRetry();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.column}>
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            detail="Lintel couldn't show this screen. Your canvases are still here, with all their changes."
          >
            <Button label="Back to canvases" variant="primary" onPress={returnToCanvases} />
            <Button
              label={isShowingLog ? 'Hide log' : 'Show log'}
              onPress={() => setIsShowingLog(!isShowingLog)}
            />
          </EmptyState>
          {isShowingLog && <ProblemLog />}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  column: { width: '100%', maxWidth: 640 },
});
