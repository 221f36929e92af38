import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { DialogRequest } from '../../stores/app/feedbackStore';
import { ExportLossDialog } from '../exchange/ExportLossDialog';
import { PropertyDialog } from '../inspector/properties/PropertyDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

function TextForm({ request }: { request: Extract<DialogRequest, { kind: 'text' }> }) {
  const [text, setText] = useState(request.initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = text.trim() === '' ? request.blankError : undefined;

  function submitText(): void {
    setIsSubmitted(true);
    if (!error) request.resolve(text);
  }

  return (
    <>
      <TextField
        label={request.label}
        value={text}
        error={isSubmitted ? error : undefined}
        onChangeText={setText}
        maxLength={Math.max(request.maxLength, request.initialValue.length)}
        multiline={request.isMultiline}
        autoFocus
        selectTextOnFocus={!request.isMultiline}
        onSubmitEditing={request.isMultiline ? undefined : submitText}
      />
      <DialogActions>
        <Button label="Cancel" onPress={() => request.resolve(undefined)} />
        <Button label={request.confirmLabel} variant="primary" onPress={submitText} />
      </DialogActions>
    </>
  );
}

export function DialogHost() {
  const request = useStore(useStores().feedback, (state) => state.dialogs[0]);
  if (!request) return null;

  if (request.kind === 'property') return <PropertyDialog key={request.id} {...request} />;
  if (request.kind === 'exportLosses') return <ExportLossDialog key={request.id} {...request} />;
  if (request.kind === 'text') {
    return (
      <Dialog key={request.id} title={request.title} onCancel={() => request.resolve(undefined)}>
        <TextForm request={request} />
      </Dialog>
    );
  }
  return (
    <Dialog
      key={request.id}
      title={request.title}
      onCancel={() => request.resolve(false)}
      onConfirm={() => request.resolve(true)}
    >
      <AppText color="mutedText">{request.message}</AppText>
      <DialogActions>
        <Button label={request.cancelLabel ?? 'Cancel'} onPress={() => request.resolve(false)} />
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : 'primary'}
          onPress={() => request.resolve(true)}
        />
      </DialogActions>
    </Dialog>
  );
}
