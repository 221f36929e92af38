import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

const FIRST_IPADOS_WITH_WINDOW_CONTROLS = 26;

/** An estimate: UIKit reports the size only to native views. */
const WINDOW_CONTROLS_SIZE = { width: 72, height: 32 };

function useHasWindowControls(): boolean {
  const { width, height } = useWindowDimensions();
  if (Platform.OS !== 'ios' || !Platform.isPad) return false;
  if (parseInt(Platform.Version, 10) < FIRST_IPADOS_WITH_WINDOW_CONTROLS) return false;
  const screen = Dimensions.get('screen');
  return width * height < screen.width * screen.height;
}

/**
 * Starts a row or a column at the window's top leading corner. iPadOS draws its close, minimize and resize
 * controls there in any window that does not fill the screen, and leaves them out of the safe area.
 */
export function WindowControlsSpacer() {
  return useHasWindowControls() ? <View testID="window-controls" style={styles.spacer} /> : null;
}

const styles = StyleSheet.create({ spacer: WINDOW_CONTROLS_SIZE });
