import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ReportAnswerButton } from '../../components/ReportAnswerButton';
import type { ArtRecord } from '../../domain/catalogue';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useTheme } from '../../ui/useTheme';

function PendingAnswer(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = t`Thinking…`;
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

interface ExchangeProps {
  record: ArtRecord;
  question: string;
  /** Null while the request is pending. */
  answer: string | null;
}

/** One question and its answer. */
export function Exchange({ record, question, answer }: ExchangeProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable>{question}</Text>
      </View>
      {answer === null ? (
        <PendingAnswer />
      ) : (
        <View>
          <View style={[styles.row, styles.caption]}>
            <Icon glyph={Sparkles} color="accent" size={15} />
            <Text variant="captionStrong" color="accent" style={styles.label}>
              {t`AI answer, may contain mistakes`}
            </Text>
          </View>
          <Text selectable>{answer}</Text>
          <ReportAnswerButton paragraphs={[`${record.title} (${record.id})`, question, answer]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  exchange: { gap: spacing.lg },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomEndRadius: radii.image,
    backgroundColor: createTint(colors.accent),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { marginBottom: spacing.sm },
  label: { flexShrink: 1 },
}));
