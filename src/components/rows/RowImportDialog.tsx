import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasKeyColumn } from '../../exchange/spreadsheets/columns';
import type { RowOptions } from '../../exchange/spreadsheets/plan/rowOptions';
import { useSizeClass } from '../../hooks/useSizeClass';
import { formatCount } from '../../model/wording/wording';
import type { RowPreview } from '../../stores/rows/rowImportStore';
import { createStyleHook } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Overlay } from '../ui/Overlay';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ColumnsPane } from './ColumnsPane';
import { PreviewPane } from './PreviewPane';

const PANES = [
  { value: 'columns', label: 'Columns' },
  { value: 'preview', label: 'Preview' },
] as const;

interface RowImportDialogProps {
  subtitle: string;
  preview: RowPreview;
  onChangeOptions(changes: Partial<RowOptions>): void;
  onApply(): void;
  onCancel(): void;
}

/** The columns beside their effect. A phone shows one at a time, in the whole window. */
export function RowImportDialog({
  subtitle,
  preview,
  onChangeOptions,
  onApply,
  onCancel,
}: RowImportDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPhone = useSizeClass() === 'phone';
  const [pane, setPane] = useState<'columns' | 'preview'>(
    hasKeyColumn(preview.options.columns) ? 'preview' : 'columns',
  );
  const { added, changed, refused } = preview.plan.outcomes;
  const rowCount = added.length + changed.length;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <Overlay role="dialog" aria-label="Import rows" onDismiss={onCancel}>
      <Backdrop />
      <View style={[isPhone ? styles.page : styles.center, safeArea]}>
        <View style={isPhone ? styles.fill : styles.card}>
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" variant="sectionTitle">
                Import rows
              </AppText>
              <AppText variant="caption" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
                {subtitle}
              </AppText>
            </View>
            <Button variant="link" label="Cancel" onPress={onCancel} />
          </View>
          {isPhone && (
            <SegmentedControl
              label="Show"
              options={PANES}
              value={pane}
              onChange={setPane}
              style={styles.paneSwitch}
            />
          )}
          <Divider />
          <View style={styles.panes}>
            {(!isPhone || pane === 'columns') && (
              <View style={isPhone ? styles.fill : styles.columnsPane}>
                <ColumnsPane preview={preview} onChange={onChangeOptions} />
              </View>
            )}
            {(!isPhone || pane === 'preview') && (
              <View
                aria-busy={preview.isPlanning}
                style={[styles.fill, preview.isPlanning && styles.outdated]}
              >
                <PreviewPane preview={preview} onChange={onChangeOptions} />
              </View>
            )}
          </View>
          <Divider />
          <View style={styles.footer}>
            <AppText variant="caption" color="mutedText" aria-live="polite" style={styles.fill}>
              {!hasKeyColumn(preview.options.columns) && 'Choose which column holds the names.'}
              {refused.length > 0 &&
                `${formatCount(refused.length, 'refused row')} will be left out.`}
            </AppText>
            <Button
              variant="primary"
              label={rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Nothing to import'}
              disabled={rowCount === 0}
              isBusy={preview.isApplying || preview.isPlanning}
              onPress={onApply}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  outdated: { opacity: 0.5 },
  page: { flex: 1, backgroundColor: colors.surfaceBackground },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.xl },
  card: {
    flex: 1,
    width: '100%',
    maxWidth: 1000,
    maxHeight: 760,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surfaceBackground,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  paneSwitch: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  panes: { flex: 1, flexDirection: 'row' },
  columnsPane: { width: '45%', borderRightWidth: 1, borderColor: colors.border },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
