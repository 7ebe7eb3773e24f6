import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { fontFamilies } from '../../ui/tokens';
import { LABEL_LINE_HEIGHT, LABEL_WIDTH, type MapLabel, MAX_LABEL_LINE_COUNT } from './labelLayout';
import { useMapColors } from './mapColors';
import { WorldItem } from './WorldLayer';

interface LabelViewProps extends Omit<MapLabel, 'key'> {
  textScale: number;
}

export const LabelView = memo(function LabelView(props: LabelViewProps): ReactElement {
  const { x, y, kind, text, offsetY, textScale } = props;
  const { land } = useMapColors();
  const height = Math.ceil(MAX_LABEL_LINE_COUNT * LABEL_LINE_HEIGHT * textScale) + 1;
  return (
    <WorldItem
      x={x}
      y={y}
      offsetY={offsetY + (Math.sign(offsetY) * height) / 2}
      style={[{ width: LABEL_WIDTH * textScale, height }, offsetY < 0 && styles.above]}
    >
      <Text
        variant="barLabel"
        color={kind === 'museum' ? 'text' : 'textSecondary'}
        isCentered
        numberOfLines={MAX_LABEL_LINE_COUNT}
        style={[styles.text, kind === 'city' && styles.cityText, { textShadowColor: land }]}
      >
        {text}
      </Text>
    </WorldItem>
  );
});

const styles = StyleSheet.create({
  above: { justifyContent: 'flex-end' },
  // iOS draws no text shadow unless the offset is set.
  text: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 3, userSelect: 'none' },
  cityText: { fontFamily: fontFamilies.body },
});
