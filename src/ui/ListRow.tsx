import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './themes';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  glyph?: Glyph;
  color?: ColorName;
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

function RowContent({ title, subtitle, glyph, color }: RowContentProps): ReactElement {
  return (
    <>
      {glyph && <Icon glyph={glyph} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  testID?: string;
}

export function ListRow({ onPress, trailing, testID, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable label={getRowLabel(content)} onPress={onPress} style={styles.row} testID={testID}>
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon glyph={ChevronRight} color="textSecondary" size={18} />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const CHOICE_GLYPHS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  testID?: string;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  testID,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={getRowLabel(content)}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      <RowContent {...content} />
      <Icon
        glyph={CHOICE_GLYPHS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1, gap: 1 },
});
