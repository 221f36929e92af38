import { ElementTile } from '../../canvas/ElementTile';
import { useEditorState } from '../../context/editorContext';
import { getElementDisplayName, getElementNodes } from '../../model/queries/queries';
import type { Element } from '../../model/records';
import { ELEMENT_DEFINITIONS } from '../../notation/elementTypes';
import type { EditorState } from '../../stores/editor/editorStore';
import { ROW_TILE_SIZE } from '../records/RecordTile';
import { ShowOnViewButton } from '../records/ShowOnViewButton';
import { useJumpToRecord, type JumpCallbacks } from '../records/useJumpToRecord';
import { AppText } from '../ui/AppText';
import { MenuButton } from '../ui/MenuButton';
import type { MemberRowProps } from './BrowseTree';
import { TreeRow } from './tree/TreeRow';

const PRESENCE_LABELS = {
  activeView: 'On this view',
  otherView: 'In another view',
  noView: 'Not in any view',
};

function getPresence({ model, activeViewId }: EditorState, elementId: string) {
  const nodes = getElementNodes(model, elementId);
  if (nodes.length === 0) return 'noView';
  return nodes.some((node) => node.viewId === activeViewId) ? 'activeView' : 'otherView';
}

function isElementSelected({ model, selectedIds }: EditorState, elementId: string): boolean {
  return selectedIds.some((id) => (model.nodes.get(id)?.elementId ?? id) === elementId);
}

export function ElementRow(props: MemberRowProps<Element> & JumpCallbacks) {
  const { item, moveItems, checkboxProps } = props;
  const element = item.member;
  const presence = useEditorState((state) => getPresence(state, element.id));
  const isSelected = useEditorState((state) => isElementSelected(state, element.id));
  const jumpToRecord = useJumpToRecord(props);
  const name = getElementDisplayName(element);
  const typeLabel = ELEMENT_DEFINITIONS[element.type].label;
  const getMenuItems = moveItems.length > 0 ? () => moveItems : undefined;

  return (
    <TreeRow
      aria-label={`${name}, ${typeLabel}, ${PRESENCE_LABELS[presence]}`}
      depth={item.depth}
      title={name}
      detail={
        presence === 'noView' ? (
          <>
            <AppText variant="caption" color="warning">
              {PRESENCE_LABELS.noView}
            </AppText>
            {` · ${typeLabel}`}
          </>
        ) : (
          typeLabel
        )
      }
      leading={<ElementTile type={element.type} size={ROW_TILE_SIZE} />}
      isActive={isSelected}
      accessory={
        <>
          <ShowOnViewButton recordId={element.id} name={name} />
          {getMenuItems && (
            <MenuButton
              label={`Actions for element ${name}`}
              color="mutedText"
              getItems={getMenuItems}
            />
          )}
        </>
      }
      getMenuItems={getMenuItems}
      onPress={() => jumpToRecord(element.id)}
      {...checkboxProps}
    />
  );
}
