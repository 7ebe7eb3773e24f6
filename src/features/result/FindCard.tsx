import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Library from 'lucide-react-native/icons/library-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuseumPickerSheet } from '../../components/MuseumPickerSheet';
import type { Find, MuseumSnapshot, Scan } from '../../domain/collection';
import { useMuseum } from '../../hooks/useCatalogue';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { useProgressText } from '../../hooks/useProgressText';
import { isolateText } from '../../i18n/isolateText';
import { moveScan } from '../../store/scanMutations';
import { useAppStore } from '../../store/StoreProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SaveErrorNotice } from '../../ui/Notice';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { TierCelebration } from './TierCelebration';
import { useFindProgress } from './useFindProgress';

interface FindCardProps {
  scan: Scan;
  find: Find;
  /** True when the find was made just now, rather than reopened from History. */
  isNew: boolean;
}

/** Says where the find was filed and what it did for that museum's checklist. */
export function FindCard({ scan, find, isNew }: FindCardProps): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const getProgressText = useProgressText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { museumId, record } = find;
  const museumName = useMuseumName(museumId, find.museumName);
  const holder = useMuseum(record.museumId).data;
  const holderName = isolateText(useMuseumName(record.museumId, ''));
  const progress = useFindProgress(find);
  const moveToMuseum = (museum: MuseumSnapshot | null): Promise<void> =>
    moveScan(store, scan.id, museum);
  const move = useMutation({ mutationFn: moveToMuseum });

  const isRepeat = find.scanId !== scan.id;
  const isFirstView = isNew && !isRepeat;
  const title = isRepeat ? t`Already in your collection` : t`Added to your collection`;
  const progressText = progress && getProgressText(progress.current);
  const summary = (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {museumName ?? t`In History only, not in a museum's album`}
      </Text>
      {progressText && (
        <Text
          variant="caption"
          color="textSecondary"
        >{`${progressText.countText} · ${progressText.goalText}`}</Text>
      )}
    </View>
  );

  return (
    <Card isList>
      {isFirstView && progress?.earnedTier && <TierCelebration tier={progress.earnedTier} />}
      <View style={[styles.body, !isLargeText && styles.row]}>
        {progress ? (
          <ProgressRing
            key={museumId}
            progress={progress.current.progress}
            initialProgress={(isFirstView ? progress.previous : progress.current).progress}
            tier={progress.current.tier}
          />
        ) : (
          <Icon glyph={museumId === null ? History : Library} color="success" size={26} />
        )}
        {museumId === null ? (
          summary
        ) : (
          <Touchable
            role="link"
            label={[title, museumName, progressText?.countText, progressText?.goalText]
              .filter(Boolean)
              .join(', ')}
            onPress={() => navigation.navigate('MuseumDetail', { museumId })}
            style={styles.link}
          >
            {summary}
          </Touchable>
        )}
        <Button
          variant="plain"
          label={t({ message: 'Change', comment: 'Button: choose another museum' })}
          onPress={() => setIsPickerOpen(true)}
          testID="change-museum"
        />
      </View>
      {museumId === null && holder && (
        <View style={styles.claim}>
          <Text variant="caption" color="textSecondary">{t`Are you at ${holderName}?`}</Text>
          <Button
            variant="secondary"
            glyph={MapPin}
            label={t`I'm here`}
            isBusy={move.isPending}
            onPress={() => move.mutate(holder)}
          />
          {move.isError && <SaveErrorNotice />}
        </View>
      )}
      {isPickerOpen && (
        <MuseumPickerSheet
          title={t`Where did you see it?`}
          selectedId={museumId}
          suggestedIds={museumId === null ? [record.museumId] : [record.museumId, museumId]}
          origin={scan.location}
          noneOption={{ title: t`No museum`, glyph: History }}
          onSelect={moveToMuseum}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 1 },
  claim: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
