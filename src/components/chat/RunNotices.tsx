import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CONTINUE_REQUEST, type ChatMessage, type RunFailure } from '../../agents/chat';
import { describeRunFailure } from '../../agents/runFailure';
import { MAX_TURN_COUNT } from '../../agents/team';
import { useStores } from '../../context/appContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useCanvasId } from './useChat';

const COUNTDOWN_INTERVAL_MS = 250;

/** Failures that a change of provider, model or key can cure. */
const PROVIDER_FAILURE_CODES: readonly RunFailure['code'][] = [
  'keyRejected',
  'keyMissing',
  'noCredit',
  'offline',
  'serverUnreachable',
  'accessDenied',
  'modelNotFound',
  'toolsUnsupported',
];

/** Ends of a run that are not errors. */
const STOP_CODES: readonly RunFailure['code'][] = ['cancelled', 'proLapsed', 'providerChanged'];

const LIMIT_TEXTS = {
  turns: {
    title: 'Turn limit reached',
    detail: `One request gets ${MAX_TURN_COUNT} agent turns, so some steps are still to do.`,
  },
  modelCalls: {
    title: 'Paused before finishing',
    detail: 'The agent used all its rounds for one turn. It keeps what it has read.',
  },
  noPlan: {
    title: 'Nothing was changed',
    detail: 'The planner handed out no steps. Continue gives the work to a specialist.',
  },
};

function useRetryAction() {
  const { chats } = useStores();
  const canvasId = useCanvasId();
  return { label: 'Retry', onPress: () => void chats.getState().retryRequest(canvasId) };
}

export function CountdownNotice({ failure, retryAt }: { failure: RunFailure; retryAt: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={describeRunFailure(failure).title}
      detail={`Trying again in ${Math.max(Math.ceil((retryAt - now) / 1000), 1)} s`}
      action={useRetryAction()}
    />
  );
}

/** Only the chat's last message can be retried, and only while a provider is set up. */
export function FailureNotice({ failure, isLast }: { failure: RunFailure; isLast: boolean }) {
  const navigation = useNavigation();
  const retryAction = useRetryAction();
  const hasProvider = useStore(useStores().providers, (state) => !!state.activeProvider);
  const isStopped = STOP_CODES.includes(failure.code);
  return (
    <View>
      <Notice
        tone={isStopped ? 'info' : 'error'}
        icon={isStopped ? 'stop-circle-outline' : undefined}
        {...describeRunFailure(failure)}
        action={isLast && hasProvider ? retryAction : undefined}
      />
      {isLast && PROVIDER_FAILURE_CODES.includes(failure.code) && (
        <Button
          variant="link"
          label="AI provider settings"
          style={styles.link}
          onPress={() => navigation.navigate('AiProvider')}
        />
      )}
    </View>
  );
}

export function LimitNotice({
  limit,
  isLast,
}: {
  limit: NonNullable<ChatMessage['limit']>;
  isLast: boolean;
}) {
  const { chats } = useStores();
  const canvasId = useCanvasId();
  const onPress = () => void chats.getState().sendMessage(canvasId, CONTINUE_REQUEST);
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      {...LIMIT_TEXTS[limit]}
      action={isLast ? { label: 'Continue', onPress } : undefined}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
