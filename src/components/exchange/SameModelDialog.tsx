import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { formatCount } from '../../model/wording/wording';
import { formatUpdatedTime } from '../library/formatUpdatedTime';
import { IconTile } from '../records/RecordTile';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { FileRow } from './FileRow';

const TILE_SIZE = 36;

interface SameModelDialogProps {
  fileNames: readonly string[];
  canvasIds: readonly string[];
  onUpdate(canvasId: string): void;
  onAddSeparately(): void;
  onCancel(): void;
}

export function SameModelDialog({
  fileNames,
  canvasIds,
  onUpdate,
  onAddSeparately,
  onCancel,
}: SameModelDialogProps) {
  const summaries = useStore(useStores().library, (state) => state.summaries);
  const [now] = useState(Date.now);
  const chevron = <Icon name="chevron-forward" size={16} color="mutedText" />;
  const canvases = canvasIds.flatMap((id) => summaries.get(id) ?? []);
  return (
    <Dialog title="This model is already here" onCancel={onCancel}>
      <FileRow fileNames={fileNames} />
      <RowGroup>
        {canvases.map(({ id, name, elementCount, updatedAt }) => (
          <ListRow
            key={id}
            title={`Update “${name}”`}
            detail={
              canvases.length > 1
                ? `${formatCount(elementCount, 'element')} · Updated ${formatUpdatedTime(updatedAt, now)}`
                : 'Review its changes and keep yours'
            }
            leading={<IconTile icon="git-merge-outline" size={TILE_SIZE} />}
            trailing={chevron}
            onPress={() => onUpdate(id)}
          />
        ))}
        <ListRow
          title="Add as a separate canvas"
          detail="Leaves what is here as it is"
          leading={<IconTile icon="add-outline" size={TILE_SIZE} />}
          trailing={chevron}
          onPress={onAddSeparately}
        />
      </RowGroup>
      <DialogActions>
        <Button label="Cancel" onPress={onCancel} />
      </DialogActions>
    </Dialog>
  );
}
