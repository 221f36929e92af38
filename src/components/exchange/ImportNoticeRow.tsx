import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportNotice, NoticeOutcome } from '../../exchange/report';
import { formatCount } from '../../model/wording/wording';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText, type ColorName } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 20;
const OUTCOME_ICONS: Record<NoticeOutcome, { name: IconName; color: ColorName }> = {
  omitted: { name: 'remove-circle-outline', color: 'error' },
  flagged: { name: 'warning-outline', color: 'warning' },
  repaired: { name: 'build-outline', color: 'accent' },
  noted: { name: 'information-circle-outline', color: 'mutedText' },
};

/** One kind of fault. A tap lists where it occurred. */
export function ImportNoticeRow({ notice }: { notice: Omit<ImportNotice, 'code'> }) {
  const { outcome, title, count, details } = notice;
  const [isExpanded, setIsExpanded] = useState(false);
  const heading = (
    <>
      <Icon {...OUTCOME_ICONS[outcome]} size={ICON_SIZE} />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
    </>
  );
  if (details.length === 0) return <View style={styles.row}>{heading}</View>;

  return (
    <View>
      <Touchable
        aria-label={`${title}, ${count}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {heading}
        <Badge label={String(count)} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="mutedText" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {details.map((detail, index) => (
            <AppText key={index} variant="caption" color="mutedText" selectable>
              {detail.charAt(0).toUpperCase() + detail.slice(1)}
            </AppText>
          ))}
          {count > details.length && (
            <AppText variant="caption">and {formatCount(count - details.length, 'other')}</AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  title: { flex: 1 },
  details: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md + ICON_SIZE + SPACING.sm,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
