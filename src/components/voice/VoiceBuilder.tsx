import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useEditorState } from '../../context/editorContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PanelScrollView } from '../ui/PanelScrolling';
import { DictationNotice } from './DictationNotice';
import { ExamplePhrases } from './ExamplePhrases';
import { PlanPreview } from './PlanPreview';
import { RecordButton } from './RecordButton';
import { TranscriptField } from './TranscriptField';
import { useDictation, type Dictation } from './useDictation';
import { useVoiceBuild, type VoiceBuildCallbacks } from './useVoiceBuild';

// In a low window, above the keyboard and under a long preview, the record button is beside Build.
const MIN_SPACIOUS_HEIGHT = 620;
const MAX_SPACIOUS_STEP_COUNT = 3;

function getStatusText({ isListening, recognizer, failure }: Dictation): string {
  if (isListening) return recognizer?.audioRecipient ? 'Listening' : 'Listening on this device';
  if (failure === 'permissionRefused') return 'The microphone is off';
  return failure === 'unavailable' ? 'Type above to build' : 'Tap to speak';
}

export function VoiceBuilder(callbacks: VoiceBuildCallbacks) {
  const transcript = useEditorState((state) => state.voiceTranscript);
  const setTranscript = useEditorState((state) => state.setVoiceTranscript);
  const [isEditing, setIsEditing] = useState(false);
  const dictation = useDictation(transcript, setTranscript);
  const { provider, steps, canBuild, isBuilding, startBuild } = useVoiceBuild(
    transcript,
    () => setTranscript(''),
    callbacks,
  );
  const { isListening, interimLength, refresh, abort } = dictation;
  const isCompact =
    useWindowDimensions().height < MIN_SPACIOUS_HEIGHT ||
    (!isListening && (isEditing || steps.length > MAX_SPACIOUS_STEP_COUNT));

  useEffect(() => void refresh(), [refresh]);
  useAppStateChange((appState) => appState === 'active' && void refresh());

  // A phrase that is still being spoken is incomplete, not wrong.
  const isLastStepPending = interimLength > 0 && steps.at(-1)?.kind === 'problem';

  return (
    <View style={styles.container}>
      <View style={styles.inset}>
        <TranscriptField
          text={transcript}
          isListening={isListening}
          interimLength={interimLength}
          onChangeText={setTranscript}
          onEditingChange={(isNowEditing) => {
            if (isNowEditing) abort();
            setIsEditing(isNowEditing);
          }}
        />
      </View>
      <PanelScrollView contentContainerStyle={[styles.inset, styles.details]}>
        <DictationNotice dictation={dictation} />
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
          <PlanPreview steps={isLastStepPending ? steps.slice(0, -1) : steps} />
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
            <AppText aria-live="polite" variant="caption" color="mutedText">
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
  inset: { paddingHorizontal: SPACING.lg + SPACING.xs },
  details: { gap: SPACING.md, paddingVertical: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  compactFooter: { flexDirection: 'row' },
  recorder: { alignItems: 'center', gap: SPACING.xs },
  compactBuild: { flex: 1 },
});
