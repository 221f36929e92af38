import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSizeClass } from '../../hooks/useSizeClass';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Backdrop } from '../ui/Backdrop';
import { Card } from '../ui/Card';
import { Overlay } from '../ui/Overlay';
import { CommandSearch, type CommandSearchProps } from './CommandSearch';

const TABLET_TOP_MARGIN = 72;

/** A card that hangs from the top, so that its field stays in place while the results change. */
export function CommandBar(props: CommandSearchProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isPhone = useSizeClass() === 'phone';
  const margins = {
    marginTop: insets.top + (isPhone ? 0 : TABLET_TOP_MARGIN),
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: Math.max(insets.bottom, keyboardHeight),
  };
  return (
    <Overlay role="dialog" aria-label="Command bar" onDismiss={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <View pointerEvents="box-none" style={[styles.area, margins]}>
        <Card isFloating style={styles.card}>
          <CommandSearch {...props} />
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', padding: SPACING.sm },
  card: { width: '100%', maxWidth: 620, maxHeight: 500, flexShrink: 1, borderRadius: RADIUS.xl },
});
