import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportLoss } from '../../exchange/exportLosses';
import type { DialogRequest } from '../../stores/app/feedbackStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Dialog, DialogActions } from '../ui/Dialog';

const TEXTS = {
  exchange: {
    title: "Only Archi's format holds these",
    message: 'The exchange file will leave them out. Your canvas keeps them.',
    alternative: { format: 'archi', label: 'Export for Archi' },
  },
  archi: {
    title: 'Only exchange XML holds these',
    message: 'The Archi file will leave them out. Your canvas keeps them.',
    alternative: { format: 'exchange', label: 'Export as exchange XML' },
  },
} as const;

function LossRow({ label, count, outcome }: ExportLoss) {
  return (
    <View
      accessible
      aria-label={[label, count, outcome].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {outcome && (
          <AppText variant="caption" color="mutedText">
            {outcome}
          </AppText>
        )}
      </View>
      <Badge label={String(count)} />
    </View>
  );
}

export function ExportLossDialog({
  format,
  losses,
  isAlternativeLossless,
  resolve,
}: Extract<DialogRequest, { kind: 'exportLosses' }>) {
  const { title, message, alternative } = TEXTS[format];
  return (
    <Dialog title={title} onCancel={() => resolve(undefined)}>
      <AppText color="mutedText">{message}</AppText>
      <Card>
        {losses.map((loss, index) => (
          <Fragment key={loss.label}>
            {index > 0 && <Divider />}
            <LossRow {...loss} />
          </Fragment>
        ))}
      </Card>
      {isAlternativeLossless && (
        <Button
          label={`${alternative.label} instead`}
          onPress={() => resolve(alternative.format)}
        />
      )}
      <DialogActions>
        <Button label="Cancel" onPress={() => resolve(undefined)} />
        <Button label="Export anyway" variant="primary" onPress={() => resolve(format)} />
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
