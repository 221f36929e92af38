import { Notice } from '../ui/Notice';
import { describeSetupFailure } from './providerWording';
import type { ConnectionState } from './useConnectionTest';

export function ConnectionNotice({ state, onStop }: { state: ConnectionState; onStop(): void }) {
  switch (state.status) {
    case 'idle':
      return null;
    case 'testing':
      return (
        <Notice
          tone="info"
          icon="pulse-outline"
          title="Testing…"
          detail="Asking the AI model for one small tool call."
          action={{ label: 'Stop', onPress: onStop }}
        />
      );
    case 'connected':
      return (
        <Notice
          tone="success"
          title="Connected"
          detail="This AI model can use the modelling tools."
        />
      );
    case 'failed':
      return <Notice tone="error" {...describeSetupFailure(state.failure)} />;
  }
}
