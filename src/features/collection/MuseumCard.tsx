import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChecklistProgress } from '../../domain/progress';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { useProgressText } from '../../hooks/useProgressText';
import type { CollectedMuseum } from '../../store/collectionQueries';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { TIER_NAMES, TierBadge } from '../../ui/TierBadge';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { WorkStrip } from './WorkStrip';

const EMBLEM_SIZE = 56;

interface MuseumCardProps {
  museum: CollectedMuseum;
  /** Undefined for a museum without a checklist. */
  progress: ChecklistProgress | undefined;
}

export function MuseumCard({ museum, progress }: MuseumCardProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const formatDay = useDayFormatter();
  const getProgressText = useProgressText();
  const { museumId, recordIds } = museum;
  const name = useMuseumName(museumId, museum.museumName);

  const workCount = recordIds.length;
  const workCountText = t({
    message: plural(workCount, { one: '# work', other: '# works' }),
    comment: 'Artworks',
  });
  const activityText = `${workCountText} · ${formatDay(museum.lastActivityAt)}`;
  const progressText = progress && getProgressText(progress);
  const tierName = progress?.tier && t(TIER_NAMES[progress.tier]);
  const labelParts = [
    name,
    activityText,
    tierName,
    progressText?.goalText,
    progressText?.countText,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      testID={`museum-${museumId}`}
      onPress={() => navigation.navigate('MuseumDetail', { museumId })}
      style={styles.item}
    >
      <Card>
        <View style={isLargeText ? styles.column : styles.row}>
          {progress ? (
            <ProgressRing progress={progress.progress} tier={progress.tier} size={EMBLEM_SIZE} />
          ) : (
            <View style={styles.emblem}>
              <Icon glyph={Landmark} />
            </View>
          )}
          <View style={[styles.texts, !isLargeText && styles.fill]}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {activityText}
            </Text>
          </View>
          {!isLargeText && <Icon glyph={ChevronRight} color="textSecondary" size={18} />}
        </View>
        <WorkStrip recordIds={recordIds} />
        {progress && (
          <View style={styles.goal}>
            {progress.tier && <TierBadge tier={progress.tier} isSmall />}
            <Text variant="caption" color="textSecondary">
              {progressText?.goalText}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  texts: { gap: 2 },
  fill: { flex: 1 },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
  goal: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
}));
