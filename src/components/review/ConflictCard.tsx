import { View } from 'react-native';
import { useStore } from 'zustand';

import { describeConflict } from '../../model/wording/conflictWording';
import { createStyleHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ChangeSubject } from './ChangeSubject';
import { CHANGE_MARKS } from './reviewMarks';
import type { ReviewRowProps } from './reviewRows';

/** Longer values are set one above the other. */
const MAX_SIDE_BY_SIDE_LENGTH = 40;
const FOLDED_LINE_COUNT = 4;

interface ChoiceProps {
  side: string;
  value: string;
  isChosen: boolean;
  isUnfolded: boolean;
  isStacked: boolean;
  onPress(): void;
}

function Choice({ side, value, isChosen, isUnfolded, isStacked, onPress }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${side}: ${value}`}
      style={[styles.choice, !isStacked && styles.half, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <View style={styles.side}>
        <AppText variant="caption" color="mutedText">
          {side}
        </AppText>
        {isChosen && <Icon name="checkmark-circle" size={14} color="accent" />}
      </View>
      <AppText
        variant={isStacked ? 'body' : 'emphasis'}
        numberOfLines={isUnfolded ? undefined : FOLDED_LINE_COUNT}
      >
        {value}
      </AppText>
    </Touchable>
  );
}

export function ConflictCard({ review, plan, change: conflict, onShow }: ReviewRowProps) {
  const styles = useStyles();
  const isFocused = useStore(review, (state) => state.focus?.key === conflict.key);
  const isAccepted = useStore(review, (state) => state.acceptedKeys.has(conflict.key));
  const { setAccepted } = review.getInitialState();
  const { title, detail, ours, theirs } = describeConflict(plan, conflict);
  const isStacked = Math.max(ours.length, theirs.length) > MAX_SIDE_BY_SIDE_LENGTH;
  const shared = { isStacked, isUnfolded: isFocused };
  return (
    <Card style={[styles.card, isFocused && styles.focused]}>
      <View style={styles.statusBar} />
      <View style={styles.body}>
        <ChangeSubject
          {...{ title, detail, isFocused }}
          model={conflict.kind === 'added' ? plan.theirs : plan.ours}
          subject={conflict.subject}
          mark={CHANGE_MARKS.conflict}
          onPress={() => onShow(conflict)}
        />
        <View
          role="radiogroup"
          aria-label={title}
          style={[styles.choices, !isStacked && styles.row]}
        >
          <Choice
            {...shared}
            side="Yours"
            value={ours}
            isChosen={!isAccepted}
            onPress={() => setAccepted([conflict], false)}
          />
          <Choice
            {...shared}
            side="In the file"
            value={theirs}
            isChosen={isAccepted}
            onPress={() => setAccepted([conflict], true)}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  focused: { backgroundColor: colors.insetBackground },
  statusBar: { width: 4, backgroundColor: colors.warning },
  body: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  choices: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  choice: {
    gap: 2,
    paddingHorizontal: SPACING.sm + 3,
    paddingVertical: SPACING.sm + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
  },
  chosen: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  side: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
