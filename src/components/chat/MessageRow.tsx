import { memo } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { ChatMessage } from '../../agents/chat';
import { createStyleHook } from '../../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { AgentAvatar, AVATAR_SIZE, useAgentLabelColor } from './AgentAvatar';
import { PlanSteps } from './PlanSteps';
import { RefusalCard } from './RefusalCard';
import { ReplyText } from './ReplyText';
import { CountdownNotice, FailureNotice, LimitNotice } from './RunNotices';
import { ToolCard } from './ToolCard';
import { useChatEntry } from './useChat';

/** A streamed reply is parsed and drawn at most this often. */
const STREAM_INTERVAL_MS = 120;

interface MessageRowProps {
  message: ChatMessage;
  /** True when the message above is by the same agent, whose label then covers both. */
  isContinuation: boolean;
  isLast: boolean;
  /** True when the message belongs to the request that is being worked on. */
  isRunning: boolean;
  onReveal?: () => void;
}

function AgentMessage({ message, isContinuation, isRunning, onReveal }: MessageRowProps) {
  const styles = useStyles();
  const { id, agentRole = '', text, toolCall, refusals, plan } = message;
  const color = useAgentLabelColor(agentRole);
  return (
    <View style={[styles.agentRow, isContinuation ? styles.continuation : styles.row]}>
      <View style={styles.gutter}>{!isContinuation && <AgentAvatar role={agentRole} />}</View>
      <View style={styles.content}>
        {!isContinuation && (
          <AppText variant="label" numberOfLines={1} style={[styles.role, { color }]}>
            {agentRole}
          </AppText>
        )}
        {toolCall && <ToolCard messageId={id} batch={toolCall} onReveal={onReveal} />}
        {refusals && <RefusalCard refusals={refusals} />}
        {plan && <PlanSteps plan={plan} isRunning={isRunning} />}
        {!toolCall && !refusals && !plan && <ReplyText text={text} onReveal={onReveal} />}
      </View>
    </View>
  );
}

function StreamedMessage(props: MessageRowProps) {
  const streamedText = useChatEntry((entry) => entry.streamedText);
  const [text] = useDebounce(streamedText, STREAM_INTERVAL_MS, { maxWait: STREAM_INTERVAL_MS });
  if (!streamedText || !text) return null;
  return <AgentMessage {...props} message={{ ...props.message, text }} />;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const styles = useStyles();
  const { role, text, status, failure, retryAt, limit } = props.message;
  if (role === 'user') {
    return (
      <View style={[styles.row, styles.bubble]}>
        <AppText selectable>{text}</AppText>
      </View>
    );
  }
  if (status === 'done' && !limit) return <AgentMessage {...props} />;
  if (!failure && !limit) return status === 'pending' && <StreamedMessage {...props} />;
  return (
    <View style={styles.row}>
      {limit && <LimitNotice limit={limit} isLast={props.isLast} />}
      {failure && retryAt !== undefined && (
        <CountdownNotice key={retryAt} failure={failure} retryAt={retryAt} />
      )}
      {failure && status === 'failed' && <FailureNotice failure={failure} isLast={props.isLast} />}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { marginTop: SPACING.md + 2 },
  continuation: { marginTop: SPACING.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.xl,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accentBackground,
  },
  agentRow: { flexDirection: 'row', gap: SPACING.sm + 2 },
  gutter: { width: AVATAR_SIZE },
  content: { flex: 1, gap: SPACING.xs + 1 },
  role: { fontFamily: FONT_FAMILIES.semibold },
}));
