import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useEditorState } from '../../../context/editorContext';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { ChoiceList } from './ChoiceList';
import { OrderList } from './OrderList';

const SHEET_HEIGHT_FRACTION = 0.9;
/** On an upright tablet a taller sheet would put the button far below a short list. */
const MAX_SHEET_HEIGHT = 760;

const STEPS = [
  { value: 'choice', label: 'Choose' },
  { value: 'order', label: 'Order' },
] as const;

type Step = (typeof STEPS)[number]['value'];

interface ViewChooserProps {
  title: string;
  closeLabel?: string;
  /** In order. An id that is no view is dropped. */
  initialViewIds: readonly string[];
  initialStep?: Step;
  confirmIcon?: IconName;
  isConfirmDisabled?: boolean;
  getConfirmLabel(viewCount: number): string;
  onChange?(viewIds: readonly string[]): void;
  /** `viewIds` is never empty. The sheet stays open until it is unmounted. */
  onConfirm(viewIds: readonly string[]): void;
  onClose(): void;
  /** Controls above the confirming button. */
  children?: ReactNode;
}

function ChooserContent(props: ViewChooserProps) {
  const styles = useStyles();
  const views = useEditorState((state) => state.model.views);
  const [chosenIds, setChosenIds] = useState(props.initialViewIds);
  const viewIds = chosenIds.filter((id) => views.has(id));
  const [step, setStep] = useState<Step>(
    props.initialStep ?? (viewIds.length > 1 ? 'order' : 'choice'),
  );

  function changeViewIds(nextIds: readonly string[]): void {
    setChosenIds(nextIds);
    props.onChange?.(nextIds);
  }

  return (
    <>
      <SegmentedControl
        label="Step"
        options={STEPS}
        value={step}
        style={styles.steps}
        onChange={setStep}
      />
      {step === 'choice' ? (
        <ChoiceList viewIds={viewIds} onChange={changeViewIds} />
      ) : (
        <OrderList viewIds={viewIds} onChange={changeViewIds} />
      )}
      <View style={styles.footer}>
        {props.children}
        <Button
          label={viewIds.length > 0 ? props.getConfirmLabel(viewIds.length) : 'Choose a view first'}
          icon={props.confirmIcon}
          variant="primary"
          disabled={viewIds.length === 0 || props.isConfirmDisabled}
          onPress={() => props.onConfirm(viewIds)}
        />
      </View>
    </>
  );
}

/** A sheet in which views are chosen, one by one or by folder, and put in order. */
export function ViewChooser(props: ViewChooserProps) {
  const { title, closeLabel, onClose } = props;
  const { height } = useWindowDimensions();
  const heights = useMemo(
    () => [Math.min(height * SHEET_HEIGHT_FRACTION, MAX_SHEET_HEIGHT)],
    [height],
  );
  return (
    <Sheet {...{ title, closeLabel, onClose, heights }}>
      <ChooserContent {...props} />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  steps: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
