import { Fragment } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ImportReport } from '../../exchange/report';
import { formatCount } from '../../model/wording/wording';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ImportNoticeRow } from './ImportNoticeRow';
import { UnsavedImportNotice } from './UnsavedImportNotice';

/** The notices scroll within this share of the window, so that the buttons stay in view. */
const NOTICE_HEIGHT_FRACTION = 0.42;

function CountTile({ count, noun }: { count: number; noun: string }) {
  const styles = useStyles();
  const label = formatCount(count, noun);
  const [number, term] = label.split(' ');
  return (
    <View accessible role="summary" aria-label={label} style={styles.tile}>
      <AppText variant="sheetTitle">{number}</AppText>
      <AppText variant="caption" color="mutedText">
        {term}
      </AppText>
    </View>
  );
}

interface ImportReportDialogProps {
  canvasName: string;
  report: ImportReport;
  onClose(): void;
  onOpenCanvas(): void;
}

export function ImportReportDialog({
  canvasName,
  report,
  onClose,
  onOpenCanvas,
}: ImportReportDialogProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { notices } = report;
  const isComplete = notices.every(({ outcome }) => outcome !== 'omitted');
  return (
    <Dialog title={isComplete ? 'Model imported' : 'Model partly imported'} onCancel={onClose}>
      <AppText color="mutedText" numberOfLines={2}>
        {canvasName}
      </AppText>
      <UnsavedImportNotice />
      <View style={styles.tiles}>
        <CountTile count={report.elementCount} noun="element" />
        <CountTile count={report.relationshipCount} noun="relationship" />
        <CountTile count={report.viewCount} noun="view" />
      </View>
      {notices.length === 0 ? (
        <View style={styles.confirmation}>
          <Icon name="checkmark-circle" color="success" />
          <AppText style={styles.fill}>Everything in the file was kept.</AppText>
        </View>
      ) : (
        <Card>
          <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            style={{ maxHeight: height * NOTICE_HEIGHT_FRACTION }}
          >
            {notices.map((notice, index) => (
              <Fragment key={notice.code}>
                {index > 0 && <Divider />}
                <ImportNoticeRow notice={notice} />
              </Fragment>
            ))}
          </ScrollView>
        </Card>
      )}
      <DialogActions>
        <Button label="Close" onPress={onClose} />
        <Button label="Open canvas" variant="primary" onPress={onOpenCanvas} />
      </DialogActions>
    </Dialog>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.insetBackground,
  },
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
}));
