import { useState } from 'react';

import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { SavedKeyStatus } from './useServerForm';

const HINTS: Record<SavedKeyStatus, string | undefined> = {
  none: undefined,
  saved: 'A key is saved on this device. Type a new one to replace it.',
  missing: "Keys aren't part of a backup. Enter yours again on this device.",
  otherAddress: "The saved key belongs to the previous address, and won't be sent to this one.",
};

/** A saved key is never read back into the field, so only a newly typed one can be shown. */
export function ApiKeyField({
  keyStatus,
  ...props
}: TextFieldProps & { keyStatus: SavedKeyStatus }) {
  const [isRevealed, setIsRevealed] = useState(false);
  // An empty field has no Hide key button, and the next key must start masked.
  if (isRevealed && !props.value) setIsRevealed(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      importantForAutofill="no"
      placeholder={keyStatus === 'saved' ? '•'.repeat(16) : undefined}
      hint={HINTS[keyStatus]}
      trailing={
        !!props.value && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide key' : 'Show key'}
            color="mutedText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...props}
    />
  );
}
