import { ElementTile } from '../../canvas/ElementTile';
import type { RowOutcome } from '../../exchange/spreadsheets/plan/rowOutcome';
import { describeOutcome } from '../../exchange/spreadsheets/plan/rowWording';
import { MAX_NAME_LENGTH } from '../../model/limits';
import { truncateText } from '../../model/wording/wording';
import { isElementType } from '../../notation/elementTypes';
import { IconTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

function OutcomeTile({ outcome }: { outcome: RowOutcome }) {
  if (outcome.status === 'refused')
    return <IconTile icon="alert-circle-outline" size={ROW_TILE_SIZE} />;
  if (isElementType(outcome.type)) return <ElementTile type={outcome.type} size={ROW_TILE_SIZE} />;
  return <IconTile icon="arrow-forward-outline" size={ROW_TILE_SIZE} />;
}

export function OutcomeRow({ outcome }: { outcome: RowOutcome }) {
  return (
    <ListRow
      title={truncateText(outcome.title, MAX_NAME_LENGTH)}
      detail={describeOutcome(outcome)}
      lineCount={outcome.status === 'added' ? 2 : 0}
      leading={<OutcomeTile outcome={outcome} />}
      trailing={
        <AppText variant="caption" color="mutedText">
          Row {outcome.rowNumber}
        </AppText>
      }
    />
  );
}
