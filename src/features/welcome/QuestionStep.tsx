import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COLLECTOR_TYPE_DETAILS } from '../../components/collectorTypeDetails';
import { COLLECTOR_TYPES } from '../../domain/collectorType';
import type { CollectorType } from '../../domain/types';
import { useServices } from '../../services/services';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { QUESTIONS, type Question } from './questions';

/** Long enough to show the choice, and for a double tap not to answer the next question. */
const ADVANCE_DELAY_MS = 300;

interface QuestionStepProps {
  question: Question;
  questionIndex: number;
  /** The earlier answer, when the user has come back to this question. */
  previousAnswer: CollectorType | undefined;
  onAnswer: (answer: CollectorType) => void;
}

export function QuestionStep({
  question,
  questionIndex,
  previousAnswer,
  onAnswer,
}: QuestionStepProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { haptics } = useServices();
  const [selection, setSelection] = useState<CollectorType | null>(null);
  const submitAnswer = useEffectEvent(onAnswer);
  const prompt = t(question.prompt);
  const questionNumber = questionIndex + 1;
  const questionCount = QUESTIONS.length;
  useAnnouncement(prompt);

  useEffect(() => {
    if (selection === null) return;
    const timeoutId = setTimeout(() => submitAnswer(selection), ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [selection]);

  function selectAnswer(answer: CollectorType): void {
    haptics.playEffect('selection');
    setSelection(answer);
  }

  return (
    <>
      <View aria-hidden style={styles.segments}>
        {QUESTIONS.map((_, index) => (
          <View key={index} style={[styles.segment, index <= questionIndex && styles.reached]} />
        ))}
      </View>
      <View style={styles.heading}>
        <Text variant="eyebrow" color="textSecondary">
          {t`Question ${questionNumber} of ${questionCount}`}
        </Text>
        <Text role="heading" variant="title">
          {prompt}
        </Text>
      </View>
      <View role="radiogroup" aria-label={prompt} style={styles.answers}>
        {COLLECTOR_TYPES.map((type) => {
          const isChecked = type === (selection ?? previousAnswer);
          const label = t(question.answers[type]);
          return (
            <Touchable
              key={type}
              role="radio"
              label={label}
              aria-checked={isChecked}
              testID={`welcome-${questionNumber}-${type}`}
              onPress={() => selectAnswer(type)}
              style={[styles.answer, isChecked && styles.checkedAnswer]}
            >
              <Icon glyph={COLLECTOR_TYPE_DETAILS[type].glyph} />
              <Text style={styles.answerText}>{label}</Text>
              <View style={!isChecked && styles.hidden}>
                <Icon glyph={CircleCheck} color="accent" />
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: { flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  heading: { gap: spacing.xs },
  answers: { gap: spacing.md },
  answer: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  checkedAnswer: { borderColor: colors.accent },
  answerText: { flex: 1 },
  hidden: { opacity: 0 },
}));
