import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanThumbnail } from '../../components/ScanThumbnail';
import type { Find } from '../../domain/collection';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { useScan } from '../../store/finds';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

interface FindRowProps {
  find: Find;
  onDelete: (find: Find) => void;
}

function FindRow({ find, onDelete }: FindRowProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const scan = useScan(find.scanId);
  const museumName = useMuseumName(find.museumId, find.museumName) ?? t`No museum`;
  const dayText = useDayFormatter()(scan?.takenAt ?? find.addedAt);
  return (
    <View style={styles.row}>
      <Touchable
        label={`${t`Your photo`}, ${museumName}, ${dayText}`}
        onPress={() => navigation.navigate('Result', { scanId: find.scanId })}
        style={[styles.summary, !isLargeText && styles.row]}
      >
        <ScanThumbnail scan={scan} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{museumName}</Text>
          <Text variant="caption" color="textSecondary">
            {dayText}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`${t`Delete`}, ${museumName}`}
        glyph={Trash}
        testID="delete-work-find"
        onPress={() => onDelete(find)}
      />
    </View>
  );
}

interface FindListProps {
  /** One for each museum where the work was found. */
  finds: readonly Find[];
  onDelete: (find: Find) => void;
}

export function FindList({ finds, onDelete }: FindListProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`In your collection`}>
      <Card isList>
        {finds.map((find, index) => (
          <Fragment key={find.id}>
            {index > 0 && <Divider />}
            <FindRow find={find} onDelete={onDelete} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.md, padding: spacing.md, paddingEnd: 0 },
  texts: { flexShrink: 1, gap: 2 },
});
