import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import type { ArtRecord } from '../../domain/catalogue';
import { usePack } from '../../hooks/PackProvider';
import { searchRecords } from '../../pack/records';
import { Button } from '../../ui/Button';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { radii, spacing } from '../../ui/tokens';

const WALL_WORK_COUNT = 2;

function WallWork({ record }: { record: ArtRecord | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.wallWork}>
      {record && (
        <RecordImage
          recordId={record.id}
          size="thumbnail"
          contentFit="contain"
          style={styles.wallImage}
        />
      )}
    </View>
  );
}

/** Two of the catalogue's best-known works on either side of an empty frame. */
function GalleryWall(): ReactElement {
  const styles = useStyles();
  const { manifest, database } = usePack();
  const { data: records } = useQuery({
    queryKey: ['galleryWall', manifest.version],
    queryFn: () => searchRecords(database, '', WALL_WORK_COUNT),
    staleTime: Infinity,
  });
  return (
    <View aria-hidden style={styles.wall}>
      <WallWork record={records?.[0]} />
      <View style={styles.emptyFrame}>
        <Icon glyph={ScanLine} color="accent" size={34} />
      </View>
      <WallWork record={records?.[1]} />
    </View>
  );
}

export function EmptyCollection(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <GalleryWall />
      <Text role="heading" variant="title" isCentered>
        {t`Scan a work to start your collection`}
      </Text>
      <Text color="textSecondary" isCentered>
        {t`Fill an album at every museum, and find its highlights to earn Bronze, Silver and Gold.`}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t`Scan a work`}
          glyph={ScanLine}
          onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' })}
        />
        <Button
          variant="plain"
          label={t`Browse the catalogue`}
          onPress={() => navigation.navigate('Catalogue')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  wall: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.lg },
  wallWork: { flex: 1, height: 124 },
  wallImage: { flex: 1 },
  emptyFrame: {
    width: 116,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.image,
    backgroundColor: createTint(colors.accent),
  },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
