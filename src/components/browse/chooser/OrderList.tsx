import { StyleSheet } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { getRecordSummary } from '../../../model/wording/recordSummary';
import type { MenuItem } from '../../../stores/app/feedbackStore';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { RowThumbnail } from '../RowThumbnail';
import { RowList } from '../tree/RowList';
import { TreeRow } from '../tree/TreeRow';
import type { ChooserListProps } from './ChoiceList';

/** The chosen views, numbered. Arrows move one by a step, and a tap offers the longer moves. */
export function OrderList({ viewIds, onChange }: ChooserListProps) {
  const model = useEditorState((state) => state.model);
  const lastIndex = viewIds.length - 1;

  function renderRow(viewId: string, index: number) {
    const { title } = getRecordSummary(model, viewId);
    const getOtherIds = () => viewIds.filter((id) => id !== viewId);

    function moveView(newIndex: number): void {
      const ids = getOtherIds();
      ids.splice(newIndex, 0, viewId);
      onChange(ids);
    }

    const getMenuItems = (): MenuItem[] => [
      {
        label: 'Move to the start',
        icon: 'arrow-up-outline',
        isDisabled: index === 0,
        onPress: () => moveView(0),
      },
      {
        label: 'Move to the end',
        icon: 'arrow-down-outline',
        isDisabled: index === lastIndex,
        onPress: () => moveView(lastIndex),
      },
      {
        label: 'Leave out',
        icon: 'remove-circle-outline',
        hasDividerAbove: true,
        onPress: () => onChange(getOtherIds()),
      },
    ];

    return (
      <TreeRow
        aria-label={`${index + 1}, ${title}`}
        title={title}
        leading={
          <>
            <AppText variant="label" color="mutedText" style={styles.number}>
              {index + 1}
            </AppText>
            <RowThumbnail viewId={viewId} />
          </>
        }
        accessory={
          <>
            <IconButton
              icon="arrow-up-outline"
              label={`Move ${title} up`}
              color="accent"
              disabled={index === 0}
              onPress={() => moveView(index - 1)}
            />
            <IconButton
              icon="arrow-down-outline"
              label={`Move ${title} down`}
              color="accent"
              disabled={index === lastIndex}
              onPress={() => moveView(index + 1)}
            />
          </>
        }
        getMenuItems={getMenuItems}
      />
    );
  }

  return (
    <RowList
      rows={viewIds.map((key) => ({ key }))}
      renderItem={({ item, index }) => renderRow(item.key, index)}
      ListEmptyComponent={
        <EmptyState
          icon="layers-outline"
          title="No views chosen"
          detail="Tick some views or a folder under Choose, then put them in order here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
