import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuseumPickerSheet } from '../../components/MuseumPickerSheet';
import type { Find, MuseumSnapshot, Scan } from '../../domain/collection';
import { useMuseum } from '../../hooks/useCatalogue';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { isolateText } from '../../i18n/isolateText';
import { moveScan } from '../../store/scanMutations';
import { useAppStore } from '../../store/StoreProvider';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { SaveErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Names the museum that the find is filed under, and moves it to another. */
export function FindMuseumRow({ scan, find }: { scan: Scan; find: Find }): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { museumId, record } = find;
  const museumName = useMuseumName(museumId, find.museumName ?? '');
  const holder = useMuseum(record.museumId).data;
  const holderName = isolateText(useMuseumName(record.museumId, ''));
  const moveToMuseum = (museum: MuseumSnapshot | null): Promise<void> =>
    moveScan(store, scan.id, museum);
  const move = useMutation({ mutationFn: moveToMuseum });

  return (
    <>
      <View style={styles.row}>
        {museumId === null ? (
          <Text variant="caption" color="textSecondary" style={styles.museum}>
            {holder ? t`Are you at ${holderName}?` : t`No museum`}
          </Text>
        ) : (
          <Touchable
            role="link"
            label={museumName}
            onPress={() => navigation.navigate('MuseumDetail', { museumId })}
            style={[styles.museum, styles.link]}
          >
            <Icon glyph={Landmark} color="textSecondary" size={17} />
            <Text variant="captionStrong" style={styles.museum}>
              {museumName}
            </Text>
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
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  museum: { flex: 1, paddingVertical: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  claim: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
