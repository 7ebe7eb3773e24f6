import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanThumbnail } from '../../components/ScanThumbnail';
import { getLocalDayNumber } from '../../domain/calendar';
import type { Find, Scan } from '../../domain/collection';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useMuseumName, useRecordTitle } from '../../hooks/useDisplayNames';
import { isolateText } from '../../i18n/isolateText';
import { joinDetails } from '../../i18n/joinDetails';
import { useFind, useScan } from '../../store/finds';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getScanStatus, OUTCOME_NAMES } from './scanStatus';

interface ScanSummaryProps {
  scan: Scan;
  onDelete: (find: Find) => void;
}

function ScanSummary({ scan, onDelete }: ScanSummaryProps): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const find = useFind(scan.findId);
  const title = useRecordTitle(scan.record);
  const museumName = useMuseumName(scan.museum?.id ?? null, scan.museum?.name ?? null);

  const { glyph, color, decision } = getScanStatus(scan, find);
  const statusText = t(OUTCOME_NAMES[scan.outcome]) + (decision ? ` · ${t(decision)}` : '');
  const timeText = i18n.date(new Date(scan.savedAt), { hour: 'numeric', minute: '2-digit' });
  const lineLimit = isLargeText ? undefined : 1;
  return (
    <View style={styles.row}>
      <Touchable
        label={[title, statusText, timeText, museumName].filter(Boolean).join(', ')}
        testID="history-row"
        onPress={() => navigation.navigate('Result', { scanId: scan.id })}
        style={[styles.summary, !isLargeText && styles.row]}
      >
        <ScanThumbnail scan={scan} />
        <View style={[styles.texts, !isLargeText && styles.fill]}>
          {title !== null && (
            <Text variant="workHeading" numberOfLines={isLargeText ? undefined : 2}>
              {isolateText(title)}
            </Text>
          )}
          <View style={styles.status}>
            <Icon glyph={glyph} color={color} size={15} />
            <Text variant="captionStrong" color={color} style={styles.fill}>
              {statusText}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={lineLimit}>
            {joinDetails([timeText, museumName])}
          </Text>
        </View>
      </Touchable>
      {find?.scanId === scan.id && (
        <View style={[styles.action, isLargeText && styles.cornerAction]}>
          <IconButton
            label={`${t`Delete`}, ${title}`}
            glyph={Trash}
            testID="delete-find"
            onPress={() => onDelete(find)}
          />
        </View>
      )}
    </View>
  );
}

interface HistoryRowProps {
  scanId: string;
  /** The row above; a day heading separates the two when their days differ. */
  previousScanId: string | undefined;
  onDelete: (find: Find) => void;
}

export const HistoryRow = memo(function HistoryRow({
  scanId,
  previousScanId,
  onDelete,
}: HistoryRowProps): ReactElement | null {
  const formatDay = useDayFormatter();
  const scan = useScan(scanId);
  const previousScan = useScan(previousScanId);
  if (!scan) return null;
  const startsDay =
    !previousScan || getLocalDayNumber(previousScan.savedAt) !== getLocalDayNumber(scan.savedAt);
  return (
    <View>
      {startsDay ? (
        <Text role="heading" variant="eyebrow" color="textSecondary" style={styles.day}>
          {formatDay(scan.savedAt)}
        </Text>
      ) : (
        <Divider />
      )}
      <ScanSummary scan={scan} onDelete={onDelete} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: spacing.margin },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { marginEnd: -spacing.md },
  cornerAction: { position: 'absolute', top: spacing.margin, end: 0 },
});
