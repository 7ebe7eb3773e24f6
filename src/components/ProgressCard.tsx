import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistProgress } from '../domain/progress';
import { useChecklistProgress } from '../hooks/useChecklistProgress';
import { useProgressText } from '../hooks/useProgressText';
import { useServices } from '../services/services';
import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { TierBadge } from '../ui/TierBadge';
import { spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/useIsLargeText';

const RING_SIZE = 76;

/** A covered screen keeps its last value, so the ring advances when the user can see it. */
function useVisibleProgress(progress: number): number {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const [visibleProgress, setVisibleProgress] = useState(progress);
  if (isFocused && visibleProgress !== progress) setVisibleProgress(progress);

  const previousProgress = useRef(visibleProgress);
  useEffect(() => {
    if (visibleProgress > previousProgress.current) haptics.playEffect('impact');
    previousProgress.current = visibleProgress;
  }, [haptics, visibleProgress]);
  return visibleProgress;
}

function ProgressSummary({ progress }: { progress: ChecklistProgress }): ReactElement {
  const isLargeText = useIsLargeText();
  const { countText, goalText } = useProgressText()(progress);
  const visibleProgress = useVisibleProgress(progress.progress);
  return (
    <Card style={!isLargeText && styles.row}>
      <ProgressRing
        progress={visibleProgress}
        initialProgress={0}
        tier={progress.tier}
        size={RING_SIZE}
      />
      <View accessible style={styles.texts}>
        {progress.tier && <TierBadge tier={progress.tier} />}
        <Text variant={progress.tier ? 'body' : 'bodyStrong'}>{countText}</Text>
        <Text variant="caption" color="textSecondary">
          {goalText}
        </Text>
      </View>
    </Card>
  );
}

/** Renders nothing for a museum without a checklist. */
export function ProgressCard({ museumId }: { museumId: string }): ReactElement | null {
  const progress = useChecklistProgress(museumId);
  return progress && <ProgressSummary key={museumId} progress={progress} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flexShrink: 1, gap: 2 },
});
