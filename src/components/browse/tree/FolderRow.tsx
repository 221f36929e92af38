import { StyleSheet, View } from 'react-native';

import type { FolderRowItem } from '../../../model/folders/treeRows';
import type { Layer } from '../../../notation/layers';
import { useColors } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TreeRow, type TreeRowProps } from './TreeRow';

function LayerSwatch({ layer }: { layer: Layer }) {
  const { fill, stroke } = useColors().layers[layer];
  return <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />;
}

interface FolderRowProps extends Pick<TreeRowProps, 'accessory' | 'getMenuItems'> {
  item: FolderRowItem<unknown>;
  onToggle(): void;
}

/** A folder or a layer's group, which a tap expands or collapses. */
export function FolderRow({ item, onToggle, ...props }: FolderRowProps) {
  const { depth, isExpanded, tree } = item;
  return (
    <TreeRow
      aria-label={`${tree.name}, ${tree.memberCount}`}
      aria-expanded={isExpanded}
      depth={depth}
      title={tree.name}
      isTitleStrong
      leading={
        <>
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={14}
            color="mutedText"
          />
          {tree.layer ? (
            <LayerSwatch layer={tree.layer} />
          ) : (
            <Icon name={isExpanded ? 'folder-open-outline' : 'folder-outline'} color="mutedText" />
          )}
        </>
      }
      trailing={
        <AppText variant="caption" color="mutedText">
          {tree.memberCount}
        </AppText>
      }
      onPress={onToggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, margin: 2, borderWidth: 1, borderRadius: 4 },
});
