import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { describeLocation, getRecordSummary } from '../../model/wording/recordSummary';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { KeyCaps } from '../keyboard/KeyCaps';
import { getKeyLabels } from '../keyboard/keyLabels';
import { IconTile, RecordTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { ActionEntry, CommandResult } from './commandResults';

interface CommandRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'isSelected' | 'onPress' | 'onLayout'
> {
  result: CommandResult;
  isBuilding: boolean;
}

function EntryMarks({ entry: { isChecked, isLocked, shortcut } }: { entry: ActionEntry }) {
  const isPhone = useSizeClass() === 'phone';
  return (
    <>
      {isChecked && <Icon name="checkmark" color="accent" />}
      {isLocked && <Icon name="lock-closed" size={14} color="mutedText" />}
      {shortcut && !isPhone && <KeyCaps labels={getKeyLabels(shortcut)} />}
    </>
  );
}

export function CommandRow({ result, isBuilding, ...props }: CommandRowProps) {
  const model = useEditorState((state) => state.model);
  const rowProps = { ...props, lineCount: 1, style: styles.row };
  switch (result.kind) {
    case 'action': {
      const { label, icon = 'flash-outline', menuTitle } = result.entry;
      return (
        <ListRow
          {...rowProps}
          title={label}
          detail={menuTitle}
          leading={<IconTile icon={icon} size={ROW_TILE_SIZE} />}
          trailing={<EntryMarks entry={result.entry} />}
        />
      );
    }
    case 'record': {
      const { recordId } = result;
      const { title, typeLabel } = getRecordSummary(model, recordId);
      return (
        <ListRow
          {...rowProps}
          title={title}
          detail={[typeLabel, describeLocation(model, recordId)].filter(Boolean).join(' · ')}
          leading={<RecordTile model={model} recordId={recordId} size={ROW_TILE_SIZE} />}
        />
      );
    }
    case 'sentence':
      return (
        <ListRow
          {...rowProps}
          title={isBuilding ? 'Building…' : 'Build this sentence'}
          aria-busy={isBuilding}
          leading={<IconTile icon="construct-outline" size={ROW_TILE_SIZE} />}
          trailing={props.isSelected && <KeyCaps labels={getKeyLabels({ key: 'Enter' })} />}
        />
      );
  }
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
