import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Scan } from '../../domain/collection';
import { usePhotoUri } from '../../store/photos';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface PhotoCheckboxProps {
  scan: Scan;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function PhotoCheckbox({ scan, isChecked, onChange }: PhotoCheckboxProps): ReactElement {
  const { t } = useLingui();
  const photoUri = usePhotoUri(scan);
  const label = t`Include my photo`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {isChecked && (
        // No disk cache: a copy there would outlive the deletion of the scan.
        <Image accessibilityLabel="" source={photoUri} cachePolicy="memory" style={styles.photo} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  photo: { width: 32, height: 32, borderRadius: radii.image },
});
