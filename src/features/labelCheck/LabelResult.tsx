import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getLabelVerdict, type LabelVerdict } from '../../domain/label/labelVerdict';
import { LABEL_FIELDS, type LabelComparison, type LabelField } from '../../domain/label/types';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Divider } from '../../ui/Divider';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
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
  comparison: LabelComparison;
  recordValues: Record<LabelField, string | null>;
}

export function LabelResult({ comparison, recordValues }: LabelResultProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { title, hint } = VERDICT_TEXTS[getLabelVerdict(comparison)];
  useAnnouncement(t(title));
  return (
    <>
      <View style={styles.verdict}>
        <Text role="heading" variant="title">
          {t(title)}
        </Text>
        {hint && <Text color="textSecondary">{t(hint)}</Text>}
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
  verdict: { gap: spacing.xs },
  transcript: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
}));
