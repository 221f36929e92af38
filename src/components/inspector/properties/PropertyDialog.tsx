import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../../../model/limits';
import type { Property } from '../../../model/records';
import { formatCount, truncateText } from '../../../model/wording/wording';
import type { PropertyAnswer, PropertyRequest } from '../../../stores/app/feedbackStore';
import { createStyleHook } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog, DialogActions } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { OtherLanguages } from '../text/OtherLanguages';
import { findPropertyWithSameName, getSuggestions } from '../../../model/editing/propertyEditing';

interface PropertyDialogProps extends PropertyRequest {
  resolve(answer: PropertyAnswer): void;
}

function Suggestions({ texts, onSelect }: { texts: string[]; onSelect(text: string): void }) {
  const styles = useStyles();
  if (texts.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      {texts.map((text) => (
        <Button
          key={text}
          variant="tinted"
          label={text}
          aria-label={`Use ${text}`}
          style={styles.suggestion}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  );
}

function getNameError(name: string, existingProperty: Property | undefined): string | undefined {
  if (name.trim() === '') return 'Enter a name for the property.';
  return existingProperty && `There is already a property called “${existingProperty.name}”.`;
}

function PropertyForm(props: PropertyDialogProps) {
  const { property, ownerCount, ownProperties, knownProperties, resolve } = props;
  const styles = useStyles();
  const valueInputRef = useRef<TextInput>(null);
  const [name, setName] = useState(property?.name ?? '');
  const [value, setValue] = useState(property?.value ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const existingProperty = findPropertyWithSameName(ownProperties, { name, previous: property });
  const replaced = property ? undefined : existingProperty;
  const nameError = getNameError(name, property && existingProperty);
  const addLabel = replaced ? 'Replace' : ownerCount ? 'Set' : 'Add';
  const knownNames = knownProperties.map((known) => known.name);
  const knownValues = knownProperties.flatMap((known) => (known.name === name ? known.value : []));

  function submitForm(): void {
    setIsSubmitted(true);
    if (!nameError) resolve({ name, value });
  }

  return (
    <>
      <TextField
        label="Property name"
        placeholder="Owner, Status, Cost"
        value={name}
        error={isSubmitted ? nameError : undefined}
        maxLength={Math.max(MAX_NAME_LENGTH, property?.name.length ?? 0)}
        autoFocus={!property}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={() => valueInputRef.current?.focus()}
      />
      <Suggestions texts={getSuggestions(knownNames, name)} onSelect={setName} />
      <TextField
        ref={valueInputRef}
        label="Value"
        value={value}
        maxLength={Math.max(MAX_DESCRIPTION_LENGTH, property?.value.length ?? 0)}
        multiline={property?.value.includes('\n')}
        autoFocus={!!property}
        returnKeyType="done"
        onChangeText={setValue}
        onSubmitEditing={submitForm}
      />
      {replaced && (
        <Notice
          tone="warning"
          title={`“${replaced.name}” is already set`}
          detail={`This replaces its value${replaced.value && `, “${truncateText(replaced.value, MAX_NAME_LENGTH)}”`}.`}
        />
      )}
      <OtherLanguages translations={property?.valueTranslations} />
      <Suggestions texts={getSuggestions(knownValues, value)} onSelect={setValue} />
      <DialogActions>
        {property && (
          <IconButton
            icon="trash-outline"
            label="Delete property"
            color="error"
            style={styles.deleteButton}
            onPress={() => resolve('delete')}
          />
        )}
        <Button label="Cancel" onPress={() => resolve(undefined)} />
        <Button label={property ? 'Done' : addLabel} variant="primary" onPress={submitForm} />
      </DialogActions>
    </>
  );
}

function getTitle({ property, ownerCount }: PropertyRequest): string {
  if (ownerCount) return `Set a property on ${formatCount(ownerCount, 'element')}`;
  return property ? 'Edit property' : 'New property';
}

export function PropertyDialog(props: PropertyDialogProps) {
  return (
    <Dialog title={getTitle(props)} onCancel={() => props.resolve(undefined)}>
      <PropertyForm {...props} />
    </Dialog>
  );
}

const useStyles = createStyleHook(() => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  suggestion: { maxWidth: '100%', paddingHorizontal: SPACING.md },
  deleteButton: { marginRight: 'auto' },
}));
