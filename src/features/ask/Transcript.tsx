import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AiRequestNotice } from '../../components/AiRequestNotice';
import type { ArtRecord } from '../../domain/catalogue';
import type { AiRequest } from '../../hooks/useAiRequest';
import type { AiAnswer } from '../../store/aiAnswers';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/tokens';
import { Exchange } from './Exchange';
import { Suggestions } from './Suggestions';
import type { Question } from './useAskRequest';
import { WorkHero } from './WorkHero';

interface TranscriptProps {
  record: ArtRecord;
  answers: readonly AiAnswer[];
  request: AiRequest<Question>;
  onSend: (text: string) => void;
}

export function Transcript({ record, answers, request, onSend }: TranscriptProps): ReactElement {
  const { t } = useLingui();
  const scrollRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  const { pendingInput, isConnected, isPending, error } = request;
  const hasNotice = !isPending && (!isConnected || error !== null);
  // The saved answer appears just before its request stops being pending.
  const pendingQuestion = pendingInput?.answerIndex === answers.length ? pendingInput : null;
  const latestAnswer = pendingQuestion || hasNotice ? undefined : answers.at(-1);

  // Scrolling to the start of the newest item, not to the end, shows a long answer's first line.
  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.sm,
      animated: !isReducedMotion,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {answers.length === 0 && !isPending && <WorkHero record={record} />}
      {answers.map((answer) => (
        <View key={answer.id} onLayout={answer === latestAnswer ? scrollToItem : undefined}>
          <Exchange record={record} question={answer.prompt} answer={answer.text} />
        </View>
      ))}
      {pendingQuestion && (
        <View onLayout={scrollToItem}>
          <Exchange record={record} question={pendingQuestion.text} answer={null} />
        </View>
      )}
      {hasNotice && (
        <View onLayout={scrollToItem}>
          <AiRequestNotice
            request={request}
            offlineMessage={t`Write your question now and send it later. It stays saved.`}
            refusalMessage={t`Ask about the work, its artist or its time.`}
          />
        </View>
      )}
      {isConnected && !isPending && (
        <Suggestions askedQuestions={answers.map(({ prompt }) => prompt)} onSelect={onSend} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
  },
});
