import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCollectorType } from '../../domain/collectorType';
import type { CollectorType } from '../../domain/types';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { IconButton } from '../../ui/IconButton';
import { MAX_CONTENT_WIDTH, spacing } from '../../ui/tokens';
import { QUESTIONS } from './questions';
import { QuestionStep } from './QuestionStep';
import { CameraStep, LocationStep, RevealStep } from './SetupSteps';
import { StatusBarScrim } from './StatusBarScrim';
import { WelcomeArtwork } from './WelcomeArtwork';

const REVEAL_STEP_INDEX = QUESTIONS.length;
const CAMERA_STEP_INDEX = REVEAL_STEP_INDEX + 1;

export function WelcomeScreen(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<CollectorType[]>([]);
  const canGoBack = stepIndex > 0 && stepIndex <= REVEAL_STEP_INDEX;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, stepIndex]);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function recordAnswer(answer: CollectorType): void {
    setAnswers([...answers.slice(0, stepIndex), answer, ...answers.slice(stepIndex + 1)]);
    showNextStep();
  }

  function renderStep(): ReactElement {
    const question = QUESTIONS[stepIndex];
    if (question) {
      return (
        <QuestionStep
          key={stepIndex}
          question={question}
          questionIndex={stepIndex}
          previousAnswer={answers[stepIndex]}
          onAnswer={recordAnswer}
        />
      );
    }
    if (stepIndex === REVEAL_STEP_INDEX) {
      return <RevealStep collectorType={getCollectorType(answers)} onContinue={showNextStep} />;
    }
    if (stepIndex === CAMERA_STEP_INDEX) return <CameraStep onContinue={showNextStep} />;
    return <LocationStep />;
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.content}>
        <WelcomeArtwork stepIndex={stepIndex} />
        {canGoBack && (
          <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
            <IconButton
              isOverlay
              label={t`Back`}
              glyph={ChevronLeft}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          </View>
        )}
        <View style={styles.step}>{renderStep()}</View>
      </ScrollView>
      <StatusBarScrim />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  backButton: { position: 'absolute', start: spacing.md },
  step: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.margin,
  },
}));
