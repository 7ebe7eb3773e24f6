import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { getRecordTitle, type ArtRecord } from '../../domain/catalogue';
import { useMuseumName } from '../../hooks/useDisplayNames';
import { isolateText } from '../../i18n/isolateText';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

const MAT_SIZE = 92;

interface CatalogueRowProps {
  record: ArtRecord;
  isFound: boolean;
}

export const CatalogueRow = memo(function CatalogueRow({
  record,
  isFound,
}: CatalogueRowProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const museumName = useMuseumName(record.museumId, record.museumName);
  const title = getRecordTitle(record, i18n.locale);
  const byline = joinDetails([record.artist, record.date]);
  const holding = joinDetails([record.accessionNumber, museumName]);
  const lineLimit = isLargeText ? undefined : 1;
  const foundText = isFound && t`In your collection`;
  return (
    <Touchable
      label={[title, byline, holding, foundText].filter(Boolean).join(', ')}
      testID={`catalogue-${record.id}`}
      onPress={() => navigation.navigate('Work', { recordId: record.id })}
      style={[styles.item, !isLargeText && styles.row]}
    >
      <View style={styles.mat}>
        <RecordImage
          recordId={record.id}
          size="thumbnail"
          contentFit="contain"
          style={styles.fill}
        />
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text variant="workHeading" numberOfLines={isLargeText ? undefined : 2}>
          {isolateText(title)}
        </Text>
        <Text variant="caption" numberOfLines={lineLimit}>
          {byline}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={lineLimit}>
          {holding}
        </Text>
        {isFound && (
          <View style={[styles.row, styles.status]}>
            <Icon glyph={CircleCheck} color="success" size={15} />
            <Text variant="captionStrong" color="success" style={styles.fill}>
              {foundText}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  item: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  mat: {
    width: MAT_SIZE,
    height: MAT_SIZE,
    padding: 6,
    borderRadius: radii.image,
    backgroundColor: isDark ? colors.surface : colors.surfaceSunken,
  },
  fill: { flex: 1 },
  texts: { gap: 2 },
  status: { gap: spacing.xs },
}));
