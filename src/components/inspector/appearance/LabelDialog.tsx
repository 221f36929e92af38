import { useState } from 'react';
import { View } from 'react-native';

import { MAX_LABEL_LENGTH } from '../../../model/appearance/labels/expandExpression';
import { getLabelFields, previewLabel } from '../../../model/appearance/labels/labelPresets';
import type { Model } from '../../../model/records';
import { createStyleHook } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';

const PREVIEW_LINE_COUNT = 6;

interface LabelDialogProps {
  initialExpression: string | undefined;
  model: Model;
  itemIds: readonly string[];
  onApply(expression: string): void;
  onCancel(): void;
}

function LabelForm({ initialExpression, model, itemIds, onApply, onCancel }: LabelDialogProps) {
  const styles = useStyles();
  const fields = getLabelFields(model, itemIds);
  const [expression, setExpression] = useState(initialExpression ?? fields[0]?.expression ?? '');
  const preview = previewLabel(model, itemIds, expression);
  return (
    <>
      <TextField
        label="Label text"
        hint="Type any text, and add fields that follow the model."
        value={expression}
        maxLength={MAX_LABEL_LENGTH}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setExpression}
      />
      <View style={styles.fields}>
        {fields.map((field) => (
          <Button
            key={field.expression}
            variant="tinted"
            label={field.title}
            aria-label={`Add the field ${field.title}`}
            style={styles.field}
            onPress={() =>
              setExpression((expression + field.expression).slice(0, MAX_LABEL_LENGTH))
            }
          />
        ))}
      </View>
      <Section title="Preview">
        <View style={styles.preview}>
          <AppText
            color={preview ? 'primaryText' : 'mutedText'}
            numberOfLines={PREVIEW_LINE_COUNT}
            style={styles.previewText}
          >
            {preview || 'The label is empty.'}
          </AppText>
        </View>
      </Section>
      <DialogActions>
        <Button label="Cancel" onPress={onCancel} />
        <Button label="Apply" variant="primary" onPress={() => onApply(expression)} />
      </DialogActions>
    </>
  );
}

export function LabelDialog(props: LabelDialogProps) {
  return (
    <Dialog title="Custom label" onCancel={props.onCancel}>
      <LabelForm {...props} />
    </Dialog>
  );
}

const useStyles = createStyleHook((colors) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { maxWidth: '100%', paddingHorizontal: SPACING.md },
  preview: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.insetBackground,
  },
  previewText: { textAlign: 'center' },
}));
