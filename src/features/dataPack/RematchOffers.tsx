import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import type { RecordSnapshot, Scan } from '../../domain/collection';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useRecordTitle } from '../../hooks/useDisplayNames';
import { joinDetails } from '../../i18n/joinDetails';
import { removeRematches, useRematchOffers } from '../../store/packState';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { SaveErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Further offers appear as these are decided. */
const MAX_VISIBLE_OFFER_COUNT = 3;

function OfferRow({ scan, record }: { scan: Scan; record: RecordSnapshot }): ReactElement {
  const navigation = useNavigation();
  const formatDay = useDayFormatter();
  const title = useRecordTitle(record) ?? record.title;
  const details = joinDetails([record.artist, formatDay(scan.takenAt ?? scan.savedAt)]);
  return (
    <Touchable
      label={`${title}, ${details}`}
      onPress={() => navigation.navigate('Result', { scanId: scan.id })}
      style={styles.row}
      testID="rematch-offer"
    >
      <RecordImage recordId={record.id} contentFit="cover" style={styles.image} />
      <View style={styles.texts}>
        <Text variant="workHeading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

/** Offers the Not recognised scans that a pack update has matched. Result takes the decision. */
export function RematchOffers(): ReactElement | null {
  const { t } = useLingui();
  const store = useAppStore();
  const offers = useRematchOffers();
  const dismissal = useMutation({
    mutationFn: (scanIds: string[]) => removeRematches(store, scanIds),
  });
  if (offers.length === 0) return null;

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text role="heading" variant="heading">{t`New matches`}</Text>
            <Text variant="caption" color="textSecondary">
              {t`An update recognised some of your earlier photos.`}
            </Text>
          </View>
          <View style={styles.dismissButton}>
            <IconButton
              label={t`Dismiss`}
              glyph={X}
              onPress={() => dismissal.mutate(offers.map(({ id }) => id))}
            />
          </View>
        </View>
        {offers
          .slice(0, MAX_VISIBLE_OFFER_COUNT)
          .map(
            (scan) => scan.record && <OfferRow key={scan.id} scan={scan} record={scan.record} />,
          )}
      </Card>
      {dismissal.isError && <SaveErrorNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  dismissButton: { marginTop: -spacing.sm, marginEnd: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 56, height: 56, borderRadius: radii.image },
  texts: { flex: 1, gap: 2 },
});
