// A case's thread under its summary. It scrolls to the end when a message is added.
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { useRefreshControl } from '../ui';

export const MessageList = ({ header, messages, renderMessage, onRefresh }) => {
  const listRef = useRef(null);
  const shownCountRef = useRef(messages.length);

  // scrollToEnd would use the list's estimate of rows that it has not measured yet.
  const revealNewMessage = (width, height) => {
    if (messages.length > shownCountRef.current) {
      listRef.current.scrollToOffset({ offset: height, animated: false });
    }
    shownCountRef.current = messages.length;
  };

  return (
    <FlatList
      ref={listRef}
      data={messages}
      renderItem={({ item }) => renderMessage(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      refreshControl={useRefreshControl(onRefresh)}
      onContentSizeChange={revealNewMessage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.lg },
});
