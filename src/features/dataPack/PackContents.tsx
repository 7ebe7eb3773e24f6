import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { usePack } from '../../hooks/PackProvider';
import { searchRecords } from '../../pack/records';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

const PREVIEW_COUNT = 5;

export function PackContents(): ReactElement {
  const { t, i18n } = useLingui();
  const { manifest, database } = usePack();
  const { data: previewRecords = [] } = useQuery({
    queryKey: ['packPreview', manifest.version],
    queryFn: () => searchRecords(database, '', PREVIEW_COUNT),
    staleTime: Infinity,
  });
  const figures = [
    { label: t`Works`, count: manifest.recordCount },
    { label: t`Checklists`, count: manifest.checklistCount },
    { label: t`Museums`, count: manifest.museumCount },
    { label: t`Countries`, count: manifest.countryCount },
  ];
  return (
    <Card>
      <View style={styles.previews}>
        {previewRecords.map(({ id }) => (
          <RecordImage key={id} recordId={id} contentFit="cover" style={styles.preview} />
        ))}
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, count }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="title">{i18n.number(count)}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t`Scanning, checklists and the map work with no signal.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', gap: spacing.xs, height: 72 },
  preview: { flex: 1, borderRadius: radii.image },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { minWidth: '50%', paddingEnd: spacing.sm },
});
