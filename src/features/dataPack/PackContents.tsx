import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackManifest } from '../../pack/manifest';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function PackContents({ manifest }: { manifest: PackManifest }): ReactElement {
  const { t, i18n } = useLingui();
  const figures = [
    { label: t`Works`, count: manifest.recordCount },
    { label: t`Checklists`, count: manifest.checklistCount },
    { label: t`Museums`, count: manifest.museumCount },
    { label: t`Countries`, count: manifest.countryCount },
  ];
  return (
    <Card style={styles.grid}>
      {figures.map(({ label, count }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="display">{i18n.number(count)}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  figure: { minWidth: '40%', flexGrow: 1, flexBasis: 'auto' },
});
