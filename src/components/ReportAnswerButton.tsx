import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildEmailUrl } from '../domain/aiUrls';
import { useServices } from '../services/services';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

/** Opens an email to the support address that quotes `paragraphs`. The user sends it. */
export function ReportAnswerButton({ paragraphs }: { paragraphs: string[] }): ReactElement {
  const { t } = useLingui();
  const { config, links } = useServices();
  const { supportEmail } = config;
  const label = t`Report this answer`;
  const report = useMutation({
    mutationFn: () => {
      const body = [t`What is wrong with this answer?`, '', '---', ...paragraphs].join('\n\n');
      return links.openUrl(buildEmailUrl({ address: supportEmail, subject: label, body }));
    },
  });

  return (
    <View>
      <Touchable label={label} onPress={() => report.mutate()} style={styles.button}>
        <Icon glyph={Flag} color="textSecondary" size={15} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {report.isError && <Notice tone="danger" title={t`No email app. Write to ${supportEmail}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
  label: { flexShrink: 1 },
});
