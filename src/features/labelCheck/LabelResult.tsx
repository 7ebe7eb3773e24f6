import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getLabelVerdict, type LabelVerdict } from '../../domain/label/labelVerdict';
import { LABEL_FIELDS, type LabelComparison, type LabelField } from '../../domain/label/types';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Divider } from '../../ui/Divider';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { FieldRow } from './FieldRow';

const VERDICT_TEXTS: Record<LabelVerdict, { title: MessageDescriptor; hint?: MessageDescriptor }> =
  {
    agrees: { title: msg`The label agrees with the record` },
    differs: {
      title: msg`Some details differ`,
      hint: msg`Labels get translated and revised, and small print can be misread.`,
    },
    otherWork: {
      title: msg`This may be another work's label`,
      hint: msg`Check that it belongs to the work you scanned.`,
    },
  };

interface LabelResultProps {
  recordId: string;
  comparison: LabelComparison;
  recordValues: Record<LabelField, string | null>;
}

export function LabelResult({
  recordId,
  comparison,
  recordValues,
}: LabelResultProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, hint } = VERDICT_TEXTS[getLabelVerdict(comparison)];
  useAnnouncement(t(title));
  return (
    <>
      <View style={styles.summary}>
        {!isLargeText && (
          <RecordImage
            recordId={recordId}
            size="thumbnail"
            contentFit="contain"
            style={styles.thumbnail}
          />
        )}
        <View style={styles.verdict}>
          <Text role="heading" variant="heading">
            {t(title)}
          </Text>
          {hint && (
            <Text variant="caption" color="textSecondary">
              {t(hint)}
            </Text>
          )}
        </View>
      </View>
      <Card isList>
        {LABEL_FIELDS.map((field, index) => (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <FieldRow
              field={field}
              recordValue={recordValues[field]}
              comparison={comparison.fields[field]}
            />
          </Fragment>
        ))}
      </Card>
      <Section title={t`Text read from the label`}>
        <View style={styles.transcript}>
          <Text selectable variant="caption" color="textSecondary">
            {comparison.rawText}
          </Text>
        </View>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 80, height: 80 },
  verdict: { flex: 1, gap: spacing.xs },
  transcript: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
}));
