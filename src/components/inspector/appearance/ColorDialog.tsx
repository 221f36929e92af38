import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { parseHexColor } from '../../../model/appearance/fillColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { ColorDot } from './Swatches';

const THUMB_SIZE = 28;

interface ColorDialogProps {
  title: string;
  initialHex: string;
  /** `hex` is absent when the user cancels. */
  onClose(hex?: string): void;
}

function ColorForm({ initialHex, onClose }: ColorDialogProps) {
  const [text, setText] = useState(initialHex);
  // The picker follows typed colours only. Its own, once rounded to RGB, would move its thumbs.
  const [typedHex, setTypedHex] = useState(initialHex);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hex = parseHexColor(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setTypedHex(parseHexColor(nextText) ?? typedHex);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (hex) onClose(hex);
  }

  return (
    <>
      <ColorPicker
        value={typedHex}
        thumbSize={THUMB_SIZE}
        sliderThickness={MIN_TOUCH_SIZE}
        boundedThumb
        style={styles.picker}
        onCompleteJS={(color) => setText(color.hex.toLowerCase())}
      >
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.slider} />
      </ColorPicker>
      <TextField
        label="Hex code"
        value={text}
        error={
          isSubmitted && !hex
            ? 'Enter six digits or letters from A to F, such as #3b82f6.'
            : undefined
        }
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <View style={styles.preview}>
            <ColorDot hex={hex} />
          </View>
        }
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
      <DialogActions>
        <Button label="Cancel" onPress={() => onClose()} />
        <Button label="Apply" variant="primary" onPress={submitForm} />
      </DialogActions>
    </>
  );
}

export function ColorDialog(props: ColorDialogProps) {
  return (
    <Dialog title={props.title} onCancel={() => props.onClose()}>
      <ColorForm {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  panel: { height: 160, borderRadius: RADIUS.lg },
  slider: { borderRadius: RADIUS.lg },
  preview: { paddingRight: SPACING.sm },
});
