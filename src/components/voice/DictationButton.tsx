import { useEffect, useRef } from 'react';

import { useServices } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { IconButton } from '../ui/IconButton';
import { getSpeechFailureNotice } from './speechFailureNotice';
import { useDictation } from './useDictation';

interface DictationButtonProps {
  text: string;
  onChangeText(text: string): void;
  disabled?: boolean;
}

/** A microphone that appends speech to a text input. */
export function DictationButton({ text, onChangeText, disabled }: DictationButtonProps) {
  const { openSystemSettings } = useServices();
  const { showToast } = useFeedback();
  const dictatedTexts = useRef(new Set<string>());
  const { isListening, failure, toggleListening, abort } = useDictation(text, (dictatedText) => {
    dictatedTexts.current.add(dictatedText);
    onChangeText(dictatedText);
  });

  // Once the text is typed over or sent, a later result would bring the old text back.
  useEffect(() => {
    if (!disabled && dictatedTexts.current.has(text)) return;
    dictatedTexts.current.clear();
    abort();
  }, [text, disabled, abort]);

  useEffect(() => {
    if (failure) showToast(getSpeechFailureNotice(failure, openSystemSettings));
  }, [failure, showToast, openSystemSettings]);

  return (
    <IconButton
      icon={isListening ? 'stop-circle' : 'mic-outline'}
      label={isListening ? 'Stop dictating' : 'Dictate'}
      color={isListening ? 'error' : 'mutedText'}
      disabled={disabled}
      onPress={toggleListening}
    />
  );
}
