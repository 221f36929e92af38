import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useToggledSet } from '../../hooks/useToggledSet';
import { LAYER_LABELS, type Layer } from '../../notation/layers';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { GroupHeading } from '../records/GroupHeading';
import type { JumpCallbacks } from '../records/useJumpToRecord';
import { EmptyState } from '../ui/EmptyState';
import { PanelFlatList } from '../ui/PanelScrolling';
import { buildOutlineRows, sortElements } from './outline';
import { OutlineElementRow } from './OutlineElementRow';

interface OutlineListProps extends JumpCallbacks {
  query: string;
}

function LayerSwatch({ layer }: { layer: Layer }) {
  const { fill, stroke } = useColors().layers[layer];
  return <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />;
}

export function OutlineList({ query, onNavigate, onShowDetails }: OutlineListProps) {
  const elements = useDeferredValue(useEditorState((state) => state.model.elements));
  const [collapsedLayers, toggleLayer] = useToggledSet<Layer>();
  const sortedElements = useMemo(() => sortElements(elements), [elements]);
  const rows = useMemo(
    () => buildOutlineRows(sortedElements, query, collapsedLayers),
    [sortedElements, query, collapsedLayers],
  );

  return (
    <PanelFlatList
      data={rows}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.kind === 'element' ? (
          <OutlineElementRow element={item.element} {...{ onNavigate, onShowDetails }} />
        ) : (
          <GroupHeading
            title={LAYER_LABELS[item.layer]}
            count={item.elementCount}
            leading={<LayerSwatch layer={item.layer} />}
            isExpanded={item.isExpanded}
            onPress={() => toggleLayer(item.layer)}
          />
        )
      }
      ListEmptyComponent={
        elements.size === 0 ? (
          <EmptyState
            icon="list-outline"
            title="No elements yet"
            detail="Each element that you add from the palette is listed here."
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No elements match"
            detail="Try part of an element's name or type."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 3 },
});
