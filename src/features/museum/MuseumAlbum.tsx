import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WorkTile } from '../../components/WorkTile';
import type { Find } from '../../domain/collection';
import { useRecordTitle } from '../../hooks/useDisplayNames';
import { Button } from '../../ui/Button';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { SectionHeading } from './SectionHeading';

interface AlbumHeadingProps {
  museumId: string;
  workCount: number;
}

export function AlbumHeading({ museumId, workCount }: AlbumHeadingProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const title = t`Your album`;
  if (workCount === 0) return <SectionHeading title={title} />;
  const workCountText = t({
    message: plural(workCount, { one: '# work', other: '# works' }),
    comment: 'Artworks',
  });
  return (
    <SectionHeading
      title={title}
      subtitle={workCountText}
      action={
        <Button
          variant="plain"
          label={t`Share`}
          glyph={Share}
          onPress={() =>
            navigation.navigate('ShareCard', { subject: { kind: 'museum', museumId } })
          }
        />
      }
    />
  );
}

export function AlbumTile({ find }: { find: Find }): ReactElement {
  const title = useRecordTitle(find.record) ?? find.record.title;
  return <WorkTile recordId={find.recordId} title={title} findId={find.id} />;
}

export function EmptyAlbum(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.emptyAlbum}>
      <Text color="textSecondary" isCentered>
        {t`Works that you identify here appear in this album.`}
      </Text>
      <Button
        variant="plain"
        label={t`Scan a work`}
        glyph={ScanLine}
        onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' }, { pop: true })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyAlbum: {
    gap: spacing.xs,
    marginBottom: spacing.lg,
    padding: spacing.margin,
    paddingBottom: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
}));
