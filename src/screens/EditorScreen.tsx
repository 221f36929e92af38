import type { StackScreenProps } from '@react-navigation/stack';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DamageReport } from '../components/damage/DamageReport';
import { EditorProviders } from '../components/editor/EditorProviders';
import { useOpenCanvas } from '../components/editor/useOpenCanvas';
import { Workspace } from '../components/editor/workspace/Workspace';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import type { RouteParameters } from '../navigation/routes';
import { createStyleHook } from '../theme/theme';

export function EditorScreen({ route, navigation }: StackScreenProps<RouteParameters, 'Editor'>) {
  const styles = useStyles();
  const canvas = useOpenCanvas(route.params.canvasId);

  if (canvas.status === 'open') {
    return (
      <EditorProviders editor={canvas.editor}>
        <Workspace />
        <DamageReport />
      </EditorProviders>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      {canvas.status === 'loading' ? (
        <LoadingState label="Opening canvas…" />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="This canvas can't be read"
          detail="Lintel couldn't read its storage, and has changed nothing. Try opening the canvas again. Settings has a problem log."
        >
          <Button label="Back to canvases" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
}));
