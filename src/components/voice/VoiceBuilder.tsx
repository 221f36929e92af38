import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSizeClass } from '../../hooks/useSizeClass';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PanelHeader } from '../ui/PanelHeader';
import { PanelScrollView } from '../ui/PanelScrolling';
import { DictationNotice } from './DictationNotice';
import { ExamplePhrases } from './ExamplePhrases';
import { PlanPreview } from './PlanPreview';
import { RecordButton } from './RecordButton';
import { TranscriptField } from './TranscriptField';
import { useDictation, type Dictation } from './useDictation';
import { useVoiceBuild, type VoiceBuildCallbacks } from './useVoiceBuild';

// In a low window, above the keyboard and under a long preview, the record button is beside Build.
const MIN_FULL_LAYOUT_HEIGHT = 620;
const MAX_FULL_LAYOUT_STEP_COUNT = 3;

function getStatusText({ isListening, recognizer, failure }: Dictation): string {
  if (isListening) return recognizer?.audioRecipient ? 'Listening' : 'Listening on this device';
  if (failure === 'permissionRefused') return 'The microphone is off. Type above to build';
  return failure === 'unavailable' ? 'Type above to build' : 'Tap to speak, or type above';
}

function getLineCount(isLowWindow: boolean, isPhone: boolean): number {
  if (isLowWindow) return 3;
  return isPhone ? 4 : 6;
}

export function VoiceBuilder(callbacks: VoiceBuildCallbacks) {
  const transcript = useEditorState((state) => state.voiceTranscript);
  const setTranscript = useEditorState((state) => state.setVoiceTranscript);
  const [isEditing, setIsEditing] = useState(false);
  const dictation = useDictation(transcript, setTranscript);
  const { provider, steps, editStep, canBuild, isBuilding, startBuild } = useVoiceBuild(
    transcript,
    callbacks,
  );
  const { isListening, interimLength, checkReadiness, abort } = dictation;
  const isLowWindow = useWindowDimensions().height - useKeyboardHeight() < MIN_FULL_LAYOUT_HEIGHT;
  const isPhone = useSizeClass() === 'phone';
  const isCompact =
    isLowWindow || (!isListening && (isEditing || steps.length > MAX_FULL_LAYOUT_STEP_COUNT));

  useEffect(() => void checkReadiness(), [checkReadiness]);
  useAppStateChange((appState) => appState === 'active' && void checkReadiness());

  // A low window has no room to pin a failure above the preview, so it scrolls to it.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (dictation.failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [dictation.failure]);

  // A phrase that is still being spoken is incomplete, not wrong.
  const isLastStepPending = interimLength > 0 && steps.at(-1)?.kind === 'problem';

  return (
    <View style={styles.container}>
      <PanelHeader
        title="Voice builder"
        detail="Describe what to build, by voice or by typing"
        onClose={callbacks.onClose}
      />
      <View style={[styles.inset, styles.header]}>
        <TranscriptField
          lineCount={getLineCount(isLowWindow, isPhone)}
          text={transcript}
          isListening={isListening}
          interimLength={interimLength}
          onChangeText={setTranscript}
          onEditingChange={(isNowEditing) => {
            if (isNowEditing) abort();
            setIsEditing(isNowEditing);
          }}
        />
        {dictation.failure && !isLowWindow && <DictationNotice dictation={dictation} />}
      </View>
      <PanelScrollView ref={scrollRef} contentContainerStyle={[styles.inset, styles.details]}>
        {(!dictation.failure || isLowWindow) && <DictationNotice dictation={dictation} />}
        {provider && (
          <Notice
            tone="info"
            icon="sparkles-outline"
            title="Build sends this text to the AI agent"
            detail={`${provider.label} · ${provider.privacyNote}`}
          />
        )}
        {transcript.trim() === '' ? (
          <ExamplePhrases
            onSelect={(phrase) => {
              abort();
              setTranscript(phrase);
            }}
          />
        ) : (
          <PlanPreview
            steps={isLastStepPending ? steps.slice(0, -1) : steps}
            onEditStep={editStep}
          />
        )}
      </PanelScrollView>
      <View style={[styles.inset, styles.footer, isCompact && styles.compactFooter]}>
        <View style={styles.recorder}>
          <RecordButton
            isListening={isListening}
            isCompact={isCompact}
            disabled={dictation.failure === 'unavailable' && !dictation.recognizer}
            onPress={() => {
              setIsEditing(false);
              dictation.toggleListening();
            }}
          />
          {!isCompact && (
            <AppText aria-live="polite" variant="caption" color="mutedText" style={styles.status}>
              {getStatusText(dictation)}
            </AppText>
          )}
        </View>
        <Button
          variant="primary"
          label="Build"
          disabled={!canBuild}
          isBusy={isBuilding}
          style={isCompact && styles.compactBuild}
          onPress={() => {
            abort();
            startBuild();
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inset: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md },
  details: { gap: SPACING.md, paddingVertical: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  compactFooter: { flexDirection: 'row' },
  recorder: { alignItems: 'center', gap: SPACING.xs },
  status: { textAlign: 'center' },
  compactBuild: { flex: 1 },
});
