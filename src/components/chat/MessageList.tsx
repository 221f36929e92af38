import { useRef, useState } from 'react';
import { StyleSheet, type FlatList, type NativeScrollEvent } from 'react-native';

import { findRequestIndex, isRunning, type Chat, type ChatMessage } from '../../agents/chat';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { PanelFlatList } from '../ui/PanelScrolling';
import { MessageRow } from './MessageRow';

/** A long chat opens on its latest page, so that the list can reach its end in one step. */
const PAGE_MESSAGE_COUNT = 30;
/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 48;

function isSameAgent(message: ChatMessage, previous: ChatMessage | undefined): boolean {
  return previous?.status === 'done' && previous.agentRole === message.agentRole;
}

export function MessageList({ chat, onReveal }: { chat: Chat; onReveal?: () => void }) {
  const { messages } = chat;
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const scroll = useRef({ offset: 0, contentHeight: 0, isFollowing: true, requestIndex: -1 });
  const [startIndex, setStartIndex] = useState(Math.max(messages.length - PAGE_MESSAGE_COUNT, 0));
  const visibleMessages = messages.slice(startIndex);
  const requestIndex = findRequestIndex(messages);

  function followEnd(contentHeight = scroll.current.contentHeight) {
    const isFollowing = scroll.current.isFollowing || requestIndex !== scroll.current.requestIndex;
    scroll.current = { ...scroll.current, contentHeight, isFollowing, requestIndex };
    if (isFollowing) listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const offset = contentOffset.y;
    const isAtEnd = contentSize.height - layoutMeasurement.height - offset < FOLLOW_DISTANCE;
    // Growing content also moves the end away, so only scrolling up stops the following.
    const isFollowing = isAtEnd || (scroll.current.isFollowing && offset >= scroll.current.offset);
    scroll.current = { ...scroll.current, offset, isFollowing };
  }

  function showEarlierMessages() {
    scroll.current.isFollowing = false;
    setStartIndex(Math.max(startIndex - PAGE_MESSAGE_COUNT, 0));
  }

  return (
    <PanelFlatList
      ref={listRef}
      aria-label="Messages"
      data={visibleMessages}
      keyExtractor={({ id }) => id}
      // On Android, clipping stops text from being selectable.
      removeClippedSubviews={false}
      initialNumToRender={PAGE_MESSAGE_COUNT}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      onContentSizeChange={(_, height) => followEnd(height)}
      onLayout={() => followEnd()}
      onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
      ListHeaderComponent={
        startIndex > 0 ? (
          <Button variant="link" label="Show earlier messages" onPress={showEarlierMessages} />
        ) : null
      }
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          onReveal={onReveal}
          isContinuation={isSameAgent(item, visibleMessages[index - 1])}
          isLast={index === visibleMessages.length - 1}
          isRunning={isRunning(chat) && startIndex + index > requestIndex}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: 2, paddingBottom: SPACING.lg },
});
