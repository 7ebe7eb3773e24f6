import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { WALL_INDEXES, type WallColors, type WallIndex } from './drawing/wallColors';

const SWATCH_SIZE = 28;

interface CardOptionsProps {
  /** Empty until the first card is rendered. */
  wallOptions: readonly WallColors[];
  wallIndex: WallIndex;
  onWallChange: (wallIndex: WallIndex) => void;
  /** Null when the card has no photo to offer. */
  showsOwnPhoto: boolean | null;
  onOwnPhotoChange: (showsOwnPhoto: boolean) => void;
}

export function CardOptions({
  wallOptions,
  wallIndex,
  onWallChange,
  showsOwnPhoto,
  onOwnPhotoChange,
}: CardOptionsProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const photoColor = showsOwnPhoto ? 'onAccent' : 'text';
  return (
    <View style={styles.options}>
      <View role="radiogroup" style={styles.swatches}>
        {WALL_INDEXES.map((index) => {
          const number = i18n.number(index + 1);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === wallIndex}
              label={t({ message: `Background ${number}`, comment: 'A colour for a story card' })}
              testID={`card-background-${index}`}
              onPress={() => onWallChange(index)}
              style={styles.target}
            >
              <View style={[styles.ring, index === wallIndex && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: wallOptions[index]?.lit }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
      {showsOwnPhoto !== null && (
        <Touchable
          role="checkbox"
          aria-checked={showsOwnPhoto}
          label={t`Your photo`}
          testID="card-own-photo"
          onPress={() => onOwnPhotoChange(!showsOwnPhoto)}
          style={styles.target}
        >
          <View style={[styles.chip, showsOwnPhoto && styles.selectedChip]}>
            <Icon glyph={showsOwnPhoto ? Check : Camera} color={photoColor} size={17} />
            <Text variant="captionStrong" color={photoColor}>{t`Your photo`}</Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  swatches: { flexDirection: 'row' },
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
