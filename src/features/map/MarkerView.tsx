import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/tokens';
import { WorldItem } from './WorldLayer';

/** Flat values, so that `memo` skips the markers that a new viewport leaves unchanged. */
interface MarkerViewProps {
  x: number;
  y: number;
  diameter: number;
  museumCount: number;
  hasChecklist: boolean;
  hasFinds: boolean;
  isPressed: boolean;
  testID: string;
}

function ClusterCount({ count }: { count: number }): ReactElement {
  const { t, i18n } = useLingui();
  // Hermes on iOS has no compact number notation.
  const thousands = i18n.number(count / 1000, { maximumFractionDigits: count < 10_000 ? 1 : 0 });
  return (
    <Text variant="barLabel" color="background" isCentered numberOfLines={1}>
      {count < 1000
        ? i18n.number(count)
        : t({ message: `${thousands}k`, comment: 'Thousands, on a map pin: at most 2 letters' })}
    </Text>
  );
}

/** A star marks a checklist and a tick marks finds, so that neither depends on colour alone. */
export const MarkerView = memo(function MarkerView(props: MarkerViewProps): ReactElement {
  const { x, y, diameter, museumCount, hasChecklist, hasFinds, isPressed, testID } = props;
  const styles = useStyles();
  const isCluster = museumCount > 1;
  return (
    <WorldItem x={x} y={y} testID={testID}>
      <View
        style={[
          styles.disc,
          { minWidth: diameter, height: diameter },
          isCluster && styles.cluster,
          hasChecklist && styles.checklist,
          !isCluster && !hasChecklist && styles.pin,
          isPressed && styles.pressed,
        ]}
      >
        {isCluster && <ClusterCount count={museumCount} />}
        {!isCluster && hasChecklist && <Icon glyph={Star} color="onAccent" size={17} />}
        {!isCluster && !hasChecklist && <Icon glyph={Landmark} size={diameter / 2 + 1} />}
      </View>
      {hasFinds && (
        <View style={styles.findsBadge} testID="map-finds-badge">
          <Icon glyph={Check} color="surface" size={11} />
        </View>
      )}
    </WorldItem>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  cluster: { backgroundColor: colors.text },
  checklist: { backgroundColor: colors.accent },
  pin: { backgroundColor: colors.surface, borderColor: colors.textSecondary, borderWidth: 1.5 },
  pressed: { transform: [{ scale: 1.2 }] },
  findsBadge: {
    position: 'absolute',
    top: -4,
    end: -4,
    padding: 1.5,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
}));
