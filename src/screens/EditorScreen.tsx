import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DamageReport } from '../components/damage/DamageReport';
import { HeaderBar } from '../components/editor/bars/HeaderBar';
import { EditorProviders } from '../components/editor/EditorProviders';
import { OpeningProgress } from '../components/editor/OpeningProgress';
import { useOpenCanvas } from '../components/editor/useOpenCanvas';
import { Workspace } from '../components/editor/workspace/Workspace';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useStores } from '../context/appContext';
import type { RouteParameters } from '../navigation/routes';
import { createStyleHook } from '../theme/theme';

export function EditorScreen({ route, navigation }: StackScreenProps<RouteParameters, 'Editor'>) {
  const styles = useStyles();
  const { canvasId } = route.params;
  const canvas = useOpenCanvas(canvasId);
  const name = useStore(useStores().library, (state) => state.summaries.get(canvasId)?.name);

  if (canvas.status === 'open') {
    return (
      <EditorProviders editor={canvas.editor}>
        <Workspace />
        <DamageReport />
      </EditorProviders>
    );
  }
  return (
    <View style={styles.screen}>
      <HeaderBar
        title={
          <AppText role="heading" variant="cardTitle" numberOfLines={1}>
            {name}
          </AppText>
        }
      />
      {canvas.status === 'loading' ? (
        <OpeningProgress fraction={canvas.fraction} onCancel={navigation.goBack} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          isError
          title="This canvas can't be read"
          detail="Lintel couldn't read its storage, and has changed nothing. Try opening the canvas again. Settings has a problem log."
        >
          <Button label="Back to canvases" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
}));
