import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';

interface PaywallLinksProps {
  isBusy: boolean;
  isRestoring: boolean;
  onRestore(): void;
}

/** Both stores require these three controls on a paywall. */
export function PaywallLinks({ isBusy, isRestoring, onRestore }: PaywallLinksProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { config, links } = useServices();
  const openLink = useMutation({ mutationFn: (url: string) => links.openUrl(url) });
  const documents = [
    { label: t({ message: 'Terms', comment: 'Link to the terms of use' }), url: config.termsUrl },
    { label: t`Privacy`, url: config.privacyUrl },
  ];
  return (
    <>
      {openLink.isError && <Notice tone="danger" title={t`Couldn't open the link`} />}
      <View style={styles.row}>
        <Touchable
          label={t`Restore purchases`}
          aria-busy={isRestoring}
          disabled={isBusy}
          onPress={onRestore}
          style={styles.link}
          testID="paywall-restore"
        >
          {isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />}
          <Text variant="captionStrong" color="accent" isCentered style={styles.label}>
            {t`Restore purchases`}
          </Text>
        </Touchable>
        {documents.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            label={label}
            onPress={() => openLink.mutate(url)}
            style={styles.link}
          >
            <Text variant="captionStrong" color="textSecondary" isCentered style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
