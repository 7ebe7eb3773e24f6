import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMuseumName } from '../../domain/catalogue';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { useOpenStatus } from '../../hooks/useOpeningHours';
import { joinDetails } from '../../i18n/joinDetails';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import { useAlbumFinds } from '../../store/collectionQueries';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type ColorName, createTint } from '../../ui/themes';
import { fontFamilies, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useTheme } from '../../ui/useTheme';

interface PlaceRowProps {
  glyph: Glyph;
  glyphColor?: ColorName;
  name: string;
  details: (string | null | undefined)[];
  distance?: string;
  onPress: () => void;
}

export function PlaceRow(props: PlaceRowProps): ReactElement {
  const { glyph, glyphColor = 'textSecondary', name, details, distance, onPress } = props;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const subtitle = joinDetails(isLargeText ? [distance, ...details] : details);
  return (
    <Touchable
      label={[name, distance, ...details].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.emblem, { backgroundColor: createTint(colors[glyphColor]) }]}>
        <Icon glyph={glyph} color={glyphColor} size={20} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="workHeading" style={styles.name}>
            {name}
          </Text>
          {distance && !isLargeText && (
            <Text variant="caption" color="textSecondary">
              {distance}
            </Text>
          )}
        </View>
        {subtitle !== '' && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function selectEmblem(hasChecklist: boolean, hasFinds: boolean): [Glyph, ColorName] {
  if (hasFinds) return [Check, 'success'];
  return hasChecklist ? [Star, 'accent'] : [Landmark, 'textSecondary'];
}

interface MuseumRowProps {
  museum: MapMuseum;
  distanceM?: number;
  onPress: (museum: MapMuseum) => void;
}

export const MuseumRow = memo(function MuseumRow(props: MuseumRowProps): ReactElement {
  const { museum, distanceM, onPress } = props;
  const { t, i18n } = useLingui();
  const formatDistance = useDistanceFormatter();
  const openStatus = useOpenStatus(museum);
  const workCount = useAlbumFinds(museum.id).length;
  const [glyph, glyphColor] = selectEmblem(museum.hasChecklist, workCount > 0);
  return (
    <PlaceRow
      glyph={glyph}
      glyphColor={glyphColor}
      name={getMuseumName(museum, i18n.locale)}
      details={[
        museum.cityName,
        museum.hasChecklist ? t`Checklist` : null,
        workCount > 0
          ? t({ message: plural(workCount, { one: '# work', other: '# works' }) })
          : null,
        openStatus?.text,
      ]}
      distance={distanceM === undefined ? undefined : formatDistance(distanceM)}
      onPress={() => onPress(museum)}
    />
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm + 2,
  },
  emblem: { padding: spacing.sm + 2, borderRadius: radii.pill },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1, fontFamily: fontFamilies.heading },
});
