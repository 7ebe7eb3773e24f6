import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReportAnswerButton } from '../../components/ReportAnswerButton';
import type { ArtRecord } from '../../domain/catalogue';
import type { AiEstimate } from '../../store/aiAnswers';
import { Card } from '../../ui/Card';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Loading } from '../../ui/Loading';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatAmount } from './saleFormat';

interface EstimateRangeProps {
  record: ArtRecord;
  estimate: AiEstimate;
}

function EstimateRange({ record, estimate }: EstimateRangeProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const locales = i18n.locales ?? i18n.locale;
  const range = [estimate.low, estimate.high]
    .map((amount) => formatAmount(amount, estimate.currency, locales))
    .join(' – ');
  useAnnouncement(`${range}. ${t`Opinion, not an appraisal`}`);
  return (
    <View style={styles.range}>
      <Text variant="title">{range}</Text>
      <Text selectable color="textSecondary">
        {estimate.text}
      </Text>
      <ReportAnswerButton paragraphs={[`${record.title} (${record.id})`, range, estimate.text]} />
    </View>
  );
}

interface EstimateCardProps {
  record: ArtRecord;
  estimate: AiEstimate | null;
  isPending: boolean;
}

/** The opinion label is part of the card in every state, so a range never appears without it. */
export function EstimateCard({ record, estimate, isPending }: EstimateCardProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Card isList>
      <View style={styles.label}>
        <Icon glyph={Info} color="caution" size={18} />
        <Text variant="captionStrong" color="caution" style={styles.labelText}>
          {t`Opinion, not an appraisal`}
        </Text>
      </View>
      {isPending && <Loading label={t`Thinking…`} />}
      {!isPending && estimate && <EstimateRange record={record} estimate={estimate} />}
      {!isPending && !estimate && (
        <Text color="textSecondary" style={styles.introduction}>
          {t`What might it fetch at auction today? The AI suggests a range from the catalogue record. It is not advice.`}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: createTint(colors.caution),
  },
  labelText: { flex: 1 },
  introduction: { padding: spacing.lg },
  range: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
}));
