import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '../ui/Sheet';
import type { VoiceBuildCallbacks } from './useVoiceBuild';
import { VoiceBuilder } from './VoiceBuilder';

const CONTENT_HEIGHT = 600;

export function VoiceSheet(props: VoiceBuildCallbacks) {
  const height = CONTENT_HEIGHT + useSafeAreaInsets().bottom;
  const heights = useMemo(() => [height], [height]);
  return (
    <Sheet title="Voice builder" heights={heights} onClose={props.onClose}>
      <VoiceBuilder {...props} />
    </Sheet>
  );
}
