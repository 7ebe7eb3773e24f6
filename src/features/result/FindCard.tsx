import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Find, Scan } from '../../domain/collection';
import { useProgressText } from '../../hooks/useProgressText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { FindMuseumRow } from './FindMuseumRow';
import { TierCelebration } from './TierCelebration';
import { useFindProgress } from './useFindProgress';

const RING_SIZE = 52;

interface FindCardProps {
  scan: Scan;
  find: Find;
  /** True when the find was made just now, rather than reopened from History. */
  isNew: boolean;
}

/** Says where the find was filed and what it did for that museum's checklist. */
export function FindCard({ scan, find, isNew }: FindCardProps): ReactElement {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const getProgressText = useProgressText();
  const progress = useFindProgress(find);
  const isRepeat = find.scanId !== scan.id;
  const isFirstView = isNew && !isRepeat;

  function getDetail(): string {
    if (find.museumId === null) return t`In History only, not in a museum's album`;
    if (!progress) return t`In this museum's album`;
    const { countText, goalText } = getProgressText(progress.current);
    return `${countText} · ${goalText}`;
  }

  return (
    <Card isList>
      {isFirstView && progress?.earnedTier && (
        <TierCelebration key={find.museumId} tier={progress.earnedTier} />
      )}
      <View style={[styles.summary, !isLargeText && styles.row]}>
        {progress ? (
          <ProgressRing
            key={find.museumId}
            size={RING_SIZE}
            progress={progress.current.progress}
            initialProgress={(isFirstView ? progress.previous : progress.current).progress}
            tier={progress.current.tier}
          />
        ) : (
          <Icon glyph={CircleCheck} color="success" size={28} />
        )}
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">
            {isRepeat ? t`Already in your collection` : t`Added to your collection`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {getDetail()}
          </Text>
        </View>
      </View>
      <Divider />
      <FindMuseumRow scan={scan} find={find} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: 1 },
});
