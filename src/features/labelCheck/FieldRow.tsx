import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldComparison, LabelField, LabelStatus } from '../../domain/label/types';
import { isolateText } from '../../i18n/isolateText';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/themes';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const FIELD_NAMES: Record<LabelField, MessageDescriptor> = {
  title: msg({ message: 'Title', comment: 'Of an artwork' }),
  artist: msg`Artist`,
  date: msg({ message: 'Date', comment: 'When an artwork was made' }),
  accession: msg`Accession number`,
};

interface StatusStyle {
  name: MessageDescriptor;
  glyph: Glyph;
  color: ColorName;
}

const STATUS_STYLES: Record<LabelStatus, StatusStyle> = {
  match: {
    name: msg({ message: 'Match', comment: 'Noun: the wall label agrees with the record' }),
    glyph: CircleCheck,
    color: 'success',
  },
  partial: {
    name: msg({ message: 'Partial', comment: 'The wall label partly agrees with the record' }),
    glyph: Contrast,
    color: 'caution',
  },
  mismatch: {
    name: msg({ message: 'Mismatch', comment: 'The wall label differs from the record' }),
    glyph: CircleX,
    color: 'danger',
  },
  absent: { name: msg`Not on the label`, glyph: CircleMinus, color: 'textSecondary' },
};

const NOT_COMPARED_STYLE: StatusStyle = {
  ...STATUS_STYLES.absent,
  name: msg({ message: 'Not published', comment: "The museum's record lacks this detail" }),
};
const NO_VALUE_TEXT = '–';

function FieldValue({ source, value }: { source: string; value: string | null }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.column}>
      <Text variant="caption" color="textSecondary">
        {source}
      </Text>
      <Text color={value ? 'text' : 'textSecondary'}>
        {value ? isolateText(value) : NO_VALUE_TEXT}
      </Text>
    </View>
  );
}

interface FieldRowProps {
  field: LabelField;
  recordValue: string | null;
  comparison: FieldComparison;
}

export function FieldRow({ field, recordValue, comparison }: FieldRowProps): ReactElement {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const { status, labelText } = comparison;
  const isUnpublished = status === 'absent' && (recordValue === null || labelText !== null);
  const { name, glyph, color } = isUnpublished ? NOT_COMPARED_STYLE : STATUS_STYLES[status];
  return (
    <View accessible testID={`label-field-${field}`} style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t(FIELD_NAMES[field])}</Text>
        <View style={styles.status}>
          <Icon glyph={glyph} color={color} size={17} />
          <Text variant="captionStrong" color={color} style={styles.statusName}>
            {t(name)}
          </Text>
        </View>
      </View>
      <View style={[styles.values, !isLargeText && styles.columns]}>
        <FieldValue source={t`Museum record`} value={recordValue} />
        <FieldValue source={t`Wall label`} value={labelText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  statusName: { flexShrink: 1 },
  values: { rowGap: spacing.xs, columnGap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
