import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Change } from '../../model/comparison/changes';
import { describeChange, getSubjectModel } from '../../model/wording/changeWording';
import type { ReviewStore } from '../../stores/review/reviewStore';
import { createStyleHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Checkbox } from '../ui/Checkbox';
import { ChangeSubject } from './ChangeSubject';
import { CHANGE_MARKS } from './reviewMarks';
import type { ReviewRowProps } from './reviewRows';

function AcceptCheckbox(props: { review: ReviewStore; change: Change; label: string }) {
  const { review, change, label } = props;
  const isAccepted = useStore(review, (state) => state.acceptedKeys.has(change.key));
  return (
    <Checkbox
      label={label}
      state={isAccepted}
      onPress={() => review.getState().setAccepted([change], !isAccepted)}
    />
  );
}

export function ChangeRow({
  review,
  plan: { ours, theirs },
  change,
  hasCheckbox,
  onShow,
}: ReviewRowProps & { hasCheckbox: boolean }) {
  const styles = useStyles();
  const isFocused = useStore(review, (state) => state.focus?.key === change.key);
  const { title, detail } = describeChange(ours, theirs, change);
  return (
    <View style={[styles.row, !hasCheckbox && styles.inset, isFocused && styles.focused]}>
      <ChangeSubject
        {...{ title, detail, isFocused }}
        model={getSubjectModel({ before: ours, after: theirs }, change)}
        subject={change.subject}
        mark={CHANGE_MARKS[change.kind]}
        onPress={() => onShow(change)}
      />
      {hasCheckbox && (
        <AcceptCheckbox review={review} change={change} label={`Accept: ${title}, ${detail}`} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  inset: { paddingRight: SPACING.lg },
  focused: { backgroundColor: colors.insetBackground },
}));
