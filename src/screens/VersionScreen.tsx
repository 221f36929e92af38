import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';

import { VERSION_ACTION_IDS } from '../components/editor/actions/actionLists';
import { FloatingBar } from '../components/editor/bars/FloatingBar';
import { HeaderBar } from '../components/editor/bars/HeaderBar';
import { EditorProviders } from '../components/editor/EditorProviders';
import { Workspace } from '../components/editor/workspace/Workspace';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { useVersionEditor } from '../components/versions/useVersionEditor';
import { VersionHeaderBar, VersionTitle } from '../components/versions/VersionHeaderBar';
import type { RouteParameters } from '../navigation/routes';
import { createStyleHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';

/** One version, open for reading. */
export function VersionScreen({ route, navigation }: StackScreenProps<RouteParameters, 'Version'>) {
  const styles = useStyles();
  const { canvasId, version } = route.params;
  const state = useVersionEditor(canvasId, version.sequence);

  if (state.status === 'open') {
    const notice = (
      <FloatingBar icon="time-outline" text="This is an earlier version.">
        <Button
          variant="link"
          label="Back to today"
          onPress={() => navigation.popTo('Editor', { canvasId })}
          style={styles.link}
        />
      </FloatingBar>
    );
    return (
      <EditorProviders editor={state.editor}>
        <Workspace
          header={<VersionHeaderBar version={version} />}
          notice={notice}
          actionIds={VERSION_ACTION_IDS}
        />
      </EditorProviders>
    );
  }
  return (
    <View style={styles.screen}>
      <HeaderBar title={<VersionTitle version={version} />} />
      {state.status === 'loading' ? (
        <LoadingState label="Opening version…" />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          isError
          title="This version can't be read"
          detail="The canvas and its other versions are unchanged. Settings has a problem log."
        >
          <Button label="Back to versions" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvasBackground },
  link: { paddingHorizontal: SPACING.md },
}));
