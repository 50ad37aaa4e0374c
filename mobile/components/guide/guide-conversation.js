import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GuideExchange } from './guide-exchange';
import { GuideWelcome } from './guide-welcome';
import { PendingExchange } from './pending-exchange';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';

/** The messages so far. It scrolls to the start of the newest, so that an answer is read from its first line. */
export const GuideConversation = ({ messages, ask }) => {
  const scrollRef = useRef(null);
  const hasPending = ask.isPending || ask.isError;
  useAnnouncement(ask.data?.answer);
  const scrollToStart = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.md });

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {messages.length === 0 && !hasPending && <GuideWelcome onAsk={ask.mutate} />}
      {messages.map((message, index) => (
        <View
          key={message.id}
          onLayout={index === messages.length - 1 && !hasPending ? scrollToStart : undefined}
        >
          <GuideExchange message={message} />
        </View>
      ))}
      {hasPending && (
        <View onLayout={scrollToStart}>
          <PendingExchange ask={ask} />
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_MARGIN },
});
