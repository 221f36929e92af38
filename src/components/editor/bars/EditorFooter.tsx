import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ActionButton } from '../actions/ActionButton';
import { useActions } from '../actions/useActions';
import { FooterRow } from './FooterRow';
import { Separator } from './Toolbar';
import { useChecksSummary } from './useChecksSummary';
import { ViewSwitcher } from './ViewSwitcher';
import { ZoomButton } from './ZoomButton';

function ChecksButton() {
  const { runAction } = useActions();
  const checks = useChecksSummary();
  return (
    <Touchable
      aria-label="Model checks"
      accessibilityHint={checks.detail}
      onPress={() => runAction('checks')}
      style={styles.button}
    >
      <Icon name={checks.icon} color={checks.color} />
      <AppText variant="label">{checks.text}</AppText>
    </Touchable>
  );
}

export function EditorFooter() {
  return (
    <FooterRow
      leading={<ViewSwitcher chevron="chevron-up" />}
      renderTrailing={(isCompact) => (
        <>
          <ChecksButton />
          <Separator />
          {!isCompact && <ZoomButton />}
          <ActionButton id="zoomToFit" />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
  },
});
