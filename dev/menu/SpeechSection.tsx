import { useStore } from 'zustand';

import { Section } from '../../src/components/ui/Section';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { TextField } from '../../src/components/ui/TextField';
import { useServices } from '../../src/context/appContext';
import { isSpeechStandIn, type SpeechStandIn } from '../services/voiceStandIns';

const RECOGNIZER_OPTIONS = [
  { value: 'onDevice', label: 'On device' },
  { value: 'network', label: 'Network' },
  { value: 'none', label: 'None' },
] as const;
const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'refused', label: 'Refused' },
] as const;

function ScriptControls({ script }: Pick<SpeechStandIn, 'script'>) {
  const { recognizer, permission, utterance } = useStore(script);
  return (
    <Section title="Speech">
      <SegmentedControl
        label="Speech recogniser"
        options={RECOGNIZER_OPTIONS}
        value={recognizer}
        onChange={(value) => script.setState({ recognizer: value })}
      />
      <SegmentedControl
        label="Microphone permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => script.setState({ permission: value })}
      />
      <TextField
        label="What the microphone hears"
        placeholder="Silence"
        multiline
        value={utterance}
        onChangeText={(value) => script.setState({ utterance: value })}
      />
    </Section>
  );
}

/** Absent on a device, which has a real recognizer. */
export function SpeechSection() {
  const { speech } = useServices();
  return isSpeechStandIn(speech) ? <ScriptControls script={speech.script} /> : null;
}
